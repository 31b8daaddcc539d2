import { roleSchema } from '@bellpack/domain/models/membership';
import { integer, pgEnum, timestamp, uuid } from 'drizzle-orm/pg-core';

export const roleEnum = pgEnum('role', roleSchema.enum);

export const idColumn = { id: uuid().primaryKey().defaultRandom() };

export const createdAtColumn = { createdAt: timestamp({ withTimezone: true }).notNull().defaultNow() };

/** Incremented by each edit. An edit that names an older version is refused. */
export const versionColumn = { version: integer().notNull().default(1) };
