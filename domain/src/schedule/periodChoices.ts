import type { TimeRange } from '../time/wallClockTime';
import { listSchoolPeriodLabels } from './courseProblems';
import { listPeriodGroups, matchPeriods, type PeriodReference } from './matchPeriods';
import type { SchoolCalendarSource } from './resolveSchoolDay';

export interface PeriodChoice extends PeriodReference {
  /** The times on the default bell schedule, or else on the first one that has the period. */
  timeRanges: TimeRange[];
}

/** Returns each period label of the school once, or once for each group if it has several. */
export function listPeriodChoices({ school, bellSchedules }: SchoolCalendarSource): PeriodChoice[] {
  const orderedSchedules = [
    ...bellSchedules.filter(({ id }) => id === school.defaultBellScheduleId),
    ...bellSchedules.filter(({ id }) => id !== school.defaultBellScheduleId),
  ];
  const allPeriods = orderedSchedules.flatMap(({ periods }) => periods);

  function buildChoice(reference: PeriodReference): PeriodChoice {
    const timeRanges = orderedSchedules
      .map(({ periods }) => matchPeriods(periods, reference).timeRanges)
      .find((matchedRanges) => matchedRanges.length > 0);
    return { ...reference, timeRanges: timeRanges ?? [] };
  }

  return listSchoolPeriodLabels(orderedSchedules).flatMap((periodLabel) => {
    const groups = listPeriodGroups(allPeriods, periodLabel);
    return (groups.length > 1 ? groups : [null]).map((periodGroup) =>
      buildChoice({ periodLabel, periodGroup }),
    );
  });
}

/** A course's group is ignored for a label that does not have several groups. */
export function findPeriodChoice(
  choices: readonly PeriodChoice[],
  reference: PeriodReference,
): PeriodChoice | undefined {
  return choices.find(
    ({ periodLabel, periodGroup }) =>
      periodLabel === reference.periodLabel &&
      (periodGroup === null || periodGroup === reference.periodGroup),
  );
}
