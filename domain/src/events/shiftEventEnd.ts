import { convertToInstant, convertToLocalDateTime, type LocalDateTime } from '../time/timezone';
import type { EventInput } from './eventInput';

type EventTiming = Pick<EventInput, 'startsOn' | 'start' | 'endsOn' | 'end'>;

/** UTC has no DST, so arithmetic in it preserves wall-clock durations. */
const FIXED_OFFSET_TIMEZONE = 'UTC';

function convertToMilliseconds(date: string, time: string): number {
  return convertToInstant(date, time, FIXED_OFFSET_TIMEZONE).getTime();
}

/** Returns the end that keeps the wall-clock duration of `timing` when its start moves to `newStart`. */
export function shiftEventEnd(timing: EventTiming, newStart: LocalDateTime): LocalDateTime {
  const durationMilliseconds =
    convertToMilliseconds(timing.endsOn, timing.end) - convertToMilliseconds(timing.startsOn, timing.start);
  // The end was entered first, and the start is now being corrected.
  if (durationMilliseconds < 0) return { date: timing.endsOn, time: timing.end };
  const endMilliseconds = convertToMilliseconds(newStart.date, newStart.time) + durationMilliseconds;
  return convertToLocalDateTime(new Date(endMilliseconds), FIXED_OFFSET_TIMEZONE);
}
