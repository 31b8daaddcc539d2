import { languagePreferenceSchema, notificationKindSchema, themeSchema } from '@bellpack/domain/models/user';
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
  text,
  timestamp,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

import { createdAtColumn, idColumn } from './columns';

export const themeEnum = pgEnum('theme', themeSchema.enum);
export const languagePreferenceEnum = pgEnum('language_preference', languagePreferenceSchema.enum);
export const notificationKindEnum = pgEnum('notification_kind', notificationKindSchema.enum);
export const emailCodePurposeEnum = pgEnum('email_code_purpose', ['password_reset', 'email_verification']);

export const users = pgTable(
  'users',
  {
    ...idColumn,
    email: text().notNull().unique(),
    /** Null until the mailbox's owner sets a password through a reset. */
    passwordHash: text(),
    displayName: text().notNull().default(''),
    theme: themeEnum().notNull().default('system'),
    language: languagePreferenceEnum().notNull().default('system'),
    emailVerifiedAt: timestamp({ withTimezone: true }),
    ...createdAtColumn,
  },
  (table) => [check('users_email_is_lowercase', sql`${table.email} = lower(${table.email})`)],
);

export const userIdColumn = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    ...idColumn,
    ...userIdColumn,
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    ...createdAtColumn,
  },
  (table) => [index().on(table.userId)],
);

export const emailCodes = pgTable(
  'email_codes',
  {
    ...userIdColumn,
    purpose: emailCodePurposeEnum().notNull(),
    codeHash: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    failureCount: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);

/** A kind without a row is enabled. */
export const notificationPreferences = pgTable(
  'notification_preferences',
  { ...userIdColumn, kind: notificationKindEnum().notNull(), isEnabled: boolean().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);

export const appliedMutations = pgTable(
  'applied_mutations',
  { ...userIdColumn, mutationId: uuid().notNull(), appliedAt: timestamp({ withTimezone: true }).notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.mutationId] })],
);

/** rate-limiter-flexible dictates these columns and their order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
