import { type CalendarDate, calendarDateSchema } from '@bellpack/domain/time/calendarDate';
import { convertToInstant } from '@bellpack/domain/time/timezone';
import type { WallClockTime } from '@bellpack/domain/time/wallClockTime';

import { FatalImportError, quoteValue } from '../problemLog';
import type { IcsProperty } from './icsComponents';
import type { TimezoneResolver } from './icsTimezones';

const DATE_TIME_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-3]):?([0-5]\d)(?::?\d\d)?)?(Z)?$/i;
const DURATION_PATTERN =
  /^\+?P(?:(\d{1,3})W)?(?:(\d{1,4})D)?(?:T(?:(\d{1,5})H)?(?:(\d{1,6})M)?(?:(\d{1,8})S)?)?$/i;

/** A wall-clock value in `timezone`. A null `time` marks an all-day value. */
export interface IcsDateTime {
  date: CalendarDate;
  time: WallClockTime | null;
  timezone: string;
}

export function createInvalidValueError({ value, location }: IcsProperty): FatalImportError {
  return new FatalImportError(location, {
    en: `${quoteValue(value)} can’t be read. Correct this entry in the calendar and export it again.`,
    es: `No se puede leer ${quoteValue(value)}. Corrige esta entrada en el calendario y vuelve a exportarlo.`,
  });
}

export function parseDateTime(property: IcsProperty, resolveTimezone: TimezoneResolver): IcsDateTime {
  const [, year, month, day, hour, minute, utcSuffix] = DATE_TIME_PATTERN.exec(property.value) ?? [];
  const date = calendarDateSchema.safeParse(`${year}-${month}-${day}`).data;
  if (!date) throw createInvalidValueError(property);
  return {
    date,
    time: hour ? `${hour}:${minute}` : null,
    timezone: utcSuffix ? 'UTC' : resolveTimezone(property),
  };
}

/** Parses EXDATE or RDATE. Of a period (`start/end`), only the start is used. */
export function parseDateTimeList(property: IcsProperty, resolveTimezone: TimezoneResolver): IcsDateTime[] {
  const values = property.value.split(',').map((value) => value.replace(/\/.*|\s/g, ''));
  return values
    .filter((value) => value !== '')
    .map((value) => parseDateTime({ ...property, value }, resolveTimezone));
}

export function parseDurationMinutes(property: IcsProperty): number {
  const match = DURATION_PATTERN.exec(property.value);
  if (!match) throw createInvalidValueError(property);
  const [weeks = 0, days = 0, hours = 0, minutes = 0, seconds = 0] = match
    .slice(1)
    .map((digits) => Number(digits ?? 0));
  return ((weeks * 7 + days) * 24 + hours) * 60 + minutes + Math.floor(seconds / 60);
}

export function getInstant({ date, time, timezone }: IcsDateTime): Date {
  return convertToInstant(date, time ?? '00:00', timezone);
}
