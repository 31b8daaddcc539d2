import type { EntryFields, ScheduleEntry } from '../models/scheduleEntry';
import type { EntryMutation, EntryTarget, EntryUpdate } from './entryMutations';

const CUSTOMIZING_FIELD_NAMES: (keyof EntryFields)[] = ['title', 'room', 'teacherName', 'days', 'timing'];

export function hasCustomizingField(fields: Partial<EntryFields>): boolean {
  return CUSTOMIZING_FIELD_NAMES.some((fieldName) => fields[fieldName] !== undefined);
}

/** Returns `entries` with an empty override appended if `target` is generated and has none. */
function addMissingOverride(
  entries: ScheduleEntry[],
  { entryId, isGenerated }: EntryTarget,
): ScheduleEntry[] {
  if (!isGenerated || entries.some((entry) => entry.id === entryId)) return entries;
  return [...entries, { id: entryId, meetingId: entryId, fields: {}, isCustomized: false, deleted: false }];
}

function updateEntry(entries: ScheduleEntry[], update: EntryUpdate): ScheduleEntry[] {
  return addMissingOverride(entries, update).map((entry) => {
    if (entry.id !== update.entryId || entry.deleted) return entry;
    const fields = { ...entry.fields, ...update.patch };
    if (hasCustomizingField(update.patch) && !fields.timing && update.schoolTiming) {
      fields.timing = update.schoolTiming;
    }
    return { ...entry, fields, isCustomized: hasCustomizingField(fields) };
  });
}

/** A personal entry is removed. An override stays with `deleted` set, so that its meeting remains hidden. */
function deleteEntry(entries: ScheduleEntry[], target: EntryTarget): ScheduleEntry[] {
  return addMissingOverride(entries, target).flatMap((entry) => {
    if (entry.id !== target.entryId) return [entry];
    return entry.meetingId ? [{ ...entry, deleted: true }] : [];
  });
}

function restoreSchoolTimes(entry: ScheduleEntry): ScheduleEntry {
  if (!entry.meetingId) return entry;
  const fields = { ...entry.fields };
  delete fields.timing;
  return { ...entry, fields, isCustomized: hasCustomizingField(fields) };
}

/**
 * Returns one member's entries after `mutation`. The server and the app both run this function, which
 * is why they converge. Entries that `mutation` does not change keep their object identity.
 */
export function applyEntryMutation(entries: ScheduleEntry[], mutation: EntryMutation): ScheduleEntry[] {
  switch (mutation.type) {
    case 'createEntry':
      if (entries.some((entry) => entry.id === mutation.entryId)) return entries;
      return [
        ...entries,
        {
          id: mutation.entryId,
          meetingId: null,
          fields: mutation.fields,
          isCustomized: true,
          deleted: false,
        },
      ];
    case 'updateEntries':
      return mutation.updates.reduce(updateEntry, entries);
    case 'deleteEntries':
      return mutation.targets.reduce(deleteEntry, entries);
    case 'restoreSchoolTimes':
      return entries.map((entry) =>
        mutation.entryIds.includes(entry.id) ? restoreSchoolTimes(entry) : entry,
      );
    case 'restoreDeletedEntries':
      return entries.map((entry) =>
        entry.deleted && mutation.entryIds.includes(entry.id) ? { ...entry, deleted: false } : entry,
      );
    case 'resetSchedule':
      return [];
  }
}
