import type { BellSchedule, Period } from '../models/bellSchedule';
import type { PeriodTiming } from '../models/scheduleEntry';
import type { TimeRange } from '../time/wallClockTime';

export type PeriodReference = Pick<PeriodTiming, 'periodLabel' | 'periodGroup'>;

export interface PeriodMatch {
  /** Empty if the day has no such period. */
  timeRanges: TimeRange[];
  /** False if the label has several groups and the reference names none. `timeRanges` then spans them all. */
  isTimeConfirmed: boolean;
  /** The group of the matched periods, if they have one. */
  matchedGroup: string | null;
}

/** Returns the distinct groups of the periods that have `periodLabel`. */
export function listPeriodGroups(periods: readonly Period[], periodLabel: string): string[] {
  const groups = periods.flatMap(({ label, periodGroup }) =>
    label === periodLabel && periodGroup ? [periodGroup] : [],
  );
  return [...new Set(groups)];
}

function spanTimeRanges(first: TimeRange, second: TimeRange): TimeRange {
  return {
    start: first.start < second.start ? first.start : second.start,
    end: first.end > second.end ? first.end : second.end,
  };
}

export function matchPeriods(
  periods: readonly Period[],
  { periodLabel, periodGroup }: PeriodReference,
): PeriodMatch {
  const labeledPeriods = periods.filter((period) => period.label === periodLabel);
  const groups = listPeriodGroups(labeledPeriods, periodLabel);
  if (periodGroup === null && groups.length > 1) {
    const timeRanges: TimeRange[] = labeledPeriods;
    return { timeRanges: [timeRanges.reduce(spanTimeRanges)], isTimeConfirmed: false, matchedGroup: null };
  }

  // A label with a single group is unambiguous, so a reference without a group takes it.
  const matchedGroup = groups.find((group) => periodGroup === null || group === periodGroup) ?? null;
  const timeRanges = labeledPeriods
    .filter((period) => period.periodGroup === null || period.periodGroup === matchedGroup)
    .map(({ start, end }) => ({ start, end }));
  return { timeRanges, isTimeConfirmed: true, matchedGroup };
}

/** Returns a timing that keeps the period's current, confirmed times on each of `bellSchedules`. */
export function capturePeriodTiming(
  bellSchedules: readonly BellSchedule[],
  reference: PeriodReference,
): PeriodTiming {
  const savedTimes = bellSchedules.flatMap((bellSchedule) => {
    const { timeRanges, isTimeConfirmed } = matchPeriods(bellSchedule.periods, reference);
    return isTimeConfirmed ? [{ bellScheduleId: bellSchedule.id, timeRanges }] : [];
  });
  return {
    kind: 'period',
    periodLabel: reference.periodLabel,
    periodGroup: reference.periodGroup,
    savedTimes: savedTimes.some(({ timeRanges }) => timeRanges.length > 0) ? savedTimes : [],
  };
}
