import { z } from 'zod';

import { clubMeetingSchema } from '../models/club';
import { gradeSchema, roleSchema } from '../models/membership';
import { createTextSchema, idSchema, labelSchema, nameSchema, versionSchema } from '../models/primitives';
import { createdSchema, type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './paging';

export const MAX_CLUB_MEETING_COUNT = 14;
export const MAX_CLUB_DESCRIPTION_LENGTH = 2000;

export const clubInputSchema = z.object({
  name: nameSchema,
  category: labelSchema,
  description: createTextSchema(0, MAX_CLUB_DESCRIPTION_LENGTH),
  /** Empty shows the advisor's name. */
  contactName: createTextSchema(0, 120),
  advisorMembershipId: idSchema.nullable(),
  meetings: z.array(clubMeetingSchema).max(MAX_CLUB_MEETING_COUNT),
  active: z.boolean(),
});
export type ClubInput = z.infer<typeof clubInputSchema>;

const clubUpdateSchema = clubInputSchema.extend({ version: versionSchema });
export type ClubUpdate = z.infer<typeof clubUpdateSchema>;

/** A club as its advisor and the admins see it. */
const managedClubSchema = clubUpdateSchema.extend({
  id: idSchema,
  advisorName: z.string().nullable(),
  memberCount: z.int(),
});
export type ManagedClub = z.infer<typeof managedClubSchema>;

const clubMemberSchema = z.object({
  membershipId: idSchema,
  name: z.string(),
  roles: z.array(roleSchema),
  grade: gradeSchema.nullable(),
});
export type ClubMember = z.infer<typeof clubMemberSchema>;

export const clubParamsSchema = schoolParamsSchema.extend({ clubId: idSchema });

export const clubEndpoints = {
  listClubs: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/clubs',
    summary: 'Search active and inactive clubs by name, category or advisor',
    params: schoolParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(managedClubSchema),
  },
  createClub: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/clubs',
    summary: 'Create a club; its advisor must be an active teacher or admin',
    params: schoolParamsSchema,
    body: clubInputSchema,
    response: createdSchema,
  },
  deleteClub: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/clubs/:clubId',
    summary: 'Delete a club with its member list and messages',
    params: clubParamsSchema,
    response: successSchema,
  },
  getClub: {
    method: 'GET',
    path: '/v1/schools/:schoolId/clubs/:clubId',
    summary: 'Get a club for editing, as its advisor or an admin',
    params: clubParamsSchema,
    response: managedClubSchema,
  },
  updateClub: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/clubs/:clubId',
    summary: 'Edit a club as its advisor or an admin; only an admin changes advisorMembershipId or active',
    params: clubParamsSchema,
    body: clubUpdateSchema,
    response: successSchema,
  },
  listClubMembers: {
    method: 'GET',
    path: '/v1/schools/:schoolId/clubs/:clubId/members',
    summary: "Search a club's members, as its advisor or an admin",
    params: clubParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(clubMemberSchema),
  },
} satisfies EndpointGroup;
