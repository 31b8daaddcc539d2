import { z } from 'zod';

import { roleSchema, rosterRoleSchema } from '../models/membership';
import { idSchema } from '../models/primitives';
import { instantSchema } from '../time/timezone';
import { type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './paging';

export const memberSchema = z.object({
  /** The membership's id. */
  id: idSchema,
  /** The user's display name, or their e-mail address until they have one. */
  name: z.string(),
  email: z.string(),
  isEmailVerified: z.boolean(),
  roles: z.array(roleSchema),
  /** The roster entry that the member claimed. */
  rosterEntry: z
    .object({ id: idSchema, name: z.string(), role: rosterRoleSchema, active: z.boolean() })
    .nullable(),
  isRemoved: z.boolean(),
  joinedAt: instantSchema,
});
export type Member = z.infer<typeof memberSchema>;

const memberQuerySchema = pageQuerySchema.extend({
  /** `staff` selects teachers and admins. */
  role: z.enum([...roleSchema.options, 'staff']).optional(),
  status: z.enum(['active', 'removed']).default('active'),
});
export type MemberQuery = z.output<typeof memberQuerySchema>;

export type PromotionRefusal = 'student' | 'unverified';

/** Returns why `member` cannot become an admin, or null if they can. */
export function findPromotionRefusal({
  roles,
  isEmailVerified,
  rosterEntry,
}: Member): PromotionRefusal | null {
  if (roles.includes('student')) return 'student';
  const hasStaffEntry = rosterEntry?.role === 'teacher' && rosterEntry.active;
  return isEmailVerified || hasStaffEntry ? null : 'unverified';
}

const memberParamsSchema = schoolParamsSchema.extend({ membershipId: idSchema });

export const memberEndpoints = {
  listMembers: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/members',
    summary: 'Search the active or removed members by name or e-mail address',
    params: schoolParamsSchema,
    query: memberQuerySchema,
    response: createPageSchema(memberSchema),
  },
  getMember: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/members/:membershipId',
    summary: 'Get an active or removed member',
    params: memberParamsSchema,
    response: memberSchema,
  },
  promoteMember: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/members/:membershipId/promote',
    summary: 'Add the admin role to a member with a verified address or a claimed staff roster entry',
    params: memberParamsSchema,
    response: successSchema,
  },
  demoteMember: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/members/:membershipId/demote',
    summary: 'Remove the admin role; a member with no other role leaves the school and may rejoin by code',
    params: memberParamsSchema,
    response: successSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/members/:membershipId',
    summary: 'End a membership and block its user from rejoining by code',
    params: memberParamsSchema,
    response: successSchema,
  },
  allowRejoin: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/members/:membershipId/allow-rejoin',
    summary: 'Let a removed member rejoin by code',
    params: memberParamsSchema,
    response: successSchema,
  },
} satisfies EndpointGroup;
