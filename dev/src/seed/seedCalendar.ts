import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import {
  addCalendarDays,
  getWeekday,
  getWeekStart,
  listDatesInRange,
} from '@bellpack/domain/time/calendarDate';
import { bellSchedules, calendarDays, schools, terms } from '@bellpack/server/db/schema/schools';
import { loadSchoolCalendar } from '@bellpack/server/services/calendar/loadSchoolCalendar';
import { refreshSchoolHolidays } from '@bellpack/server/services/schools/refreshHolidays';
import { eq } from 'drizzle-orm';

import type { SeedContext } from './seedContext';

export async function seedBellSchedules({ db, schoolId, definition, getId }: SeedContext): Promise<void> {
  await db.insert(bellSchedules).values(
    Object.entries(definition.bellSchedules).map(([name, periods]) => ({
      id: getId(name),
      schoolId,
      name,
      periods,
    })),
  );
  await db
    .update(schools)
    .set({ defaultBellScheduleId: getId('Regular') })
    .where(eq(schools.id, schoolId));
}

/** Seeds a year in which the first semester ends five weeks after the current one, and next Friday is a day off. */
export async function seedCalendar(context: SeedContext): Promise<void> {
  const { db, schoolId, definition, today, getId } = context;
  const monday = getWeekStart(today, 1);
  const getDate = (weekOffset: number, weekday: number): string =>
    addCalendarDays(monday, weekOffset * 7 + weekday - 1);
  const schoolYear = { startsOn: getDate(-14, 1), endsOn: getDate(23, 5) };

  await db.insert(terms).values([
    {
      id: getId('Semester 1'),
      schoolId,
      name: 'Semester 1',
      startsOn: schoolYear.startsOn,
      endsOn: getDate(5, 5),
    },
    {
      id: getId('Semester 2'),
      schoolId,
      name: 'Semester 2',
      startsOn: getDate(6, 1),
      endsOn: schoolYear.endsOn,
    },
  ]);
  await db
    .insert(calendarDays)
    .values({ schoolId, date: getDate(1, 5), noSchool: true, note: 'Teacher workday', source: 'admin' });
  await refreshSchoolHolidays(context, schoolId);

  const calendar = await loadSchoolCalendar(context, schoolYear);
  const openDates = listDatesInRange(schoolYear).filter(
    (date) => resolveSchoolDay(calendar, date).status === 'open',
  );
  const todayIndex = openDates.findIndex((date) => date >= today);
  await db.insert(calendarDays).values(
    openDates.map((date, index) => {
      const bellScheduleName = definition.bellScheduleNamesByWeekday[getWeekday(date)];
      return {
        schoolId,
        date,
        dayType: definition.dayTypes.at((index - todayIndex - 1) % definition.dayTypes.length),
        bellScheduleId: bellScheduleName ? getId(bellScheduleName) : null,
        noSchool: false,
        source: 'admin' as const,
      };
    }),
  );
}
