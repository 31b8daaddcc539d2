import { sql } from 'drizzle-orm';
import { check, date, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';

import { idColumn, versionColumn } from './columns';
import { rosterEntryIdColumn } from './roster';
import { schoolIdColumn, terms } from './schools';

export const courses = pgTable(
  'courses',
  {
    ...idColumn,
    ...schoolIdColumn,
    title: text().notNull(),
    section: text().notNull().default(''),
    room: text().notNull().default(''),
    periodGroup: text(),
    externalId: text(),
    ...versionColumn,
  },
  (table) => [unique('courses_external_id_unique').on(table.schoolId, table.externalId)],
);

const courseIdColumn = {
  courseId: uuid()
    .notNull()
    .references(() => courses.id, { onDelete: 'cascade' }),
};

export const courseTerms = pgTable(
  'course_terms',
  {
    ...courseIdColumn,
    termId: uuid()
      .notNull()
      .references(() => terms.id),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.termId] }), index().on(table.termId)],
);

/** Update a row to move a meeting: deleting it also deletes the students' overrides. */
export const courseMeetings = pgTable(
  'course_meetings',
  { ...idColumn, ...courseIdColumn, dayType: text(), periodLabel: text().notNull() },
  (table) => [index().on(table.courseId)],
);

export const courseTeachers = pgTable(
  'course_teachers',
  { ...courseIdColumn, ...rosterEntryIdColumn },
  (table) => [
    primaryKey({ columns: [table.courseId, table.rosterEntryId] }),
    index().on(table.rosterEntryId),
  ],
);

export const enrollments = pgTable(
  'enrollments',
  { ...courseIdColumn, ...rosterEntryIdColumn, startsOn: date(), endsOn: date() },
  (table) => [
    primaryKey({ columns: [table.courseId, table.rosterEntryId] }),
    index().on(table.rosterEntryId),
    check('enrollments_dates_are_ordered', sql`${table.startsOn} <= ${table.endsOn}`),
  ],
);
