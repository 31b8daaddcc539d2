import { z } from 'zod';

import { calendarDateSchema } from '../time/calendarDate';
import { instantSchema } from '../time/timezone';
import { roleSchema } from './membership';
import { createTextSchema, idSchema } from './primitives';

export const eventTitleSchema = createTextSchema(1, 300);
export const eventDescriptionSchema = createTextSchema(0, 10_000);
export const locationSchema = createTextSchema(0, 500);

const eventBaseSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  location: z.string(),
  audienceRoles: z.array(roleSchema),
});

export const timedEventSchema = eventBaseSchema.extend({
  allDay: z.literal(false),
  startsAt: instantSchema,
  endsAt: instantSchema,
});

/** `startsOn` and `endsOn` are inclusive. */
export const allDayEventSchema = eventBaseSchema.extend({
  allDay: z.literal(true),
  startsOn: calendarDateSchema,
  endsOn: calendarDateSchema,
});

export const schoolEventSchema = z.discriminatedUnion('allDay', [timedEventSchema, allDayEventSchema]);
export type SchoolEvent = z.infer<typeof schoolEventSchema>;
