import { sql } from 'drizzle-orm';
import { check, customType, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { idColumn } from './columns';
import { feedback } from './feedback';
import { rosterEntries } from './roster';
import { schools } from './schools';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Each image has exactly one owner and is deleted with it. A row never changes, so phones cache it by id. */
export const images = pgTable(
  'images',
  {
    ...idColumn,
    logoSchoolId: uuid()
      .unique('images_logo_school_unique')
      .references(() => schools.id, { onDelete: 'cascade' }),
    rosterEntryId: uuid()
      .unique('images_roster_entry_unique')
      .references(() => rosterEntries.id, { onDelete: 'cascade' }),
    feedbackId: uuid()
      .unique('images_feedback_unique')
      .references(() => feedback.id, { onDelete: 'cascade' }),
    contentType: text().notNull(),
    bytes: bytea().notNull(),
  },
  (table) => [
    check(
      'images_has_one_owner',
      sql`num_nonnulls(${table.logoSchoolId}, ${table.rosterEntryId}, ${table.feedbackId}) = 1`,
    ),
  ],
);
