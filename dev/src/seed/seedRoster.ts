import { addCalendarDays } from '@bellpack/domain/time/calendarDate';
import {
  courseMeetings,
  courses,
  courseTeachers,
  courseTerms,
  enrollments,
} from '@bellpack/server/db/schema/courses';
import { idCards, rosterEntries } from '@bellpack/server/db/schema/roster';

import type { SeedContext } from './seedContext';

const CARD_VALIDITY_DAYS = 169;

export async function seedRoster({ db, schoolId, definition, today, getId }: SeedContext): Promise<void> {
  const teacherNames = new Set(definition.courses.map((course) => course.teacher));
  await db.insert(rosterEntries).values([
    ...definition.students.map((student) => ({
      ...student,
      id: getId(student.name),
      schoolId,
      role: 'student' as const,
      email: `s${student.studentNumber}@${definition.emailDomain}`,
    })),
    ...[...teacherNames].map((name) => ({ id: getId(name), schoolId, role: 'teacher' as const, name })),
  ]);

  const validThrough = addCalendarDays(today, CARD_VALIDITY_DAYS);
  await db
    .insert(idCards)
    .values([
      ...definition.students.map(({ name }) => ({ rosterEntryId: getId(name), validThrough })),
      { rosterEntryId: getId(definition.loginDisplayNames.teacher), validThrough, barcodeValue: 'T-2041' },
    ]);
}

export async function seedCourses({ db, schoolId, definition, getId }: SeedContext): Promise<void> {
  const rows = definition.courses.map((course) => ({ ...course, courseId: getId(course.title) }));
  await db.insert(courses).values(rows.map((row) => ({ ...row, id: row.courseId, schoolId })));
  await db.insert(courseMeetings).values(rows);
  await db
    .insert(courseTeachers)
    .values(rows.map(({ courseId, teacher }) => ({ courseId, rosterEntryId: getId(teacher) })));
  await db
    .insert(enrollments)
    .values(
      rows.flatMap(({ courseId, students }) =>
        students.map((name) => ({ courseId, rosterEntryId: getId(name) })),
      ),
    );
  for (const { courseId, term } of rows) {
    if (term) await db.insert(courseTerms).values({ courseId, termId: getId(term) });
  }
}
