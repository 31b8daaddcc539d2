import { randomUUID } from 'node:crypto';

import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import type { BellSchedule, Period } from '@bellpack/domain/models/bellSchedule';
import { compareTimeRanges } from '@bellpack/domain/time/wallClockTime';
import { and, eq, isNull, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { courseMeetings, courses } from '../../db/schema/courses';
import { bellSchedules, calendarDays, schools } from '../../db/schema/schools';
import { readBells } from '../../imports/bells/readBells';
import { hasSameMembers } from '../../imports/collections';
import type { ImportContext } from '../../imports/importContext';
import {
  createBellScheduleMatcher,
  createLabelMatcher,
  createLabelNormalizer,
} from '../../imports/values/labels';
import { buildTextKey } from '../../imports/values/matchKeys';
import { combinePlans, type ImportPlan, summarizeChanges, type WriteStep } from './importPlan';
import { listBellLabels, loadSchoolSetup } from './schoolSetup';
import { planUpdates, syncPushStep } from './writeSteps';

const DEFAULT_SCHEDULE_NAME_PATTERN = /\b(regular|normal|standard|default|daily)\b/i;

function buildPeriodKey({ label, periodGroup, start, end }: Period): string {
  return [label, periodGroup, start, end].join('\n');
}

function hasSamePeriods(schedule: BellSchedule, periods: readonly Period[]): boolean {
  return hasSameMembers(schedule.periods.map(buildPeriodKey), periods.map(buildPeriodKey));
}

/** Courses and entries refer to periods and groups by label, so a label that the school has keeps its spelling. */
function createPeriodNormalizer(
  existingSchedules: readonly BellSchedule[],
): (periods: readonly Period[]) => Period[] {
  const labels = listBellLabels(existingSchedules);
  const normalizeLabel = createLabelNormalizer('period', labels.period);
  const normalizeGroup = createLabelNormalizer('group', labels.group);
  return (periods) => {
    const normalizedPeriods = periods.map((period) => ({
      ...period,
      label: normalizeLabel(period.label),
      periodGroup: period.periodGroup && normalizeGroup(period.periodGroup),
    }));
    return [...new Map(normalizedPeriods.map((period) => [buildPeriodKey(period), period])).values()].sort(
      compareTimeRanges,
    );
  };
}

function planScheduleWrite({ id, name, periods }: BellSchedule): WriteStep {
  return {
    rowCount: 1,
    writeRows: ({ db, schoolId }) =>
      db
        .insert(bellSchedules)
        .values({ id, schoolId, name, periods })
        .onConflictDoUpdate({
          target: bellSchedules.id,
          set: { periods, version: sql`${bellSchedules.version} + 1` },
        }),
  };
}

/** Links the courses of a roster imported before its bells: period `2` becomes "Period 2". */
async function planCourseLinks(
  { db, schoolId }: SchoolContext,
  schedules: readonly BellSchedule[],
): Promise<ImportPlan> {
  const labels = listBellLabels(schedules);
  const matchPeriod = createLabelMatcher('period', labels.period);
  const matchGroup = createLabelMatcher('group', labels.group);
  const rows = await db
    .select({ course: courses, meeting: courseMeetings })
    .from(courseMeetings)
    .innerJoin(courses, eq(courses.id, courseMeetings.courseId))
    .where(eq(courses.schoolId, schoolId));

  const links = rows.flatMap(({ course, meeting }) => {
    const periodLabel = matchPeriod(meeting.periodLabel) ?? meeting.periodLabel;
    const periodGroup = course.periodGroup && (matchGroup(course.periodGroup) ?? course.periodGroup);
    const isChanged = periodLabel !== meeting.periodLabel || periodGroup !== course.periodGroup;
    return isChanged
      ? [{ course: { ...course, periodGroup }, meeting: { id: meeting.id, periodLabel } }]
      : [];
  });
  const updated = [...new Map(links.map(({ course }) => [course.id, course])).values()];
  return {
    changes: summarizeChanges('courses', { updated }, ({ title }) => ({ label: title })),
    steps: [
      ...planUpdates(
        courses,
        ['id'],
        updated.map(({ id, periodGroup }) => ({ id, periodGroup })),
      ),
      ...planUpdates(
        courseMeetings,
        ['id'],
        links.map(({ meeting }) => meeting),
      ),
    ],
  };
}

/** Links the days of a calendar imported before its bells to the new schedules named like their day types. */
async function planDayLinks(
  { db, schoolId }: SchoolContext,
  newSchedules: readonly BellSchedule[],
): Promise<ImportPlan> {
  const matchSchedule = createBellScheduleMatcher(newSchedules);
  const days = await db
    .select()
    .from(calendarDays)
    .where(and(eq(calendarDays.schoolId, schoolId), isNull(calendarDays.bellScheduleId)))
    .orderBy(calendarDays.date);

  const links = days.flatMap(({ date, dayType, noSchool }) => {
    const schedule = dayType && !noSchool ? matchSchedule(dayType) : undefined;
    return schedule ? [{ date, schedule }] : [];
  });
  const rows = links.map(({ date, schedule }) => ({ schoolId, date, bellScheduleId: schedule.id }));
  return {
    changes: summarizeChanges('calendarDays', { updated: links }, ({ date, schedule }) => ({
      label: schedule.name,
      startsOn: date,
    })),
    steps: planUpdates(calendarDays, ['schoolId', 'date'], rows),
  };
}

/** Replaces the periods of the schedules that the files name. Other schedules stay. */
export async function planBellImport(
  context: SchoolContext,
  files: readonly ImportFile[],
  importContext: ImportContext,
): Promise<ImportPlan> {
  const { school, bellSchedules: existingSchedules } = await loadSchoolSetup(context);
  const existingByName = new Map(
    existingSchedules.map((schedule) => [buildTextKey(schedule.name), schedule]),
  );
  const normalizePeriods = createPeriodNormalizer(existingSchedules);

  const created: BellSchedule[] = [];
  const updated: BellSchedule[] = [];
  for (const schedule of await readBells(files, importContext)) {
    const existing = existingByName.get(buildTextKey(schedule.name));
    const periods = normalizePeriods(schedule.periods);
    if (!existing) created.push({ id: randomUUID(), name: schedule.name, periods });
    else if (!hasSamePeriods(existing, periods)) updated.push({ ...existing, periods });
  }

  const steps = [...created, ...updated].map(planScheduleWrite);
  const defaultSchedule = created.find(({ name }) => DEFAULT_SCHEDULE_NAME_PATTERN.test(name)) ?? created[0];
  if (defaultSchedule && !school.defaultBellScheduleId) {
    steps.push(
      ...planUpdates(schools, ['id'], [{ id: school.id, defaultBellScheduleId: defaultSchedule.id }]),
    );
  }
  const changes = summarizeChanges('bellSchedules', { created, updated }, ({ name, periods }) => ({
    label: name,
    periods,
  }));
  return combinePlans(
    { changes, steps: [...steps, syncPushStep] },
    await planCourseLinks(context, [...existingSchedules, ...created, ...updated]),
    await planDayLinks(context, created),
  );
}
