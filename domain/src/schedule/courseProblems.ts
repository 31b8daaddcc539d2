import { z } from 'zod';

import type { BellSchedule } from '../models/bellSchedule';
import type { CourseMeeting } from '../models/course';
import { listPeriodGroups, matchPeriods, type PeriodReference } from './matchPeriods';

export const courseProblemKindSchema = z.enum([
  'noMeeting',
  'unknownPeriod',
  'unknownDayType',
  'missingPeriodGroup',
]);
export type CourseProblemKind = z.infer<typeof courseProblemKindSchema>;

/** A reason why a course is missing from schedules, or has an unconfirmed time. */
export const courseProblemSchema = z.object({
  kind: courseProblemKindSchema,
  /** The day type for `unknownDayType`, empty for `noMeeting`, and otherwise the period label. */
  label: z.string(),
});
export type CourseProblem = z.infer<typeof courseProblemSchema>;

export type MeetingSlot = Omit<CourseMeeting, 'id'>;

type BellSchedules = readonly Pick<BellSchedule, 'periods'>[];

export interface MeetingOptions {
  dayTypes: readonly string[];
  bellSchedules: BellSchedules;
}

export function isSameProblem(first: CourseProblem, second: CourseProblem): boolean {
  return first.kind === second.kind && first.label === second.label;
}

/** Returns the distinct period labels of `bellSchedules`, in order of first occurrence. */
export function listSchoolPeriodLabels(bellSchedules: BellSchedules): string[] {
  return [...new Set(bellSchedules.flatMap(({ periods }) => periods.map(({ label }) => label)))];
}

/** Returns the distinct groups that any of `periodLabels` has on any of `bellSchedules`. */
export function listSchoolPeriodGroups(
  bellSchedules: BellSchedules,
  periodLabels: readonly string[],
): string[] {
  const groups = bellSchedules.flatMap(({ periods }) =>
    periodLabels.flatMap((label) => listPeriodGroups(periods, label)),
  );
  return [...new Set(groups)].sort();
}

/** Returns true if the label has several groups and `reference` names none, or if its group never has that period. */
export function isPeriodGroupMissing(bellSchedules: BellSchedules, reference: PeriodReference): boolean {
  if (listSchoolPeriodGroups(bellSchedules, [reference.periodLabel]).length === 0) return false;
  const matches = bellSchedules.map(({ periods }) => matchPeriods(periods, reference));
  return (
    matches.some((match) => !match.isTimeConfirmed) || matches.every((match) => match.timeRanges.length === 0)
  );
}

export function findMeetingProblem(
  { dayTypes, bellSchedules }: MeetingOptions,
  { dayType, periodLabel }: MeetingSlot,
  periodGroup: string | null,
): CourseProblem | null {
  if (!listSchoolPeriodLabels(bellSchedules).includes(periodLabel)) {
    return { kind: 'unknownPeriod', label: periodLabel };
  }
  if (dayType !== null && !dayTypes.includes(dayType)) return { kind: 'unknownDayType', label: dayType };
  if (isPeriodGroupMissing(bellSchedules, { periodLabel, periodGroup })) {
    return { kind: 'missingPeriodGroup', label: periodLabel };
  }
  return null;
}

/** Returns the problem of the first meeting that has one, or null if the course is fully scheduled. */
export function findCourseProblem(
  options: MeetingOptions,
  { meetings, periodGroup }: { meetings: readonly MeetingSlot[]; periodGroup: string | null },
): CourseProblem | null {
  if (meetings.length === 0) return { kind: 'noMeeting', label: '' };
  const problems = meetings.flatMap((meeting) => findMeetingProblem(options, meeting, periodGroup) ?? []);
  return problems[0] ?? null;
}
