import { pgTable, primaryKey, real, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { courses } from './courses';
import { schoolIdColumn } from './schools';

/** A row exists while an import request runs. */
export const importProgress = pgTable(
  'import_progress',
  {
    ...schoolIdColumn,
    importId: uuid().notNull(),
    fraction: real().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.schoolId, table.importId] })],
);

/** The courses that an import created. */
export const importedCourses = pgTable('imported_courses', {
  courseId: uuid()
    .primaryKey()
    .references(() => courses.id, { onDelete: 'cascade' }),
  /** The term that the file named, if the school had no dates for it. It separates one term's courses from the next's. */
  undatedTermName: text().notNull(),
});
