// The only module that converts between wall-clock values and instants. It uses moment-timezone's
// zone data for 2000 to 2100 because Hermes's Intl timezone support is unreliable.
import moment from 'moment-timezone/moment-timezone.js';
import { z } from 'zod';

import { buildRefinementOptions } from '../localization/validationMessages';
import type { CalendarDate } from './calendarDate';
import { convertTimeToMinutes, type WallClockTime } from './wallClockTime';
import zoneData from './zoneData.json' with { type: 'json' };

moment.tz.load(zoneData);

export const MILLISECONDS_PER_MINUTE = 60_000;

export interface LocalDateTime {
  date: CalendarDate;
  time: WallClockTime;
}

/** An ISO 8601 UTC timestamp. */
export const instantSchema = z.iso.datetime().regex(/^(19|20|21)/);

/** A UTC offset can move the first or last supported date into a year that `instantSchema` rejects. */
export function isSupportedInstant(instant: Date): boolean {
  return instantSchema.safeParse(instant.toISOString()).success;
}

export const timezoneSchema = z
  .string()
  .max(64)
  .refine(isKnownTimezone, buildRefinementOptions('unknownTimezone'));

export function isKnownTimezone(timezone: string): boolean {
  return listTimezones().includes(timezone);
}

export function listTimezones(): string[] {
  return moment.tz.names();
}

export function listCountryTimezones(countryCode: string): string[] {
  return moment.tz.zonesForCountry(countryCode) ?? [];
}

function getZone(timezone: string): moment.MomentZone {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new RangeError(`timezone must be an IANA name, received "${timezone}"`);
  return zone;
}

/** A `time` skipped by DST moves forward; a repeated `time` resolves to its first occurrence. */
export function convertToInstant(date: CalendarDate, time: WallClockTime, timezone: string): Date {
  const localMilliseconds = Date.parse(date) + convertTimeToMinutes(time) * MILLISECONDS_PER_MINUTE;
  const minutesWestOfUtc = getZone(timezone).parse(localMilliseconds);
  return new Date(localMilliseconds + minutesWestOfUtc * MILLISECONDS_PER_MINUTE);
}

/** Returns minutes east of UTC. */
export function getUtcOffsetMinutes(instant: Date, timezone: string): number {
  return 0 - getZone(timezone).utcOffset(instant.getTime());
}

export function convertToLocalDateTime(instant: Date, timezone: string): LocalDateTime {
  const offsetMilliseconds = getUtcOffsetMinutes(instant, timezone) * MILLISECONDS_PER_MINUTE;
  const isoText = new Date(instant.getTime() + offsetMilliseconds).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

export function getLocalDate(instant: Date, timezone: string): CalendarDate {
  return convertToLocalDateTime(instant, timezone).date;
}
