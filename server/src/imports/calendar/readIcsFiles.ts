import { createHash } from 'node:crypto';

import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import {
  addCalendarDays,
  type CalendarDate,
  MAX_CALENDAR_DATE,
  MIN_CALENDAR_DATE,
} from '@bellpack/domain/time/calendarDate';
import { isSupportedInstant } from '@bellpack/domain/time/timezone';

import { groupByKey } from '../collections';
import { assertWithinLimit } from '../limits';
import { FatalImportError, type ProblemLocation, type ProblemLog } from '../problemLog';
import { readIcsComponents } from './icsComponents';
import { type EventBounds, type EventText, getEventBounds, type IcsEvent, readIcsEvent } from './icsEvent';
import { expandSeries } from './icsSeries';
import { createTimezoneResolver } from './icsTimezones';

const RECURRENCE_WINDOW_DAYS = 731;

export interface ImportedEvent extends EventText {
  /** The series id, a slash and the occurrence key. */
  externalId: string;
  bounds: EventBounds;
  sourceLocation: ProblemLocation;
}

export interface ImportedEvents {
  events: ImportedEvent[];
  /** One id for each UID in the files, cancelled entries included. */
  seriesIds: string[];
}

/** Omits an entry that cannot be read, and records its error. */
function readIcsEvents(
  file: ImportFile,
  schoolTimezone: string,
  today: CalendarDate,
  problems: ProblemLog,
): IcsEvent[] {
  const { entries, timezoneLinesById } = readIcsComponents(file);
  const resolveTimezone = createTimezoneResolver(
    { timezoneLinesById, schoolTimezone, year: today.slice(0, 4) },
    problems,
  );
  return entries.flatMap((entry) => {
    try {
      return [readIcsEvent(entry, resolveTimezone, schoolTimezone, problems)];
    } catch (error) {
      problems.addFatalError(error);
      return [];
    }
  });
}

/** A stored event outside the supported years would fail the schema of every response that contains it. */
function assertSupportedBounds(bounds: EventBounds, location: ProblemLocation): void {
  const isSupported = bounds.allDay
    ? bounds.startsOn >= MIN_CALENDAR_DATE && bounds.endsOn <= MAX_CALENDAR_DATE
    : isSupportedInstant(bounds.startsAt) && isSupportedInstant(bounds.endsAt);
  if (isSupported) return;
  throw new FatalImportError(location, {
    en: 'This entry starts too far in the past or ends too far in the future. Check its dates.',
    es: 'Esta entrada empieza o termina en una fecha demasiado lejana. Revisa sus fechas.',
  });
}

/** Reads the entries of .ics files, with recurrences expanded up to two years after `today`. */
export function readIcsFiles(
  files: readonly ImportFile[],
  schoolTimezone: string,
  today: CalendarDate,
  problems: ProblemLog,
): ImportedEvents {
  const icsEvents = files.flatMap((file) => readIcsEvents(file, schoolTimezone, today, problems));
  if (icsEvents.length === 0 && problems.errorCount === 0) {
    throw new FatalImportError(
      { file: files[0]?.name },
      { en: 'This file has no calendar entries.', es: 'Este archivo no tiene entradas de calendario.' },
    );
  }

  const lastDate = addCalendarDays(today, RECURRENCE_WINDOW_DAYS);
  const events: ImportedEvent[] = [];
  const seriesIds: string[] = [];
  for (const [uid, seriesEvents] of groupByKey(icsEvents, (event) => event.uid)) {
    // A UID can be longer than a PostgreSQL index entry allows.
    const seriesId = createHash('sha256').update(uid).digest('base64url');
    seriesIds.push(seriesId);
    for (const [key, { event, start }] of expandSeries(seriesEvents, lastDate)) {
      const { text, durationMinutes, sourceLocation } = event;
      if (text.title === '') {
        problems.addWarning(sourceLocation, {
          en: 'This entry has no title, so it is skipped.',
          es: 'Esta entrada no tiene título, así que se omite.',
        });
      } else {
        const bounds = getEventBounds(start, durationMinutes);
        assertSupportedBounds(bounds, sourceLocation);
        events.push({ ...text, externalId: `${seriesId}/${key}`, bounds, sourceLocation });
      }
      assertWithinLimit('events', events.length, sourceLocation);
    }
  }
  return { events, seriesIds };
}
