import { z } from 'zod';

import { joinRoleSchema } from '../models/membership';
import { idSchema, versionSchema } from '../models/primitives';
import { calendarDateSchema } from '../time/calendarDate';
import { createdSchema, type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './paging';

const MAX_JOIN_CODE_USES = 100_000;

export const joinCodeInputSchema = z.object({
  role: joinRoleSchema,
  /** The last date on which the code works, in the school's timezone. */
  validThrough: calendarDateSchema,
  maxUses: z.int().min(1).max(MAX_JOIN_CODE_USES),
});
export type JoinCodeInput = z.infer<typeof joinCodeInputSchema>;

/** The role is immutable, because shared links and printed QR codes contain it. */
const joinCodeUpdateSchema = joinCodeInputSchema.omit({ role: true }).extend({ version: versionSchema });
export type JoinCodeUpdate = z.infer<typeof joinCodeUpdateSchema>;

/** A timezone change or a batch of slips can move `validThrough` or `maxUses` past the input's maximum. */
const joinCodeSchema = z.object({
  id: idSchema,
  role: joinRoleSchema,
  validThrough: z.iso.date(),
  maxUses: z.int(),
  version: versionSchema,
  code: z.string(),
  uses: z.int(),
  status: z.enum(['active', 'expired', 'exhausted', 'revoked']),
});
export type JoinCode = z.infer<typeof joinCodeSchema>;

const joinCodeParamsSchema = schoolParamsSchema.extend({ joinCodeId: idSchema });

export const joinCodeEndpoints = {
  listJoinCodes: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/join-codes',
    summary: 'Search join codes; active ones come first, then the newest',
    params: schoolParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(joinCodeSchema),
  },
  getJoinCode: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/join-codes/:joinCodeId',
    summary: 'Get a join code',
    params: joinCodeParamsSchema,
    response: joinCodeSchema,
  },
  createJoinCode: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/join-codes',
    summary: 'Create a random join code',
    params: schoolParamsSchema,
    body: joinCodeInputSchema,
    response: createdSchema,
  },
  updateJoinCode: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/join-codes/:joinCodeId',
    summary: "Change a join code's expiry date and maximum uses",
    params: joinCodeParamsSchema,
    body: joinCodeUpdateSchema,
    response: successSchema,
  },
  revokeJoinCode: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/join-codes/:joinCodeId/revoke',
    summary: 'Revoke a join code permanently',
    params: joinCodeParamsSchema,
    response: successSchema,
  },
  deleteJoinCode: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/join-codes/:joinCodeId',
    summary: 'Delete a join code; the memberships that it created remain',
    params: joinCodeParamsSchema,
    response: successSchema,
  },
} satisfies EndpointGroup;
