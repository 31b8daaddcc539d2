import type { Period } from '../models/bellSchedule';
import { convertMinutesToTime, convertTimeToMinutes, type WallClockTime } from '../time/wallClockTime';
import { findMostFrequent } from './findMostFrequent';

const FIRST_START: WallClockTime = '08:00';
const LAST_END: WallClockTime = '23:59';
const DEFAULT_PERIOD_MINUTES = 50;
const DEFAULT_PASSING_MINUTES = 5;
const NUMBER_PATTERN = /\d+/;

function countMinutesBetween(start: WallClockTime, end: WallClockTime): number {
  return convertTimeToMinutes(end) - convertTimeToMinutes(start);
}

function suggestStartMinute(periods: readonly Period[]): number {
  if (periods.length === 0) return convertTimeToMinutes(FIRST_START);
  const gaps = periods.map(({ start }, index) =>
    countMinutesBetween(periods[index - 1]?.end ?? start, start),
  );
  const passingMinutes = findMostFrequent(gaps.filter((gap) => gap > 0))?.value ?? DEFAULT_PASSING_MINUTES;
  return Math.max(...periods.map(({ end }) => convertTimeToMinutes(end))) + passingMinutes;
}

function suggestLabel(numberedPeriods: readonly Period[]): string | undefined {
  const highestNumber = Math.max(
    ...numberedPeriods.map(({ label }) => Number(NUMBER_PATTERN.exec(label)?.[0])),
  );
  return numberedPeriods.at(-1)?.label.replace(NUMBER_PATTERN, String(highestNumber + 1));
}

/**
 * Returns the period that probably follows `periods`, which are sorted by start: the next number, after the usual
 * passing time, as long as the last numbered period. It has `firstLabel` if no label contains a number.
 */
export function suggestPeriod(periods: readonly Period[], firstLabel: string): Period {
  const numberedPeriods = periods.filter(({ label }) => NUMBER_PATTERN.test(label));
  const lastPeriod = numberedPeriods.at(-1) ?? periods.at(-1);
  const periodMinutes = lastPeriod
    ? countMinutesBetween(lastPeriod.start, lastPeriod.end)
    : DEFAULT_PERIOD_MINUTES;
  const startMinute = Math.min(suggestStartMinute(periods), convertTimeToMinutes(LAST_END) - periodMinutes);
  return {
    label: suggestLabel(numberedPeriods) ?? firstLabel,
    start: convertMinutesToTime(startMinute),
    end: convertMinutesToTime(startMinute + periodMinutes),
    periodGroup: null,
  };
}
