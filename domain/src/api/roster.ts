import { z } from 'zod';

import { courseMeetingSchema } from '../models/course';
import { gradeSchema, rosterRoleSchema, studentNumberSchema } from '../models/membership';
import { emailSchema, idSchema, nameSchema, versionSchema } from '../models/primitives';
import { calendarDateSchema } from '../time/calendarDate';
import { createdSchema, type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';
import { enrollmentDatesSchema } from './enrollments';
import { memberSchema } from './members';
import { createPageSchema, pageQuerySchema } from './paging';

export const rosterEntryInputSchema = z.object({
  name: nameSchema,
  /** For a teacher, their staff number. */
  studentNumber: studentNumberSchema.nullable(),
  grade: gradeSchema.nullable(),
  email: emailSchema.nullable(),
});
export type RosterEntryInput = z.infer<typeof rosterEntryInputSchema>;

const rosterEntrySummarySchema = z.object({
  id: idSchema,
  role: rosterRoleSchema,
  name: z.string(),
  studentNumber: z.string().nullable(),
  grade: gradeSchema.nullable(),
  active: z.boolean(),
  isClaimed: z.boolean(),
});
export type RosterEntrySummary = z.infer<typeof rosterEntrySummarySchema>;

const rosterCourseSchema = enrollmentDatesSchema.safeExtend({
  id: idSchema,
  title: z.string(),
  section: z.string(),
  meetings: z.array(courseMeetingSchema),
});
export type RosterCourse = z.infer<typeof rosterCourseSchema>;

const memberReferenceSchema = memberSchema.pick({ id: true, name: true, email: true });
export type MemberReference = z.infer<typeof memberReferenceSchema>;

const rosterEntryDetailSchema = rosterEntrySummarySchema.omit({ isClaimed: true }).extend({
  version: versionSchema,
  email: z.string().nullable(),
  /** The courses that the entry is enrolled in or teaches. */
  courses: z.array(rosterCourseSchema),
  claimedBy: memberReferenceSchema.nullable(),
  linkedParents: z.array(memberReferenceSchema),
});
export type RosterEntryDetail = z.infer<typeof rosterEntryDetailSchema>;

/** `unclaimed` and `withoutCourses` select among the active entries. */
export const rosterFilterSchema = z.enum(['active', 'unclaimed', 'withoutCourses', 'inactive']);
export type RosterFilter = z.infer<typeof rosterFilterSchema>;

const rosterQuerySchema = pageQuerySchema.extend({
  role: rosterRoleSchema.optional(),
  filter: rosterFilterSchema.default('active'),
  grade: z.coerce.number<number>().pipe(gradeSchema).optional(),
  /** Omits the students of this course. */
  excludedCourseId: idSchema.optional(),
});
export type RosterQuery = z.output<typeof rosterQuerySchema>;

const rosterOverviewSchema = z.object({
  courseCount: z.int(),
  problemCourseCount: z.int(),
  studentCount: z.int(),
  teacherCount: z.int(),
  memberCount: z.int(),
});
export type RosterOverview = z.infer<typeof rosterOverviewSchema>;

const rosterCodeKindSchema = z.enum(['claim', 'parentLink']);
export type RosterCodeKind = z.infer<typeof rosterCodeKindSchema>;

const issuedRosterCodeSchema = z.object({
  /** Is returned only once: the server stores its hash. */
  code: z.string(),
  /** The last school-local date on which `code` is valid all day. */
  validThrough: calendarDateSchema,
  /** An active join code for the recipient's role, if the school has one. */
  joinCode: z.string().nullable(),
});
export type IssuedRosterCode = z.infer<typeof issuedRosterCodeSchema>;

const rosterEntryParamsSchema = schoolParamsSchema.extend({ rosterEntryId: idSchema });

export const rosterEndpoints = {
  getRosterOverview: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/roster-overview',
    summary: 'Count the courses, active roster entries and active members',
    params: schoolParamsSchema,
    response: rosterOverviewSchema,
  },
  listRosterEntries: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/roster-entries',
    summary: 'Search roster entries by name, number or e-mail address',
    params: schoolParamsSchema,
    query: rosterQuerySchema,
    response: createPageSchema(rosterEntrySummarySchema),
  },
  getRosterEntry: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/roster-entries/:rosterEntryId',
    summary: 'Get a roster entry with its courses, claim and linked parents',
    params: rosterEntryParamsSchema,
    response: rosterEntryDetailSchema,
  },
  createRosterEntry: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/roster-entries',
    summary: 'Add a student or teacher to the roster',
    params: schoolParamsSchema,
    body: rosterEntryInputSchema.extend({ role: rosterRoleSchema }),
    response: createdSchema,
  },
  updateRosterEntry: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/roster-entries/:rosterEntryId',
    summary: 'Edit a roster entry',
    params: rosterEntryParamsSchema,
    body: rosterEntryInputSchema.extend({ version: versionSchema }),
    response: successSchema,
  },
  deactivateRosterEntry: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/roster-entries/:rosterEntryId/deactivate',
    summary: 'Deactivate a roster entry, revoke its ID card and end its unused codes',
    params: rosterEntryParamsSchema,
    response: successSchema,
  },
  reactivateRosterEntry: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/roster-entries/:rosterEntryId/reactivate',
    summary: 'Reactivate a roster entry; its ID card stays revoked until it is reissued',
    params: rosterEntryParamsSchema,
    response: successSchema,
  },
  deleteRosterEntry: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/roster-entries/:rosterEntryId',
    summary: 'Delete a roster entry that is inactive or unused',
    params: rosterEntryParamsSchema,
    response: successSchema,
  },
  issueRosterCode: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/roster-entries/:rosterEntryId/codes',
    summary: 'Issue a claim code or a linked-student code; earlier codes stay valid',
    params: rosterEntryParamsSchema,
    body: z.object({ kind: rosterCodeKindSchema }),
    response: issuedRosterCodeSchema,
  },
  resetClaim: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/roster-entries/:rosterEntryId/claims/:membershipId',
    summary: "Release a member's claim, so that the roster entry can be claimed again",
    params: rosterEntryParamsSchema.extend({ membershipId: idSchema }),
    response: successSchema,
  },
  unlinkParent: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/roster-entries/:rosterEntryId/parents/:membershipId',
    summary: 'Unlink a parent from a student',
    params: rosterEntryParamsSchema.extend({ membershipId: idSchema }),
    response: successSchema,
  },
} satisfies EndpointGroup;
