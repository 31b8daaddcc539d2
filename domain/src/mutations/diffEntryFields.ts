import type { EntryDays, EntryFields, EntryTiming } from '../models/scheduleEntry';

/** The order of selection does not affect the result. */
function serializeDays(days: EntryDays): string {
  if (days.kind === 'everySchoolDay') return days.kind;
  return JSON.stringify([...(days.kind === 'dayTypes' ? days.dayTypes : days.weekdays)].sort());
}

/** `savedTimes` is left out, because the user does not enter it. */
function serializeTiming(timing: EntryTiming): string {
  return JSON.stringify(
    timing.kind === 'period'
      ? [timing.kind, timing.periodLabel, timing.periodGroup]
      : [timing.kind, timing.start, timing.end],
  );
}

/** Returns the fields of `edited` that differ from `original`. */
export function diffEntryFields(original: EntryFields, edited: EntryFields): Partial<EntryFields> {
  const { title, room, teacherName, color, days, timing, remindStart, remindEnd, leadMinutes } = edited;
  return {
    ...(title !== original.title && { title }),
    ...(room !== original.room && { room }),
    ...(teacherName !== original.teacherName && { teacherName }),
    ...(color !== original.color && { color }),
    ...(serializeDays(days) !== serializeDays(original.days) && { days }),
    ...(serializeTiming(timing) !== serializeTiming(original.timing) && { timing }),
    ...(remindStart !== original.remindStart && { remindStart }),
    ...(remindEnd !== original.remindEnd && { remindEnd }),
    ...(leadMinutes !== original.leadMinutes && { leadMinutes }),
  };
}
