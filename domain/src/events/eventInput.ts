import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';
import { eventDescriptionSchema, eventTitleSchema, locationSchema, type SchoolEvent } from '../models/event';
import { audienceRolesSchema } from '../models/membership';
import { calendarDateSchema } from '../time/calendarDate';
import { convertToLocalDateTime } from '../time/timezone';
import { type TimeRange, wallClockTimeSchema } from '../time/wallClockTime';

export const DEFAULT_EVENT_TIMES: TimeRange = { start: '18:00', end: '19:00' };

/** Dates and times are in the school's timezone. An event may end at its start, as a deadline does. */
export const eventInputSchema = z
  .object({
    title: eventTitleSchema,
    description: eventDescriptionSchema,
    location: locationSchema,
    audienceRoles: audienceRolesSchema,
    allDay: z.boolean(),
    startsOn: calendarDateSchema,
    endsOn: calendarDateSchema,
    /** `start` and `end` are ignored if `allDay` is true. */
    start: wallClockTimeSchema,
    end: wallClockTimeSchema,
  })
  .refine(({ startsOn, endsOn }) => startsOn <= endsOn, buildRefinementOptions('endNotBeforeStart', 'endsOn'))
  .refine(
    ({ allDay, startsOn, endsOn, start, end }) => allDay || startsOn !== endsOn || start <= end,
    buildRefinementOptions('endAfterStart', 'end'),
  );
export type EventInput = z.infer<typeof eventInputSchema>;

export function convertEventToInput(event: SchoolEvent, timezone: string): EventInput {
  const { title, description, location, audienceRoles, allDay } = event;
  const content = { title, description, location, audienceRoles, allDay };
  if (event.allDay) {
    return { ...content, ...DEFAULT_EVENT_TIMES, startsOn: event.startsOn, endsOn: event.endsOn };
  }

  const start = convertToLocalDateTime(new Date(event.startsAt), timezone);
  const end = convertToLocalDateTime(new Date(event.endsAt), timezone);
  return { ...content, startsOn: start.date, start: start.time, endsOn: end.date, end: end.time };
}
