import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';
import { bellScheduleSchema } from '../models/bellSchedule';
import { courseMeetingSchema, roomSchema } from '../models/course';
import { createTextSchema, idSchema, labelSchema, nameSchema, versionSchema } from '../models/primitives';
import { termSchema } from '../models/school';
import { courseProblemKindSchema, courseProblemSchema } from '../schedule/courseProblems';
import { createdSchema, type EndpointGroup, schoolParamsSchema, successSchema } from './endpoint';
import { createPageSchema, pageQuerySchema } from './paging';

const MAX_MEETING_COUNT = 100;
const MAX_TERM_COUNT = 100;
const MAX_TEACHER_COUNT = 100;
const MAX_BULK_COURSE_COUNT = 20_000;

/** A meeting with an `id` is moved, and keeps the students' overrides. One with a null `id` is added. */
const meetingInputSchema = z.object({
  id: idSchema.nullable(),
  dayType: labelSchema.nullable(),
  periodLabel: labelSchema,
});
export type MeetingInput = z.infer<typeof meetingInputSchema>;

function areMeetingsDuplicates(first: MeetingInput, second: MeetingInput): boolean {
  if (first.id !== null && first.id === second.id) return true;
  const hasSharedDay = first.dayType === null || second.dayType === null || first.dayType === second.dayType;
  return hasSharedDay && first.periodLabel === second.periodLabel;
}

function areMeetingsDistinct(meetings: MeetingInput[]): boolean {
  return meetings.every(
    (meeting, index) => !meetings.slice(0, index).some((other) => areMeetingsDuplicates(meeting, other)),
  );
}

export const courseInputSchema = z.object({
  title: nameSchema,
  section: createTextSchema(0, 120),
  room: roomSchema,
  meetings: z
    .array(meetingInputSchema)
    .max(MAX_MEETING_COUNT, { abort: true })
    .refine(
      areMeetingsDistinct,
      buildRefinementOptions({
        en: 'The same period is listed twice for one day',
        es: 'El mismo período aparece dos veces en un día',
      }),
    ),
  periodGroup: labelSchema.nullable(),
  /** Empty means that the course is not limited to terms. */
  termIds: z.array(idSchema).max(MAX_TERM_COUNT),
  teacherIds: z.array(idSchema).max(MAX_TEACHER_COUNT),
});
export type CourseInput = z.infer<typeof courseInputSchema>;

const adminCourseSchema = z.object({
  id: idSchema,
  version: versionSchema,
  title: z.string(),
  section: z.string(),
  room: z.string(),
  meetings: z.array(courseMeetingSchema),
  periodGroup: z.string().nullable(),
  terms: z.array(z.object({ id: idSchema, name: z.string() })),
  teachers: z.array(z.object({ id: idSchema, name: z.string(), active: z.boolean() })),
  enrollmentCount: z.int(),
  problem: courseProblemSchema.nullable(),
});
export type AdminCourse = z.infer<typeof adminCourseSchema>;

const courseQuerySchema = pageQuerySchema.extend({
  /** With `problemLabel`, selects the courses of one problem group. */
  problemKind: courseProblemKindSchema.optional(),
  problemLabel: createTextSchema(0, 120).default(''),
  /** Omits the courses that this roster entry is enrolled in. */
  excludedStudentId: idSchema.optional(),
});
export type CourseQuery = z.output<typeof courseQuerySchema>;

const courseOptionsSchema = z.object({
  dayTypes: z.array(z.string()),
  terms: z.array(termSchema),
  /** The default bell schedule is first. */
  bellSchedules: z.array(bellScheduleSchema),
});
export type CourseOptions = z.infer<typeof courseOptionsSchema>;

const courseProblemGroupSchema = courseProblemSchema.extend({ courseIds: z.array(idSchema) });
export type CourseProblemGroup = z.infer<typeof courseProblemGroupSchema>;

/** A problem, with the values that correct it. */
const courseFixSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('noMeeting'),
    label: z.literal(''),
    periodLabel: labelSchema,
    dayType: labelSchema.nullable(),
  }),
  z.object({ kind: z.literal('unknownPeriod'), label: labelSchema, periodLabel: labelSchema }),
  z.object({ kind: z.literal('unknownDayType'), label: labelSchema, dayType: labelSchema.nullable() }),
  z.object({ kind: z.literal('missingPeriodGroup'), label: labelSchema, periodGroup: labelSchema }),
]);
export type CourseFix = z.infer<typeof courseFixSchema>;

export const courseFixInputSchema = z.object({
  courseIds: z.array(idSchema).min(1).max(MAX_BULK_COURSE_COUNT),
  fix: courseFixSchema,
});
export type CourseFixInput = z.infer<typeof courseFixInputSchema>;

export const courseParamsSchema = schoolParamsSchema.extend({ courseId: idSchema });

export const courseEndpoints = {
  listCourses: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/courses',
    summary: 'Search courses by title, section, room or teacher',
    params: schoolParamsSchema,
    query: courseQuerySchema,
    response: createPageSchema(adminCourseSchema),
  },
  getCourse: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/courses/:courseId',
    summary: 'Get a course',
    params: courseParamsSchema,
    response: adminCourseSchema,
  },
  getCourseOptions: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/course-options',
    summary: 'Get the day types, terms and bell schedules that a course can use',
    params: schoolParamsSchema,
    response: courseOptionsSchema,
  },
  createCourse: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/courses',
    summary: 'Create a course',
    params: schoolParamsSchema,
    body: courseInputSchema,
    response: createdSchema,
  },
  updateCourse: {
    method: 'PUT',
    path: '/v1/schools/:schoolId/admin/courses/:courseId',
    summary: 'Edit a course, its meetings, terms and teachers',
    params: courseParamsSchema,
    body: courseInputSchema.extend({ version: versionSchema }),
    response: successSchema,
  },
  deleteCourse: {
    method: 'DELETE',
    path: '/v1/schools/:schoolId/admin/courses/:courseId',
    summary: 'Delete a course with its enrollments',
    params: courseParamsSchema,
    response: successSchema,
  },
  listCourseProblems: {
    method: 'GET',
    path: '/v1/schools/:schoolId/admin/course-problems',
    summary: 'List the courses that match no period or lack a period group, grouped by cause',
    params: schoolParamsSchema,
    response: z.object({ groups: z.array(courseProblemGroupSchema) }),
  },
  fixCourses: {
    method: 'POST',
    path: '/v1/schools/:schoolId/admin/course-problems/fix',
    summary: 'Set the period, day type or period group of courses that share a problem',
    params: schoolParamsSchema,
    body: courseFixInputSchema,
    response: successSchema,
  },
} satisfies EndpointGroup;
