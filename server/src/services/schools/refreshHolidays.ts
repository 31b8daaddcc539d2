import { and, eq, gte } from 'drizzle-orm';

import { runInTransaction, type ServiceContext } from '../../context';
import { isAnyOf, requireRow } from '../../db/queries';
import { calendarDays, schools } from '../../db/schema/schools';
import { enqueueSyncPush } from '../../jobs/enqueueSyncPush';
import { listHolidays } from './holidayFeed';
import { incrementSchoolRevision } from './revisions';

/** Makes a school's feed days from last year to next year match the feed. Admin days are kept. Call it in a transaction. */
export async function refreshSchoolHolidays(context: ServiceContext, schoolId: string): Promise<void> {
  const { db, clock } = context;
  const school = requireRow(
    await db.select().from(schools).where(eq(schools.id, schoolId)).for('no key update'),
  );
  const firstYear = clock.getNow().getUTCFullYear() - 1;
  const holidays = await listHolidays(school, [firstYear, firstYear + 1, firstYear + 2]);

  const isSchoolDay = eq(calendarDays.schoolId, schoolId);
  const feedDays = await db
    .select()
    .from(calendarDays)
    .where(
      and(isSchoolDay, eq(calendarDays.source, 'holiday_feed'), gte(calendarDays.date, `${firstYear}-01-01`)),
    );
  const staleDates = feedDays
    .filter((day) => !holidays.some(({ date, name }) => date === day.date && name === day.note))
    .map((day) => day.date);
  await db.delete(calendarDays).where(and(isSchoolDay, isAnyOf(calendarDays.date, staleDates)));

  const rows = holidays.map(({ date, name }) => ({
    schoolId,
    date,
    note: name,
    noSchool: true,
    source: 'holiday_feed' as const,
  }));
  const insertedRows =
    rows.length > 0 ? await db.insert(calendarDays).values(rows).onConflictDoNothing().returning() : [];

  if (staleDates.length > 0 || insertedRows.length > 0) {
    await incrementSchoolRevision(context, schoolId);
    await enqueueSyncPush(context, schoolId);
  }
}

export async function refreshHolidays(context: ServiceContext): Promise<void> {
  for (const school of await context.db.select({ id: schools.id }).from(schools)) {
    await runInTransaction(context, (transaction) => refreshSchoolHolidays(transaction, school.id));
  }
}
