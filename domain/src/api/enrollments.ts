import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';
import { idSchema } from '../models/primitives';
import { calendarDateSchema } from '../time/calendarDate';
import { courseParamsSchema } from './courses';
import { type EndpointGroup, successSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './paging';

const MAX_BULK_ENROLLMENT_COUNT = 20_000;

/** Inclusive dates; null is unbounded. */
export const enrollmentDatesSchema = z
  .object({ startsOn: calendarDateSchema.nullable(), endsOn: calendarDateSchema.nullable() })
  .refine(
    ({ startsOn, endsOn }) => startsOn === null || endsOn === null || startsOn <= endsOn,
    buildRefinementOptions('endNotBeforeStart', 'endsOn'),
  );
export type EnrollmentDates = z.infer<typeof enrollmentDatesSchema>;

export const enrollmentInputSchema = enrollmentDatesSchema.safeExtend({
  rosterEntryIds: z.array(idSchema).min(1).max(MAX_BULK_ENROLLMENT_COUNT),
});
export type EnrollmentInput = z.infer<typeof enrollmentInputSchema>;

const enrollmentSchema = enrollmentDatesSchema.safeExtend({
  rosterEntryId: idSchema,
  name: z.string(),
  studentNumber: z.string().nullable(),
  grade: z.int().nullable(),
  active: z.boolean(),
});
export type Enrollment = z.infer<typeof enrollmentSchema>;

const enrollmentUpdateSchema = enrollmentDatesSchema.safeExtend({
  /** The dates that the caller read. The edit is refused if they have changed since. */
  expectedDates: enrollmentDatesSchema,
});
export type EnrollmentUpdate = z.infer<typeof enrollmentUpdateSchema>;

const enrollmentParamsSchema = courseParamsSchema.extend({ rosterEntryId: idSchema });

export const enrollmentEndpoints = {
  listEnrollments: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/courses/:courseId/enrollments',
    summary: "Search a course's students",
    params: courseParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(enrollmentSchema),
  },
  addEnrollments: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/courses/:courseId/enrollments',
    summary: 'Enroll students; one who is already enrolled keeps their dates',
    params: courseParamsSchema,
    body: enrollmentInputSchema,
    response: successSchema,
  },
  updateEnrollment: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/courses/:courseId/enrollments/:rosterEntryId',
    summary: "Set an enrollment's first and last date",
    params: enrollmentParamsSchema,
    body: enrollmentUpdateSchema,
    response: successSchema,
  },
  removeEnrollment: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/courses/:courseId/enrollments/:rosterEntryId',
    summary: 'Remove a student from a course',
    params: enrollmentParamsSchema,
    response: successSchema,
  },
} satisfies EndpointGroup;
