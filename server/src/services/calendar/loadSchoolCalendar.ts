import type { AdminTerm } from '@bellpack/domain/api/calendar';
import type { CalendarDay } from '@bellpack/domain/models/calendar';
import type { School } from '@bellpack/domain/models/school';
import type { SchoolData } from '@bellpack/domain/models/syncData';
import type { DateRange } from '@bellpack/domain/time/calendarDate';
import { and, between, eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { requireRow } from '../../db/queries';
import { images } from '../../db/schema/images';
import { bellSchedules, calendarDays, schools, terms } from '../../db/schema/schools';
import { buildImageUrl } from '../images/getImage';

export type SchoolCalendar = Pick<SchoolData, 'school' | 'terms' | 'bellSchedules' | 'calendarDays'>;

export async function getSchool({ db, schoolId }: SchoolContext): Promise<School & { version: number }> {
  const { school, logoId } = requireRow(
    await db
      .select({ school: schools, logoId: images.id })
      .from(schools)
      .leftJoin(images, eq(images.logoSchoolId, schools.id))
      .where(eq(schools.id, schoolId)),
  );
  return { ...school, logoUrl: buildImageUrl(schoolId, logoId) };
}

export function listTerms({ db, schoolId }: SchoolContext): Promise<AdminTerm[]> {
  return db.select().from(terms).where(eq(terms.schoolId, schoolId)).orderBy(terms.startsOn, terms.name);
}

export function listCalendarDays({ db, schoolId }: SchoolContext, range: DateRange): Promise<CalendarDay[]> {
  return db
    .select()
    .from(calendarDays)
    .where(and(eq(calendarDays.schoolId, schoolId), between(calendarDays.date, range.startsOn, range.endsOn)))
    .orderBy(calendarDays.date);
}

/** Returns what `resolveSchoolDay` needs for the dates of `range`. */
export async function loadSchoolCalendar(context: SchoolContext, range: DateRange): Promise<SchoolCalendar> {
  const { db, schoolId } = context;
  return {
    school: await getSchool(context),
    terms: await listTerms(context),
    bellSchedules: await db
      .select()
      .from(bellSchedules)
      .where(eq(bellSchedules.schoolId, schoolId))
      .orderBy(bellSchedules.name),
    calendarDays: await listCalendarDays(context, range),
  };
}
