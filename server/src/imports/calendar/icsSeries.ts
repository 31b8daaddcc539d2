import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { convertToInstant, convertToLocalDateTime } from '@bellpack/domain/time/timezone';

import { assertWithinLimit } from '../limits';
import { convertToAllDay, type IcsEvent } from './icsEvent';
import { expandRecurrenceRule } from './icsRecurrence';
import { getInstant, type IcsDateTime } from './icsValues';

interface Occurrence {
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

/** Moves `start` as far as `movedStart` is from `originalStart`, on the wall clock so that DST adds nothing. */
function shiftStart(start: IcsDateTime, originalStart: IcsDateTime, movedStart: IcsDateTime): IcsDateTime {
  const { timezone } = start;
  function getWallClockMilliseconds(value: IcsDateTime): number {
    const { date, time } = value.time === null ? value : convertToLocalDateTime(getInstant(value), timezone);
    return convertToInstant(date, time ?? '00:00', 'UTC').getTime();
  }

  const offset = getWallClockMilliseconds(movedStart) - getWallClockMilliseconds(originalStart);
  const { date, time } = convertToLocalDateTime(new Date(getWallClockMilliseconds(start) + offset), 'UTC');
  return { date, time: movedStart.time && time, timezone };
}

/** Returns the occurrences that the overrides in `events` replace, by key. Of two with one key, the later applies. */
function listReplacements(
  events: readonly IcsEvent[],
  occurrences: ReadonlyMap<string, Occurrence>,
  baseEvent: IcsEvent | undefined,
): [string, Occurrence][] {
  const overrides = events.flatMap((event) => {
    const { recurrenceId } = event;
    if (!recurrenceId) return [];
    const text = { ...event.text, title: event.text.title || (baseEvent?.text.title ?? '') };
    const key = buildOccurrenceKey(recurrenceId, baseEvent?.start ?? recurrenceId);
    const isPrivate = event.isPrivate || (baseEvent?.isPrivate ?? false);
    return [{ key, recurrenceId, event: { ...event, text, isPrivate } }];
  });
  const rangeOverrides = overrides
    .filter(({ event }) => event.isRangeOverride)
    .sort((first, second) => first.key.localeCompare(second.key));

  const replacements: [string, Occurrence][] = [];
  for (const [key, { start }] of occurrences) {
    const override = rangeOverrides.findLast((candidate) => candidate.key < key);
    if (!override) continue;
    const { event, recurrenceId } = override;
    replacements.push([key, { event, start: shiftStart(start, recurrenceId, event.start) }]);
  }
  for (const { key, event } of overrides) replacements.push([key, { event, start: event.start }]);
  return replacements;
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
      const hasKeyCollision = (occurrences.get(key)?.event ?? event).text.title !== event.text.title;
      occurrences.set(hasKeyCollision ? `${key} ${event.text.title}` : key, occurrence);
    }
    assertWithinLimit('events', occurrences.size, event.sourceLocation);
  }
  for (const [key, occurrence] of listReplacements(sortedEvents, occurrences, latestEvent)) {
    occurrences.set(key, occurrence);
  }

  const isSingleEvent = occurrences.size === 1 && latestEvent !== undefined && !latestEvent.rule;
  return new Map(
    [...occurrences]
      .filter(([, { event }]) => !event.isCancelled && !event.isPrivate)
      .map(([key, occurrence]) => [isSingleEvent ? '' : key, occurrence]),
  );
}
