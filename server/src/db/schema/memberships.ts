import { joinRoleSchema } from '@bellpack/domain/models/membership';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  unique,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

import { userIdColumn } from './accounts';
import { createdAtColumn, idColumn, roleEnum, versionColumn } from './columns';
import { rosterEntries, rosterEntryIdColumn } from './roster';
import { schoolIdColumn } from './schools';

export const membershipStatusEnum = pgEnum('membership_status', ['active', 'left']);
export const joinRoleEnum = pgEnum('join_role', joinRoleSchema.enum);

export const memberships = pgTable(
  'memberships',
  {
    ...idColumn,
    ...userIdColumn,
    ...schoolIdColumn,
    roles: roleEnum().array().notNull(),
    /** As the member typed them. A claimed roster entry's grade and number take precedence. */
    grade: smallint(),
    studentNumber: text(),
    rosterEntryId: uuid()
      .unique('memberships_roster_entry_unique')
      .references(() => rosterEntries.id, { onDelete: 'set null' }),
    status: membershipStatusEnum().notNull().default('active'),
    isProfileComplete: boolean().notNull().default(false),
    /** Set when an admin removes the member, who then cannot rejoin by code. */
    removedAt: timestamp({ withTimezone: true }),
    joinedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    /** Part of this member's personal data ETag. */
    revision: bigint({ mode: 'number' }).notNull().default(1),
  },
  (table) => [
    unique('memberships_user_school_unique').on(table.userId, table.schoolId),
    index().on(table.schoolId),
    check(
      'memberships_roles_match_status',
      sql`(${table.status} = 'active') = (cardinality(${table.roles}) > 0)`,
    ),
    check(
      'memberships_student_role_is_exclusive',
      sql`'student' <> all(${table.roles}) or cardinality(${table.roles}) = 1`,
    ),
  ],
);

export const membershipIdColumn = {
  membershipId: uuid()
    .notNull()
    .references(() => memberships.id, { onDelete: 'cascade' }),
};

export const parentLinks = pgTable(
  'parent_links',
  {
    parentMembershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    ...rosterEntryIdColumn,
  },
  (table) => [
    primaryKey({ columns: [table.parentMembershipId, table.rosterEntryId] }),
    index().on(table.rosterEntryId),
  ],
);

export const joinCodes = pgTable(
  'join_codes',
  {
    ...idColumn,
    code: varchar({ length: 6 }).notNull().unique(),
    ...schoolIdColumn,
    role: joinRoleEnum().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    maxUses: integer().notNull(),
    uses: integer().notNull().default(0),
    revokedAt: timestamp({ withTimezone: true }),
    ...versionColumn,
    ...createdAtColumn,
  },
  (table) => [
    index().on(table.schoolId),
    check('join_codes_uses_are_in_range', sql`${table.uses} between 0 and ${table.maxUses}`),
  ],
);

export type JoinCodeRow = typeof joinCodes.$inferSelect;

export const claimCodes = pgTable(
  'claim_codes',
  {
    codeHash: text().primaryKey(),
    ...rosterEntryIdColumn,
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.rosterEntryId)],
);

/** A row is deleted when its code is used. */
export const parentLinkCodes = pgTable(
  'parent_link_codes',
  {
    codeHash: text().primaryKey(),
    ...rosterEntryIdColumn,
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.rosterEntryId)],
);
