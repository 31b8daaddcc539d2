import { deliveryStatusSchema } from '@bellpack/domain/api/announcements';
import { announcementStateSchema } from '@bellpack/domain/models/announcement';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { userIdColumn } from './accounts';
import { createdAtColumn, idColumn, roleEnum, versionColumn } from './columns';
import { memberships } from './memberships';
import { schoolIdColumn } from './schools';

export const announcementStateEnum = pgEnum('announcement_state', announcementStateSchema.enum);
export const deliveryStatusEnum = pgEnum('delivery_status', deliveryStatusSchema.enum);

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
    /** The counts of the `push_deliveries` rows that `archiveDeliveries` has deleted. */
    archivedDeliveredCount: integer().notNull().default(0),
    archivedRejectedCount: integer().notNull().default(0),
    ...versionColumn,
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.schoolId, table.publishedAt),
    index().on(table.authorMembershipId),
    index('announcements_scheduled_index')
      .on(table.sendAt)
      .where(sql`${table.state} = 'scheduled'`),
    check('announcements_body_length_is_in_range', sql`char_length(${table.body}) <= 500`),
  ],
);
export type AnnouncementRow = typeof announcements.$inferSelect;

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

/** The push of one announcement to one device. */
export const pushDeliveries = pgTable(
  'push_deliveries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    announcementId: uuid()
      .notNull()
      .references(() => announcements.id, { onDelete: 'cascade' }),
    /** Not a foreign key, because the delivery counts outlive the device. */
    deviceId: uuid().notNull(),
    status: deliveryStatusEnum().notNull().default('pending'),
    attemptCount: smallint().notNull().default(0),
    /** When a `pending` row is next due. During an attempt, it is the end of the sender's lease. */
    nextAttemptAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index().on(table.announcementId),
    index('push_deliveries_pending_index')
      .on(table.announcementId, table.nextAttemptAt)
      .where(sql`${table.status} = 'pending'`),
  ],
);
