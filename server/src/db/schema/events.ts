import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, roleEnum, versionColumn } from './columns';
import { membershipIdColumn } from './memberships';
import { schoolIdColumn } from './schools';

/** An all-day event has inclusive dates; any other event has instants. */
export const events = pgTable(
  'events',
  {
    ...idColumn,
    ...schoolIdColumn,
    title: text().notNull(),
    description: text().notNull().default(''),
    location: text().notNull().default(''),
    allDay: boolean().notNull(),
    startsAt: timestamp({ withTimezone: true }),
    endsAt: timestamp({ withTimezone: true }),
    startsOn: date(),
    endsOn: date(),
    audienceRoles: roleEnum().array().notNull(),
    /** An imported event's UID and occurrence. */
    externalId: text(),
    ...versionColumn,
  },
  (table) => [
    unique('events_external_id_unique').on(table.schoolId, table.externalId),
    check(
      'events_bounds_are_ordered',
      sql`(case when ${table.allDay} then ${table.startsOn} <= ${table.endsOn} else ${table.startsAt} <= ${table.endsAt} end) is true`,
    ),
    check(
      'events_has_one_kind_of_bounds',
      sql`num_nonnulls(${table.startsOn}, ${table.endsOn}, ${table.startsAt}, ${table.endsAt}) = 2`,
    ),
  ],
);

export const eventReminders = pgTable(
  'event_reminders',
  {
    ...membershipIdColumn,
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.membershipId, table.eventId] }), index().on(table.eventId)],
);
