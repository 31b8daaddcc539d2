import type {
  EntryDays,
  EntryFields,
  EntryTiming,
  ScheduleEntry,
} from '@bellpack/domain/models/scheduleEntry';

import type { scheduleEntries } from '../../db/schema/scheduleEntries';

type EntryRow = typeof scheduleEntries.$inferSelect;
type NewEntryRow = typeof scheduleEntries.$inferInsert;

function readDays({ dayTypes, weekdays }: EntryRow): EntryDays | null {
  if (weekdays) return { kind: 'weekdays', weekdays };
  if (!dayTypes) return null;
  return dayTypes.length > 0 ? { kind: 'dayTypes', dayTypes } : { kind: 'everySchoolDay' };
}

function readTiming({ periodLabel, periodGroup, savedTimes, start, end }: EntryRow): EntryTiming | null {
  if (periodLabel) return { kind: 'period', periodLabel, periodGroup, savedTimes: savedTimes ?? [] };
  return start && end ? { kind: 'custom', start, end } : null;
}

export function convertRowToEntry(row: EntryRow): ScheduleEntry {
  const { title, room, teacherName, color, remindStart, remindEnd, leadMinutes } = row;
  const values = {
    title,
    room,
    teacherName,
    color,
    remindStart,
    remindEnd,
    leadMinutes,
    days: readDays(row),
    timing: readTiming(row),
  };
  const fields: Partial<EntryFields> = Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== null),
  );
  return {
    id: row.id,
    meetingId: row.meetingId,
    fields,
    isCustomized: row.isCustomized,
    deleted: row.deleted,
  };
}

export function convertEntryToRow({ fields, ...entry }: ScheduleEntry, membershipId: string): NewEntryRow {
  // Apart from `kind`, which the insert ignores, each property of `days` and `timing` is a column.
  const { days, timing, ...scalarFields } = fields;
  const dayColumns = days?.kind === 'everySchoolDay' ? { dayTypes: [] } : days;
  return { ...entry, ...scalarFields, ...dayColumns, ...timing, membershipId };
}
