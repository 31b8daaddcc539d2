import { z } from 'zod';

import {
  CLAIM_CODE_LENGTH,
  createCodeSchema,
  JOIN_CODE_LENGTH,
  PARENT_LINK_CODE_LENGTH,
} from '../models/codes';
import { gradeSchema, joinRoleSchema, studentNumberSchema } from '../models/membership';
import { idSchema, nameSchema } from '../models/primitives';
import { type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';

export const MAX_PROFILE_LINK_CODES = 10;

const claimCodeSchema = createCodeSchema(CLAIM_CODE_LENGTH);
const linkCodeSchema = createCodeSchema(PARENT_LINK_CODE_LENGTH);

/** Null for a teacher, who has no student number. */
const optionalStudentNumberSchema = studentNumberSchema.nullable().default(null);

export const joinInputSchema = z.object({ code: createCodeSchema(JOIN_CODE_LENGTH), role: joinRoleSchema });
export type JoinInput = z.infer<typeof joinInputSchema>;

export const profileInputSchema = z.object({
  displayName: nameSchema,
  grade: gradeSchema.nullable().default(null),
  studentNumber: optionalStudentNumberSchema,
  claimCode: claimCodeSchema.nullable().default(null),
  /** A null item is an empty field of the form. It is kept so that an error's index matches its field. */
  linkCodes: z.array(linkCodeSchema.nullable()).max(MAX_PROFILE_LINK_CODES).default([]),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const claimInputSchema = z.object({
  studentNumber: optionalStudentNumberSchema,
  claimCode: claimCodeSchema,
});
export type ClaimInput = z.infer<typeof claimInputSchema>;

export const studentLinkInputSchema = z.object({ linkCode: linkCodeSchema });
export type StudentLinkInput = z.infer<typeof studentLinkInputSchema>;

export const membershipEndpoints = {
  joinSchool: {
    method: 'POST',
    path: '/v1/me/memberships',
    summary: 'Join a school, or add a role in it, with a join code; a role already held counts no use',
    body: joinInputSchema,
    response: z.object({ schoolId: idSchema }),
  },
  completeProfile: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/membership/profile',
    summary: 'Finish Profile Setup, with or without a claim code and linked-student codes',
    params: schoolParamsSchema,
    body: profileInputSchema,
    response: successSchema,
  },
  claimRosterEntry: {
    method: 'POST',
    path: '/v1/schools/:schoolId/membership/claim',
    summary: 'Claim a roster entry with its claim code and, for a student, its student number',
    params: schoolParamsSchema,
    body: claimInputSchema,
    response: successSchema,
  },
  requestClaimCode: {
    method: 'POST',
    path: '/v1/schools/:schoolId/membership/claim-code-requests',
    summary:
      "Mail a claim code to the roster's address; the response is the same whether or not an entry matches",
    params: schoolParamsSchema,
    body: claimInputSchema.pick({ studentNumber: true }),
    response: successSchema,
  },
  linkStudent: {
    method: 'POST',
    path: '/v1/schools/:schoolId/membership/linked-students',
    summary: 'Link a parent to a student with a single-use code',
    params: schoolParamsSchema,
    body: studentLinkInputSchema,
    response: z.object({ studentName: z.string() }),
  },
  leaveSchool: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/membership',
    summary: 'Leave the school',
    params: schoolParamsSchema,
    response: successSchema,
  },
} satisfies EndpointGroup;
