import type { Period } from '../models/bellSchedule';
import {
  convertMinutesToTime,
  convertTimeToMinutes,
  isEndAfterStart,
  type WallClockTime,
} from '../time/wallClockTime';

/**
 * Returns `periods` shortened in proportion, so that the day starts `delayMinutes` later and ends on time.
 * Returns null if the rest of the day is too short to hold every period.
 */
export function delayPeriods(periods: readonly Period[], delayMinutes: number): Period[] | null {
  const firstMinute = Math.min(...periods.map(({ start }) => convertTimeToMinutes(start)));
  const lastMinute = Math.max(...periods.map(({ end }) => convertTimeToMinutes(end)));
  const dayMinutes = lastMinute - firstMinute;
  if (delayMinutes >= dayMinutes) return null;

  const scale = (dayMinutes - delayMinutes) / dayMinutes;
  const delayTime = (time: WallClockTime): WallClockTime =>
    convertMinutesToTime(lastMinute - Math.round((lastMinute - convertTimeToMinutes(time)) * scale));
  const delayedPeriods = periods.map((period) => ({
    ...period,
    start: delayTime(period.start),
    end: delayTime(period.end),
  }));
  return delayedPeriods.every(isEndAfterStart) ? delayedPeriods : null;
}
