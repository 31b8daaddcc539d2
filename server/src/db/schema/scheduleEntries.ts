import { entryColorSchema, type SavedPeriodTimes } from '@bellpack/domain/models/scheduleEntry';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { courseMeetings } from './courses';
import { membershipIdColumn } from './memberships';

export const entryColorEnum = pgEnum('entry_color', entryColorSchema.enum);

/** In an override (`meetingId` set), a null column follows the course. */
export const scheduleEntries = pgTable(
  'schedule_entries',
  {
    ...membershipIdColumn,
    id: uuid().notNull(),
    meetingId: uuid().references(() => courseMeetings.id, { onDelete: 'cascade' }),
    title: text(),
    room: text(),
    teacherName: text(),
    color: entryColorEnum(),
    /** An empty array means every school day. */
    dayTypes: text().array(),
    weekdays: smallint().array(),
    periodLabel: text(),
    periodGroup: text(),
    savedTimes: jsonb().$type<SavedPeriodTimes[]>(),
    start: text(),
    end: text(),
    remindStart: boolean(),
    remindEnd: boolean(),
    leadMinutes: smallint(),
    isCustomized: boolean().notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.membershipId, table.id] }),
    index().on(table.meetingId),
    check('schedule_entries_override_id_is_meeting_id', sql`${table.meetingId} = ${table.id}`),
    check(
      'schedule_entries_has_one_kind_of_days',
      sql`${table.dayTypes} is null or ${table.weekdays} is null`,
    ),
    check(
      'schedule_entries_has_one_kind_of_timing',
      sql`${table.periodLabel} is null or ${table.start} is null`,
    ),
    check('schedule_entries_times_are_ordered', sql`${table.start} < ${table.end}`),
    check('schedule_entries_lead_is_in_range', sql`${table.leadMinutes} between 0 and 30`),
  ],
);
