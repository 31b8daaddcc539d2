import { type PeriodRename, periodRenameSchema } from '../api/bellSchedules';
import type { Period } from '../models/bellSchedule';

type NameField = PeriodRename['field'];

/** A period in the editor. `savedPeriod` is null if it was added since the last save. */
interface EditedPeriod extends Period {
  savedPeriod: Period | null;
}

export function hasPeriodName(periods: readonly Period[], field: NameField, name: string): boolean {
  return periods.some((period) => period[field] === name);
}

/**
 * Returns the edits that can be read as a rename: the old name is absent from `editedPeriods`, and the new one is
 * in none of `schoolPeriods`. Swapping two labels, or taking another period's label, only changes the schedule.
 */
export function detectPeriodRenames(
  editedPeriods: readonly EditedPeriod[],
  schoolPeriods: readonly Period[],
): PeriodRename[] {
  return periodRenameSchema.shape.field.options.flatMap((field) => {
    const renames: PeriodRename[] = [];
    for (const period of editedPeriods) {
      const oldName = period.savedPeriod?.[field];
      const newName = period[field];
      if (!oldName || hasPeriodName(editedPeriods, field, oldName)) continue;
      if (!newName || hasPeriodName(schoolPeriods, field, newName)) continue;
      const isListed = renames.some((rename) => rename.oldName === oldName || rename.newName === newName);
      if (!isListed) renames.push({ field, oldName, newName });
    }
    return renames;
  });
}
