import { hasPeriodName } from '@bellpack/domain/calendar/periodRenames';
import type { ScheduleEntry } from '@bellpack/domain/models/scheduleEntry';
import { and, eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { bellSchedules, formerNames } from '../../db/schema/schools';
import { getSchool } from './loadSchoolCalendar';

type FormerName = typeof formerNames.$inferSelect;
type NameKind = FormerName['kind'];

export async function recordFormerName(
  { db, schoolId }: SchoolContext,
  kind: NameKind,
  formerName: string,
  currentName: string,
): Promise<void> {
  await db
    .update(formerNames)
    .set({ currentName })
    .where(
      and(
        eq(formerNames.schoolId, schoolId),
        eq(formerNames.kind, kind),
        eq(formerNames.currentName, formerName),
      ),
    );
  await db
    .insert(formerNames)
    .values({ schoolId, kind, formerName, currentName })
    .onConflictDoUpdate({
      target: [formerNames.schoolId, formerNames.kind, formerNames.formerName],
      set: { currentName },
    });
}

/** Omits the names that the school has reused since. */
async function listFormerNames(context: SchoolContext): Promise<FormerName[]> {
  const { db, schoolId } = context;
  const rows = await db.select().from(formerNames).where(eq(formerNames.schoolId, schoolId));
  if (rows.length === 0) return [];

  const { dayTypes } = await getSchool(context);
  const schedules = await db.select().from(bellSchedules).where(eq(bellSchedules.schoolId, schoolId));
  const periods = schedules.flatMap((schedule) => schedule.periods);
  return rows.filter(({ kind, formerName }) =>
    kind === 'dayType'
      ? !dayTypes.includes(formerName)
      : !hasPeriodName(periods, kind === 'periodLabel' ? 'label' : kind, formerName),
  );
}

function replaceInEntry(entry: ScheduleEntry, names: FormerName[]): ScheduleEntry {
  function getCurrentName(kind: NameKind, name: string): string {
    return names.find((row) => row.kind === kind && row.formerName === name)?.currentName ?? name;
  }

  const fields = { ...entry.fields };
  const { days, timing } = fields;
  if (days?.kind === 'dayTypes') {
    fields.days = { ...days, dayTypes: days.dayTypes.map((dayType) => getCurrentName('dayType', dayType)) };
  }
  if (timing?.kind === 'period') {
    fields.timing = {
      ...timing,
      periodLabel: getCurrentName('periodLabel', timing.periodLabel),
      periodGroup: timing.periodGroup && getCurrentName('periodGroup', timing.periodGroup),
    };
  }
  return { ...entry, fields };
}

/** Returns `entries` with the current names of their periods, period groups and day types. */
export async function replaceFormerNames(
  context: SchoolContext,
  entries: ScheduleEntry[],
): Promise<ScheduleEntry[]> {
  const names = await listFormerNames(context);
  return entries.map((entry) => replaceInEntry(entry, names));
}
