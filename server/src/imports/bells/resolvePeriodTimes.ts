import { convertMinutesToTime, type TimeRange } from '@bellpack/domain/time/wallClockTime';
import { minutesInHour } from 'date-fns/constants';

import type { TimeReading } from '../values/times';

/** Without AM or PM, a start before 5:00 is never read as AM, and one from 7:00 is AM by default. */
const EARLIEST_MORNING_START = 5 * minutesInHour;
const DEFAULT_MORNING_START = 7 * minutesInHour;
const MAX_INFERRED_DURATION = 9 * minutesInHour;
const MAX_PASSING_TIME = minutesInHour;

export interface PeriodReading {
  start: TimeReading;
  end: TimeReading;
}

interface MinuteRange {
  start: number;
  end: number;
}

export type PeriodTimeResult = TimeRange | 'ambiguous' | 'endNotAfterStart';

/** Returns the possible ranges, earliest first. */
function listCandidates(reading: PeriodReading): MinuteRange[] {
  const ranges = reading.start.candidates.flatMap((start) =>
    reading.end.candidates.map((end) => ({ start, end })),
  );
  const orderedRanges = ranges.filter(({ start, end }) => start < end);
  const shortRanges = orderedRanges.filter(({ start, end }) => end - start <= MAX_INFERRED_DURATION);
  const isEndExact = reading.end.candidates.length === 1;
  return shortRanges.length === 0 && isEndExact ? orderedRanges : shortRanges;
}

function areConsecutive(first: MinuteRange | undefined, second: MinuteRange | undefined): boolean {
  if (!first || !second) return false;
  return first.start <= second.start && second.start <= first.end + MAX_PASSING_TIME;
}

/** Returns the range of a period that needs no other period to be read. */
function getSelfEvidentRange(candidates: readonly MinuteRange[]): MinuteRange | undefined {
  const [earliest] = candidates;
  return earliest && (candidates.length === 1 || earliest.start >= DEFAULT_MORNING_START)
    ? earliest
    : undefined;
}

/** Selects AM or PM for the periods of one schedule, given in file order, from the periods around them. */
export function resolvePeriodTimes(readings: readonly PeriodReading[]): PeriodTimeResult[] {
  const selfEvidentRanges = readings.map((reading) => getSelfEvidentRange(listCandidates(reading)));
  const hasSelfEvidentRange = selfEvidentRanges.some((range) => range !== undefined);
  const isTwentyFourHour = readings.some(({ end }) => end.isTwentyFourHour);
  let previousRange: MinuteRange | undefined;

  function selectRange(
    reading: PeriodReading,
    index: number,
    am: MinuteRange,
    pm: MinuteRange,
  ): MinuteRange | undefined {
    if (am.start < EARLIEST_MORNING_START) return hasSelfEvidentRange ? pm : undefined;
    if (isTwentyFourHour) return am;
    if (areConsecutive(previousRange, pm)) return pm;
    if (am.start >= DEFAULT_MORNING_START || reading.start.hasLeadingZero) return am;
    return areConsecutive(am, selfEvidentRanges[index + 1]) ? am : undefined;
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
