import type { ClubMeeting } from '@bellpack/domain/models/club';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, versionColumn } from './columns';
import { membershipIdColumn, memberships } from './memberships';
import { schoolIdColumn } from './schools';

export const clubs = pgTable(
  'clubs',
  {
    ...idColumn,
    ...schoolIdColumn,
    name: text().notNull(),
    category: text().notNull(),
    description: text().notNull().default(''),
    /** Empty shows the advisor's name. */
    contactName: text().notNull().default(''),
    advisorMembershipId: uuid().references(() => memberships.id, { onDelete: 'set null' }),
    meetings: jsonb().$type<ClubMeeting[]>().notNull(),
    active: boolean().notNull().default(true),
    ...versionColumn,
  },
  (table) => [index().on(table.schoolId), index().on(table.advisorMembershipId)],
);

const clubIdColumn = {
  clubId: uuid()
    .notNull()
    .references(() => clubs.id, { onDelete: 'cascade' }),
};

export const clubMembers = pgTable(
  'club_members',
  { ...clubIdColumn, ...membershipIdColumn, remind: boolean().notNull().default(true) },
  (table) => [primaryKey({ columns: [table.membershipId, table.clubId] }), index().on(table.clubId)],
);

/** The conversation between one member and a club's staff: its advisor, or the admins if it has none. */
export const clubThreads = pgTable(
  'club_threads',
  {
    ...idColumn,
    ...clubIdColumn,
    ...membershipIdColumn,
    messageCount: integer().notNull(),
    memberReadCount: integer().notNull(),
    staffReadCount: integer().notNull(),
    lastMessageAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('club_threads_member_unique').on(table.clubId, table.membershipId),
    index().on(table.membershipId),
  ],
);

export const clubMessages = pgTable(
  'club_messages',
  {
    ...idColumn,
    threadId: uuid()
      .notNull()
      .references(() => clubThreads.id, { onDelete: 'cascade' }),
    /** The thread's `messageCount` after this message. */
    sequenceNumber: integer().notNull(),
    authorMembershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    body: text().notNull(),
    sentAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('club_messages_sequence_unique').on(table.threadId, table.sequenceNumber),
    index().on(table.authorMembershipId),
  ],
);
