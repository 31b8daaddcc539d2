import { convertMinutesToTime, type TimeRange } from '@bellpack/domain/time/wallClockTime';
import { minutesInHour } from 'date-fns/constants';

import type { TimeReading } from '../values/times';

/** Without AM or PM, a start before 5:00 is never read as AM, and one from 7:00 is AM by default. */
const EARLIEST_AM_START_MINUTE = 5 * minutesInHour;
const DEFAULT_AM_START_MINUTE = 7 * minutesInHour;
const MAX_INFERRED_PERIOD_MINUTES = 9 * minutesInHour;
const MAX_PASSING_MINUTES = minutesInHour;

export interface PeriodReading {
  start: TimeReading;
  end: TimeReading;
}

interface MinuteRange {
  start: number;
  end: number;
}

type PeriodTimeResult = TimeRange | 'ambiguous' | 'endNotAfterStart';

/** Returns the possible ranges, earliest first. */
function listCandidates(reading: PeriodReading): MinuteRange[] {
  const ranges = reading.start.candidates.flatMap((start) =>
    reading.end.candidates.map((end) => ({ start, end })),
  );
  const orderedRanges = ranges.filter(({ start, end }) => start < end);
  const shortRanges = orderedRanges.filter(({ start, end }) => end - start <= MAX_INFERRED_PERIOD_MINUTES);
  const isEndExact = reading.end.candidates.length === 1;
  return shortRanges.length === 0 && isEndExact ? orderedRanges : shortRanges;
}

function areConsecutive(first: MinuteRange | undefined, second: MinuteRange | undefined): boolean {
  if (!first || !second) return false;
  return first.start <= second.start && second.start <= first.end + MAX_PASSING_MINUTES;
}

/** Returns undefined if AM or PM depends on the other periods. */
function findUnambiguousRange(candidates: readonly MinuteRange[]): MinuteRange | undefined {
  const [earliest] = candidates;
  return earliest && (candidates.length === 1 || earliest.start >= DEFAULT_AM_START_MINUTE)
    ? earliest
    : undefined;
}

/** Selects AM or PM for the periods of one schedule, given in file order, from the periods around them. */
export function resolvePeriodTimes(readings: readonly PeriodReading[]): PeriodTimeResult[] {
  const unambiguousRanges = readings.map((reading) => findUnambiguousRange(listCandidates(reading)));
  const hasUnambiguousRange = unambiguousRanges.some((range) => range !== undefined);
  const isTwentyFourHour = readings.some(({ end }) => end.isTwentyFourHour);
  let previousRange: MinuteRange | undefined;

  function selectRange(
    reading: PeriodReading,
    index: number,
    amRange: MinuteRange,
    pmRange: MinuteRange,
  ): MinuteRange | undefined {
    if (amRange.start < EARLIEST_AM_START_MINUTE) return hasUnambiguousRange ? pmRange : undefined;
    if (isTwentyFourHour) return amRange;
    if (areConsecutive(previousRange, pmRange)) return pmRange;
    if (amRange.start >= DEFAULT_AM_START_MINUTE || reading.start.hasLeadingZero) return amRange;
    return areConsecutive(amRange, unambiguousRanges[index + 1]) ? amRange : undefined;
  }

  return readings.map((reading, index) => {
    const [earliest, latest] = listCandidates(reading);
    if (!earliest) return 'endNotAfterStart';
    const range = latest ? selectRange(reading, index, earliest, latest) : earliest;
    previousRange = range;
    return range
      ? { start: convertMinutesToTime(range.start), end: convertMinutesToTime(range.end) }
      : 'ambiguous';
  });
}
