import { announcementStateSchema } from '@bellpack/domain/models/announcement';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { userIdColumn } from './accounts';
import { createdAtColumn, idColumn, roleEnum, versionColumn } from './columns';
import { memberships } from './memberships';
import { schoolIdColumn } from './schools';

export const announcementStateEnum = pgEnum('announcement_state', announcementStateSchema.enum);

export const announcements = pgTable(
  'announcements',
  {
    ...idColumn,
    ...schoolIdColumn,
    authorMembershipId: uuid().references(() => memberships.id, { onDelete: 'set null' }),
    title: text().notNull(),
    body: text().notNull(),
    audienceRoles: roleEnum().array().notNull(),
    sendAt: timestamp({ withTimezone: true }),
    state: announcementStateEnum().notNull(),
    /** Set when the item enters the inbox. `state` then tracks only the push. */
    publishedAt: timestamp({ withTimezone: true }),
    ...versionColumn,
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.schoolId, table.publishedAt),
    index().on(table.authorMembershipId),
    check('announcements_body_length_is_in_range', sql`char_length(${table.body}) <= 500`),
  ],
);

export const announcementReads = pgTable(
  'announcement_reads',
  {
    announcementId: uuid()
      .notNull()
      .references(() => announcements.id, { onDelete: 'cascade' }),
    ...userIdColumn,
    readAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.announcementId] }),
    index().on(table.announcementId),
  ],
);
