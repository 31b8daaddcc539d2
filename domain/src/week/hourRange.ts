import { convertTimeToMinutes, type TimeRange } from '../time/wallClockTime';

/** Hours of the day, from 0 to 24. `endHour` is exclusive. */
export interface HourRange {
  startHour: number;
  endHour: number;
}

const MIN_HOUR_RANGE: HourRange = { startHour: 9, endHour: 15 };

/** Returns the smallest range of full hours that contains both `timeRanges` and MIN_HOUR_RANGE. */
export function getHourRange(timeRanges: readonly TimeRange[]): HourRange {
  const startHours = timeRanges.map(({ start }) => Math.floor(convertTimeToMinutes(start) / 60));
  const endHours = timeRanges.map(({ end }) => Math.ceil(convertTimeToMinutes(end) / 60));
  return {
    startHour: Math.min(MIN_HOUR_RANGE.startHour, ...startHours),
    endHour: Math.max(MIN_HOUR_RANGE.endHour, ...endHours),
  };
}
