import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';
import { weekdaySchema } from '../time/calendarDate';
import { isEndAfterStart, timeRangeSchema } from '../time/wallClockTime';
import { MAX_PERIOD_COUNT } from './bellSchedule';
import { roomSchema } from './course';
import { createTextSchema, idSchema, labelSchema, nameSchema } from './primitives';

export const MAX_LEAD_MINUTES = 30;

export const entryColorSchema = z.enum(['purple', 'blue', 'green', 'orange', 'teal', 'pink', 'red', 'gray']);
export type EntryColor = z.infer<typeof entryColorSchema>;

/** A period's times in one bell schedule: two if the label occurs twice, none if the schedule lacks it. */
const savedPeriodTimesSchema = z.object({
  bellScheduleId: idSchema,
  timeRanges: z.array(timeRangeSchema.refine(isEndAfterStart)).max(MAX_PERIOD_COUNT),
});
export type SavedPeriodTimes = z.infer<typeof savedPeriodTimesSchema>;

export const periodTimingSchema = z.object({
  kind: z.literal('period'),
  periodLabel: labelSchema,
  periodGroup: labelSchema.nullable(),
  /** The times that the entry keeps. On a bell schedule that is not listed, it follows the school's bells. */
  savedTimes: z.array(savedPeriodTimesSchema).max(500),
});
export type PeriodTiming = z.infer<typeof periodTimingSchema>;

export const customTimingSchema = timeRangeSchema
  .extend({ kind: z.literal('custom') })
  .refine(isEndAfterStart, buildRefinementOptions('endAfterStart', 'end'));

/** One value, so that concurrent edits cannot combine one phone's start with another phone's end. */
const entryTimingSchema = z.discriminatedUnion('kind', [periodTimingSchema, customTimingSchema]);
export type EntryTiming = z.infer<typeof entryTimingSchema>;

const entryDaysSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('everySchoolDay') }),
  z.object({ kind: z.literal('dayTypes'), dayTypes: z.array(labelSchema).min(1).max(100) }),
  z.object({ kind: z.literal('weekdays'), weekdays: z.array(weekdaySchema).min(1).max(7) }),
]);
export type EntryDays = z.infer<typeof entryDaysSchema>;

/** The fields of Edit Entry. */
export const entryFieldsSchema = z.object({
  title: nameSchema,
  room: roomSchema,
  teacherName: createTextSchema(0, 500),
  color: entryColorSchema,
  days: entryDaysSchema,
  timing: entryTimingSchema,
  remindStart: z.boolean(),
  remindEnd: z.boolean(),
  leadMinutes: z.int().min(0).max(MAX_LEAD_MINUTES),
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

/**
 * What a user changed, hid or added.
 * - An override has `id` equal to `meetingId`. A field missing from `fields` follows the course.
 * - A personal entry has a null `meetingId` and every field.
 */
export const scheduleEntrySchema = z.object({
  id: idSchema,
  meetingId: idSchema.nullable(),
  fields: entryFieldsSchema.partial(),
  isCustomized: z.boolean(),
  deleted: z.boolean(),
});
export type ScheduleEntry = z.infer<typeof scheduleEntrySchema>;
