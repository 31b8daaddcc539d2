// Converts the state of Edit Entry to mutations.
import type { BellSchedule } from '../models/bellSchedule';
import type { EntryDays, EntryFields } from '../models/scheduleEntry';
import type { EffectiveEntry } from '../schedule/effectiveEntries';
import { capturePeriodTiming } from '../schedule/matchPeriods';
import { hasCustomizingField } from './applyEntryMutation';
import { diffEntryFields } from './diffEntryFields';
import type { EntryMutation, EntryTarget, EntryUpdate } from './entryMutations';

export interface EntryEdit {
  /** The entry as it was when the form opened, so that a later sync does not count as a change. */
  entry: EffectiveEntry;
  fields: EntryFields;
  /** The entries that the edit applies to: `entry` alone, or all the meetings of its course. */
  targets: readonly EffectiveEntry[];
  bellSchedules: readonly BellSchedule[];
}

/** Returns `entry`, then the other meetings of its course. */
export function listCourseEntries(
  entries: readonly EffectiveEntry[],
  entry: EffectiveEntry,
): EffectiveEntry[] {
  if (entry.courseId === null) return [entry];
  return [entry, ...entries.filter((other) => other.courseId === entry.courseId && other.id !== entry.id)];
}

function buildEntryTarget(entry: EffectiveEntry): EntryTarget {
  return { entryId: entry.id, isGenerated: entry.courseId !== null };
}

function canShareDate(first: EntryDays, second: EntryDays): boolean {
  if (first.kind === 'dayTypes' && second.kind === 'dayTypes') {
    return first.dayTypes.some((dayType) => second.dayTypes.includes(dayType));
  }
  if (first.kind === 'weekdays' && second.kind === 'weekdays') {
    return first.weekdays.some((weekday) => second.weekdays.includes(weekday));
  }
  return true;
}

function buildTargetPatch(
  { entry, fields, targets, bellSchedules }: EntryEdit,
  target: EffectiveEntry,
): Partial<EntryFields> {
  const patch = diffEntryFields(entry, fields);
  // A customized meeting keeps its times. A personal entry follows the bells.
  if (patch.timing?.kind === 'period' && target.courseId !== null) {
    patch.timing = capturePeriodTiming(bellSchedules, patch.timing);
  }
  if (target.id === entry.id) return patch;

  // Other meetings keep what distinguishes them: their days, and their time if the course meets twice a day.
  delete patch.days;
  if (targets.some((other) => other !== target && canShareDate(other.days, target.days))) delete patch.timing;
  return patch;
}

function buildEntryUpdate(edit: EntryEdit, target: EffectiveEntry): EntryUpdate {
  const update = { ...buildEntryTarget(target), patch: buildTargetPatch(edit, target) };
  if (!target.schoolPeriod || !hasCustomizingField(update.patch)) return update;
  return { ...update, schoolTiming: capturePeriodTiming(edit.bellSchedules, target.schoolPeriod) };
}

/** Returns a mutation with only the changed fields, or null if none changed. */
export function buildUpdateMutation(edit: EntryEdit): EntryMutation | null {
  const updates = edit.targets
    .map((target) => buildEntryUpdate(edit, target))
    .filter(({ patch }) => Object.keys(patch).length > 0);
  return updates.length > 0 ? { type: 'updateEntries', updates } : null;
}

export function buildDeleteMutation(targets: readonly EffectiveEntry[]): EntryMutation {
  return { type: 'deleteEntries', targets: targets.map(buildEntryTarget) };
}

/** Returns the targets as they would be after the edit. */
export function previewEntryEdit(edit: EntryEdit): EffectiveEntry[] {
  return edit.targets.map((target) => ({ ...target, ...buildTargetPatch(edit, target) }));
}
