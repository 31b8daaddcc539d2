import {
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  MAX_LOCATION_LENGTH,
} from '@bellpack/domain/models/event';
import { addCalendarDays, countDaysBetween, type DateRange } from '@bellpack/domain/time/calendarDate';
import {
  convertToLocalDateTime,
  getLocalDate,
  MILLISECONDS_PER_MINUTE,
} from '@bellpack/domain/time/timezone';
import { minutesInDay } from 'date-fns/constants';

import { FatalImportError, type ProblemLocation, type ProblemLog, quoteValue } from '../problemLog';
import type { IcsEntry, IcsProperty } from './icsComponents';
import { readMultilineText, readSingleLineText } from './icsText';
import type { TimezoneResolver } from './icsTimezones';
import {
  getInstant,
  type IcsDateTime,
  parseDateTime,
  parseDateTimeList,
  parseDurationMinutes,
} from './icsValues';

export interface EventText {
  title: string;
  description: string;
  location: string;
}

export type EventBounds = ({ allDay: true } & DateRange) | { allDay: false; startsAt: Date; endsAt: Date };

/** One VEVENT: a single event, a series, or an override of one occurrence. */
export interface IcsEvent {
  uid: string;
  sequence: number;
  text: EventText;
  isCancelled: boolean;
  isPrivate: boolean;
  start: IcsDateTime;
  durationMinutes: number;
  recurrenceId: IcsDateTime | undefined;
  /** True if the override also applies to the later occurrences (RANGE=THISANDFUTURE). */
  isRangeOverride: boolean;
  rule: IcsProperty | undefined;
  addedStarts: IcsDateTime[];
  excludedStarts: IcsDateTime[];
  sourceLocation: ProblemLocation;
}

function findProperty(entry: IcsEntry, name: string): IcsProperty | undefined {
  return entry.properties.find((property) => property.name === name && property.value !== '');
}

function getPropertyValue(entry: IcsEntry, name: string): string {
  return findProperty(entry, name)?.value ?? '';
}

function readDurationMinutes(entry: IcsEntry, start: IcsDateTime, resolveTimezone: TimezoneResolver): number {
  const endProperty = findProperty(entry, 'DTEND');
  const durationProperty = findProperty(entry, 'DURATION');
  if (!endProperty) return durationProperty ? parseDurationMinutes(durationProperty) : 0;
  const end = parseDateTime(endProperty, resolveTimezone);
  if (start.time === null) return countDaysBetween(start.date, end.date) * minutesInDay;
  return (getInstant(end).getTime() - getInstant(start).getTime()) / MILLISECONDS_PER_MINUTE;
}

function readEventText(entry: IcsEntry): EventText {
  return {
    title: readSingleLineText(getPropertyValue(entry, 'SUMMARY'), MAX_EVENT_TITLE_LENGTH),
    description: readMultilineText(
      getPropertyValue(entry, 'DESCRIPTION') || getPropertyValue(entry, 'X-ALT-DESC'),
      MAX_EVENT_DESCRIPTION_LENGTH,
    ),
    location: readSingleLineText(getPropertyValue(entry, 'LOCATION'), MAX_LOCATION_LENGTH),
  };
}

/** Outlook writes an all-day event as midnight to midnight with a flag, sometimes in UTC. */
export function convertToAllDay(start: IcsDateTime, schoolTimezone: string): IcsDateTime {
  const isMidnight = start.time === null || start.time === '00:00';
  const date = isMidnight ? start.date : getLocalDate(getInstant(start), schoolTimezone);
  return { date, time: null, timezone: isMidnight ? start.timezone : schoolTimezone };
}

/** True from one midnight at the school to a later one, which is how some feeds write all-day events. */
function isMidnightToMidnight(start: IcsDateTime, durationMinutes: number, schoolTimezone: string): boolean {
  const bounds = getEventBounds(start, durationMinutes);
  if (bounds.allDay || durationMinutes <= 0) return false;
  return [bounds.startsAt, bounds.endsAt].every(
    (instant) => convertToLocalDateTime(instant, schoolTimezone).time === '00:00',
  );
}

export function readIcsEvent(
  entry: IcsEntry,
  resolveTimezone: TimezoneResolver,
  schoolTimezone: string,
  problems: ProblemLog,
): IcsEvent {
  const recurrenceProperty = findProperty(entry, 'RECURRENCE-ID');
  const startProperty = findProperty(entry, 'DTSTART') ?? recurrenceProperty;
  if (!startProperty) {
    throw new FatalImportError(entry.location, {
      en: 'This entry has no start (DTSTART).',
      es: 'Esta entrada no tiene inicio (DTSTART).',
    });
  }
  const start = parseDateTime(startProperty, resolveTimezone);
  const resolveSeriesTimezone: TimezoneResolver = (property) =>
    property.timezoneId ? resolveTimezone(property) : start.timezone;
  const listStarts = (name: string): IcsDateTime[] =>
    entry.properties
      .filter((property) => property.name === name)
      .flatMap((property) => parseDateTimeList(property, resolveSeriesTimezone));

  const text = readEventText(entry);
  const title = quoteValue(text.title);
  const durationMinutes = readDurationMinutes(entry, start, resolveSeriesTimezone);
  if (durationMinutes < 0) {
    problems.addWarning(entry.location, {
      en: `${title} ends before it starts, so only its start is imported.`,
      es: `${title} termina antes de empezar, así que solo se importa su inicio.`,
    });
  }
  const isPrivate = /^(PRIVATE|CONFIDENTIAL)$/i.test(getPropertyValue(entry, 'CLASS'));
  if (isPrivate) {
    problems.addWarning(entry.location, {
      en: `${title} is marked private, so it is skipped.`,
      es: `${title} está marcado como privado, así que se omite.`,
    });
  }

  const isAllDay =
    /^TRUE$/i.test(getPropertyValue(entry, 'X-MICROSOFT-CDO-ALLDAYEVENT')) ||
    isMidnightToMidnight(start, durationMinutes, schoolTimezone);
  return {
    uid: getPropertyValue(entry, 'UID').replace(/\s/g, '') || `${text.title} ${start.date} ${start.time}`,
    sequence: Number(getPropertyValue(entry, 'SEQUENCE')) || 0,
    text,
    isPrivate,
    isCancelled: /^CANCELL?ED$/i.test(getPropertyValue(entry, 'STATUS')),
    start: isAllDay ? convertToAllDay(start, schoolTimezone) : start,
    durationMinutes: Math.max(0, durationMinutes),
    recurrenceId: recurrenceProperty && parseDateTime(recurrenceProperty, resolveSeriesTimezone),
    isRangeOverride: recurrenceProperty?.isRange ?? false,
    rule: findProperty(entry, 'RRULE'),
    addedStarts: listStarts('RDATE'),
    excludedStarts: listStarts('EXDATE'),
    sourceLocation: entry.location,
  };
}

/** An all-day DTEND is exclusive. An all-day event lasts at least one day. */
export function getEventBounds(start: IcsDateTime, durationMinutes: number): EventBounds {
  if (start.time === null) {
    const dayCount = Math.max(1, Math.round(durationMinutes / minutesInDay));
    return { allDay: true, startsOn: start.date, endsOn: addCalendarDays(start.date, dayCount - 1) };
  }
  const startsAt = getInstant(start);
  return {
    allDay: false,
    startsAt,
    endsAt: new Date(startsAt.getTime() + durationMinutes * MILLISECONDS_PER_MINUTE),
  };
}
