import { z } from 'zod';

import { calendarDateSchema } from '../time/calendarDate';
import { createTextSchema, idSchema } from './primitives';

export const calendarDaySourceSchema = z.enum(['admin', 'holiday_feed']);

export const MAX_NOTE_LENGTH = 200;
export const calendarNoteSchema = createTextSchema(0, MAX_NOTE_LENGTH);

export const calendarDaySchema = z.object({
  date: calendarDateSchema,
  /** Null selects the school's default day type. */
  dayType: z.string().nullable(),
  /** Null selects the school's default bell schedule. */
  bellScheduleId: idSchema.nullable(),
  noSchool: z.boolean(),
  note: z.string().nullable(),
  source: calendarDaySourceSchema,
});
export type CalendarDay = z.infer<typeof calendarDaySchema>;
