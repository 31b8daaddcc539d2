import { z } from 'zod';

/** A 24-hour time of day without a date or timezone, formatted `HH:mm`. String order equals chronological order. */
export type WallClockTime = string;

/** `start` is inclusive and `end` is exclusive. */
export interface TimeRange {
  start: WallClockTime;
  end: WallClockTime;
}

export const wallClockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const timeRangeSchema = z.object({ start: wallClockTimeSchema, end: wallClockTimeSchema });

export function convertTimeToMinutes(time: WallClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function convertMinutesToTime(minuteOfDay: number): WallClockTime {
  const hours = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${hours}:${minutes}`;
}

export function isEndAfterStart({ start, end }: TimeRange): boolean {
  return end > start;
}

export function doTimeRangesOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function compareTimeRanges(first: TimeRange, second: TimeRange): number {
  if (first.start !== second.start) return first.start < second.start ? -1 : 1;
  if (first.end !== second.end) return first.end < second.end ? -1 : 1;
  return 0;
}
