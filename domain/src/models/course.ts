import { z } from 'zod';

import { calendarDateSchema } from '../time/calendarDate';
import { createTextSchema, idSchema, MAX_NAME_LENGTH } from './primitives';

export const roomSchema = createTextSchema(0, MAX_NAME_LENGTH);

export const courseMeetingSchema = z.object({
  /** Stays the same through a re-import or a move to another period. */
  id: idSchema,
  /** Null meets whenever the period runs. */
  dayType: z.string().nullable(),
  periodLabel: z.string(),
});
export type CourseMeeting = z.infer<typeof courseMeetingSchema>;

/** A course as one student or teacher attends it. */
export const courseSchema = z.object({
  id: idSchema,
  title: z.string(),
  room: z.string(),
  teacherNames: z.array(z.string()),
  periodGroup: z.string().nullable(),
  /** Empty means that the course is not limited to terms. */
  termIds: z.array(idSchema),
  /** The enrollment's inclusive dates; null is unbounded. */
  enrollmentStartsOn: calendarDateSchema.nullable(),
  enrollmentEndsOn: calendarDateSchema.nullable(),
  meetings: z.array(courseMeetingSchema),
});
export type Course = z.infer<typeof courseSchema>;
