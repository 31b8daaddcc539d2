import { isKnownTimezone } from '@bellpack/domain/time/timezone';
import ical from 'node-ical';

import { getOrInsert } from '../collections';
import { type ProblemLog, quoteValue } from '../problemLog';
import type { IcsProperty } from './icsComponents';

/** Returns the IANA timezone of a property's values. */
export type TimezoneResolver = (property: IcsProperty) => string;

interface TimezoneSources {
  timezoneLinesById: ReadonlyMap<string, string[]>;
  schoolTimezone: string;
  /** The year whose offsets identify a custom VTIMEZONE. */
  year: string;
}

/** Has node-ical resolve a Windows name, or a VTIMEZONE's offsets, by parsing one entry that uses it. */
function findIanaTimezone(startLine: string, timezoneLines: readonly string[]): string | undefined {
  const lines = [
    'BEGIN:VCALENDAR',
    ...timezoneLines,
    'BEGIN:VEVENT',
    'UID:entry',
    startLine,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  try {
    const { entry } = ical.sync.parseICS(lines.join('\n'));
    const timezone = entry?.type === 'VEVENT' ? entry.start.tz : undefined;
    return timezone && isKnownTimezone(timezone) ? timezone : undefined;
  } catch {
    // The VTIMEZONE is malformed. The caller reports the timezone as unrecognized.
    return undefined;
  }
}

/** A floating value is in the school's timezone. So is one with an unrecognized TZID, which is reported once. */
export function createTimezoneResolver(
  { timezoneLinesById, schoolTimezone, year }: TimezoneSources,
  problems: ProblemLog,
): TimezoneResolver {
  const timezonesById = new Map<string, string>();
  return ({ timezoneId, location }) => {
    if (timezoneId === undefined) return schoolTimezone;
    return getOrInsert(timezonesById, timezoneId, () => {
      if (isKnownTimezone(timezoneId)) return timezoneId;
      const timezone =
        findIanaTimezone(
          `DTSTART;TZID="${timezoneId}":${year}0101T120000`,
          timezoneLinesById.get(timezoneId) ?? [],
        ) ?? findIanaTimezone(`DTSTART:${year}0101T120000`, timezoneLinesById.get(timezoneId) ?? []);
      // Without its VTIMEZONE, node-ical resolves Outlook's custom timezone to the process's.
      const isUndefinedCustomZone =
        /^(tzone:|Customized|\(no TZ)/.test(timezoneId) && !timezoneLinesById.has(timezoneId);
      if (timezone && !isUndefinedCustomZone) return timezone;
      problems.addWarning(location, {
        en: `The time zone ${quoteValue(timezoneId)} isn’t recognized, so its times are read in the school’s time zone.`,
        es: `No se reconoce la zona horaria ${quoteValue(timezoneId)}, así que sus horas se leen en la zona de la escuela.`,
      });
      return schoolTimezone;
    });
  };
}
