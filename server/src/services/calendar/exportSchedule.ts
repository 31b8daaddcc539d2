import type { Course } from '@bellpack/domain/models/course';
import { listEffectiveEntries } from '@bellpack/domain/schedule/effectiveEntries';
import { resolveDaySchedule } from '@bellpack/domain/schedule/resolveDaySchedule';
import { type CalendarDate, type DateRange, listDatesInRange } from '@bellpack/domain/time/calendarDate';
import type { TimeRange } from '@bellpack/domain/time/wallClockTime';
import { and, eq } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { rosterEntries } from '../../db/schema/roster';
import { listAttendedCourses } from '../courses/listAttendedCourses';
import { loadSchoolCalendar } from './loadSchoolCalendar';

interface ExportedDay {
  date: CalendarDate;
  dayType: string | null;
  noSchool: boolean;
  periods: (TimeRange & { label: string })[];
  classes: (TimeRange & { title: string; room: string })[];
}

async function listStudentCourses(context: SchoolContext, studentNumber: string): Promise<Course[]> {
  const [student] = await context.db
    .select({ id: rosterEntries.id })
    .from(rosterEntries)
    .where(
      and(
        eq(rosterEntries.schoolId, context.schoolId),
        eq(rosterEntries.role, 'student'),
        eq(rosterEntries.studentNumber, studentNumber),
      ),
    );
  if (!student) throw new Error(`studentNumber "${studentNumber}" matches no student of this school`);
  return listAttendedCourses(context, student.id);
}

/** Classes are the student's generated ones, without customizations, and are empty if `studentNumber` is omitted. */
export async function exportSchedule(
  context: SchoolContext,
  range: DateRange,
  studentNumber?: string,
): Promise<ExportedDay[]> {
  const calendar = await loadSchoolCalendar(context, range);
  const courses = studentNumber === undefined ? [] : await listStudentCourses(context, studentNumber);
  const entries = listEffectiveEntries(courses, [], calendar.terms);
  return listDatesInRange(range).map((date) => {
    const day = resolveDaySchedule(calendar, entries, date);
    return {
      date,
      dayType: day.dayType,
      noSchool: day.status !== 'open',
      periods: (day.bellSchedule?.periods ?? []).map(({ label, start, end }) => ({ label, start, end })),
      classes: day.classes.map(({ entry, start, end }) => ({
        title: entry.title,
        room: entry.room,
        start,
        end,
      })),
    };
  });
}
