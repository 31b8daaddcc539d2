import type { EntryFields } from '@bellpack/domain/models/scheduleEntry';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import {
  createPersonalEntry,
  DEFAULT_ENTRY_REMINDERS,
  type EffectiveEntry,
} from '@bellpack/domain/schedule/effectiveEntries';
import { findPeriodChoice, type PeriodChoice } from '@bellpack/domain/schedule/periodChoices';
import type { Control } from 'react-hook-form';

export type EntryFormControl = Control<EntryFields, unknown, EntryFields>;

const BLANK_DAYS = { dayTypes: [], weekdays: [] };
const BLANK_PERIOD = { periodLabel: '', periodGroup: null, savedTimes: [] };
const BLANK_TIME_RANGE = { start: '', end: '' };

/** Returns the initial value of a new personal entry. It is not valid until the user fills it in. */
export function createBlankEntry(
  entryId: string,
  entries: readonly EffectiveEntry[],
  hasPeriods: boolean,
): EffectiveEntry {
  const usedColors = entries.map(({ color }) => color);
  return createPersonalEntry(entryId, {
    title: '',
    room: '',
    teacherName: '',
    color: selectColor(entryId, usedColors),
    days: { kind: 'everySchoolDay' },
    timing: hasPeriods ? { kind: 'period', ...BLANK_PERIOD } : { kind: 'custom', ...BLANK_TIME_RANGE },
    ...DEFAULT_ENTRY_REMINDERS,
  });
}

/**
 * `days` and `timing` hold the inputs of every `kind`, so switching between kinds loses nothing.
 * `entryFieldsSchema` strips the inputs of the unselected kinds.
 */
export function buildEntryFormValues(
  fields: EntryFields,
  periodChoices: readonly PeriodChoice[],
): EntryFields {
  const { days, timing } = fields;
  const periodChoice = timing.kind === 'period' ? findPeriodChoice(periodChoices, timing) : undefined;
  return {
    ...fields,
    days: { ...BLANK_DAYS, ...days },
    timing: { ...BLANK_PERIOD, ...(periodChoice?.timeRanges[0] ?? BLANK_TIME_RANGE), ...timing },
  };
}
