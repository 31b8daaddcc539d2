import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import { assertWithinLimit } from '../limits';
import { convertToAllDay, type IcsEvent } from './icsEvent';
import { expandRecurrenceRule } from './icsRecurrence';
import { getInstant, type IcsDateTime } from './icsValues';

export interface Occurrence {
  event: IcsEvent;
  start: IcsDateTime;
}

/** Identifies an occurrence by its original start, whichever value type or timezone refers to it. */
function buildOccurrenceKey(start: IcsDateTime, seriesStart: IcsDateTime): string {
  if (seriesStart.time === null) return convertToAllDay(start, seriesStart.timezone).date;
  return getInstant(start.time === null ? { ...seriesStart, date: start.date } : start).toISOString();
}

function expandEvent(event: IcsEvent, lastDate: CalendarDate): Map<string, Occurrence> {
  const ruleStarts = event.rule ? expandRecurrenceRule(event.rule, event.start, lastDate) : [];
  const addedStarts = event.addedStarts.map((start) =>
    start.time === null ? { ...event.start, date: start.date } : start,
  );
  const occurrences = new Map(
    [event.start, ...ruleStarts, ...addedStarts].map((start) => [
      buildOccurrenceKey(start, event.start),
      { event, start },
    ]),
  );
  for (const start of event.excludedStarts) occurrences.delete(buildOccurrenceKey(start, event.start));
  return occurrences;
}

/** Returns the occurrences of the events that share one UID, by a key that stays the same when one is moved. */
export function expandSeries(events: readonly IcsEvent[], lastDate: CalendarDate): Map<string, Occurrence> {
  const sortedEvents = events.toSorted((first, second) => first.sequence - second.sequence);
  const baseEvents = sortedEvents.filter((event) => !event.recurrenceId);
  const latestEvent = baseEvents.at(-1);
  // A higher SEQUENCE replaces a lower one. Some feeds also write different events with one UID and SEQUENCE.
  const currentEvents = baseEvents.filter((event) => event.sequence === latestEvent?.sequence);

  const occurrences = new Map<string, Occurrence>();
  for (const event of currentEvents) {
    for (const [key, occurrence] of expandEvent(event, lastDate)) {
      const isKeyTaken = (occurrences.get(key)?.event ?? event).text.title !== event.text.title;
      occurrences.set(isKeyTaken ? `${key} ${event.text.title}` : key, occurrence);
    }
    assertWithinLimit('events', occurrences.size, event.sourceLocation);
  }
  for (const event of sortedEvents) {
    if (!event.recurrenceId) continue;
    const text = { ...event.text, title: event.text.title || (latestEvent?.text.title ?? '') };
    occurrences.set(buildOccurrenceKey(event.recurrenceId, latestEvent?.start ?? event.recurrenceId), {
      event: { ...event, text },
      start: event.start,
    });
  }

  const isSingleEvent = occurrences.size === 1 && latestEvent !== undefined && !latestEvent.rule;
  return new Map(
    [...occurrences]
      .filter(([, { event }]) => !event.isCancelled)
      .map(([key, occurrence]) => [isSingleEvent ? '' : key, occurrence]),
  );
}
