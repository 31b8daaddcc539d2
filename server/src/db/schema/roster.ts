import { idCardStatusSchema } from '@bellpack/domain/models/idCard';
import { rosterRoleSchema } from '@bellpack/domain/models/membership';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, versionColumn } from './columns';
import { schoolIdColumn } from './schools';

export const rosterRoleEnum = pgEnum('roster_role', rosterRoleSchema.enum);
export const idCardStatusEnum = pgEnum('id_card_status', idCardStatusSchema.enum);

export const rosterEntries = pgTable(
  'roster_entries',
  {
    ...idColumn,
    ...schoolIdColumn,
    role: rosterRoleEnum().notNull(),
    name: text().notNull(),
    studentNumber: text(),
    grade: smallint(),
    email: text(),
    externalId: text(),
    active: boolean().notNull().default(true),
    ...versionColumn,
  },
  (table) => [
    unique('roster_entries_student_number_unique').on(table.schoolId, table.role, table.studentNumber),
    unique('roster_entries_external_id_unique').on(table.schoolId, table.role, table.externalId),
    check('roster_entries_grade_is_in_range', sql`${table.grade} between -1 and 13`),
  ],
);

export const rosterEntryIdColumn = {
  rosterEntryId: uuid()
    .notNull()
    .references(() => rosterEntries.id, { onDelete: 'cascade' }),
};

export const idCards = pgTable(
  'id_cards',
  {
    ...rosterEntryIdColumn,
    /** Null encodes the roster entry's student number. */
    barcodeValue: text(),
    validThrough: date().notNull(),
    status: idCardStatusEnum().notNull().default('active'),
    ...versionColumn,
  },
  (table) => [
    primaryKey({ columns: [table.rosterEntryId] }),
    check('id_cards_barcode_is_printable_ascii', sql`${table.barcodeValue} ~ '^[ -~]{1,32}$'`),
  ],
);
