import { z } from 'zod';

import { calendarDateSchema } from '../time/calendarDate';
import { instantSchema } from '../time/timezone';
import { roleSchema } from './membership';
import { createTextSchema, idSchema } from './primitives';

export const MAX_EVENT_TITLE_LENGTH = 300;
export const MAX_EVENT_DESCRIPTION_LENGTH = 10_000;
export const MAX_LOCATION_LENGTH = 500;

export const eventTitleSchema = createTextSchema(1, MAX_EVENT_TITLE_LENGTH);
export const eventDescriptionSchema = createTextSchema(0, MAX_EVENT_DESCRIPTION_LENGTH);
export const locationSchema = createTextSchema(0, MAX_LOCATION_LENGTH);

const eventBaseSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  location: z.string(),
  audienceRoles: z.array(roleSchema),
});

const timedEventSchema = eventBaseSchema.extend({
  allDay: z.literal(false),
  startsAt: instantSchema,
  endsAt: instantSchema,
});

/** `startsOn` and `endsOn` are inclusive. */
const allDayEventSchema = eventBaseSchema.extend({
  allDay: z.literal(true),
  startsOn: calendarDateSchema,
  endsOn: calendarDateSchema,
});

export const schoolEventSchema = z.discriminatedUnion('allDay', [timedEventSchema, allDayEventSchema]);
export type SchoolEvent = z.infer<typeof schoolEventSchema>;
