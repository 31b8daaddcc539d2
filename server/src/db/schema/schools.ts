import type { Period } from '@bellpack/domain/models/bellSchedule';
import { calendarDaySourceSchema } from '@bellpack/domain/models/calendar';
import type { Helpline } from '@bellpack/domain/models/school';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  date,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

import { createdAtColumn, idColumn, versionColumn } from './columns';

export const calendarDaySourceEnum = pgEnum('calendar_day_source', calendarDaySourceSchema.enum);

export const schools = pgTable(
  'schools',
  {
    ...idColumn,
    name: text().notNull(),
    timezone: text().notNull(),
    countryCode: varchar({ length: 2 }).notNull(),
    regionCode: text(),
    defaultBellScheduleId: uuid().references((): AnyPgColumn => bellSchedules.id, { onDelete: 'set null' }),
    defaultDayType: text().notNull(),
    dayTypes: text().array().notNull(),
    helplines: jsonb().$type<Helpline[]>().notNull().default([]),
    /** Part of every sync ETag of this school. */
    revision: bigint({ mode: 'number' }).notNull().default(1),
    ...versionColumn,
    ...createdAtColumn,
  },
  (table) => [
    check('schools_default_day_type_is_listed', sql`${table.defaultDayType} = any(${table.dayTypes})`),
  ],
);

export const schoolIdColumn = {
  schoolId: uuid()
    .notNull()
    .references(() => schools.id, { onDelete: 'cascade' }),
};

export const terms = pgTable(
  'terms',
  {
    ...idColumn,
    ...schoolIdColumn,
    name: text().notNull(),
    startsOn: date().notNull(),
    endsOn: date().notNull(),
    ...versionColumn,
  },
  (table) => [
    index().on(table.schoolId),
    check('terms_dates_are_ordered', sql`${table.startsOn} <= ${table.endsOn}`),
  ],
);

export const bellSchedules = pgTable(
  'bell_schedules',
  {
    ...idColumn,
    ...schoolIdColumn,
    name: text().notNull(),
    /** Sorted by start, then end. */
    periods: jsonb().$type<Period[]>().notNull(),
    ...versionColumn,
  },
  (table) => [uniqueIndex('bell_schedules_name_unique').on(table.schoolId, sql`lower(${table.name})`)],
);

export const calendarDays = pgTable(
  'calendar_days',
  {
    ...schoolIdColumn,
    date: date().notNull(),
    dayType: text(),
    bellScheduleId: uuid().references(() => bellSchedules.id),
    noSchool: boolean().notNull(),
    note: text(),
    source: calendarDaySourceEnum().notNull(),
  },
  (table) => [primaryKey({ columns: [table.schoolId, table.date] }), index().on(table.bellScheduleId)],
);

export const nameKindEnum = pgEnum('name_kind', ['periodLabel', 'periodGroup', 'dayType']);

/** Renames, kept for the edits that a phone queued before it learned of them. */
export const formerNames = pgTable(
  'former_names',
  {
    ...schoolIdColumn,
    kind: nameKindEnum().notNull(),
    formerName: text().notNull(),
    currentName: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.schoolId, table.kind, table.formerName] })],
);
