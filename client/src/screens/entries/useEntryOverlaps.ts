import { entryFieldsSchema } from '@bellpack/domain/models/scheduleEntry';
import { previewEntryEdit } from '@bellpack/domain/mutations/entryEdit';
import type { EffectiveEntry } from '@bellpack/domain/schedule/effectiveEntries';
import { type EntryOverlap, findOverlaps } from '@bellpack/domain/schedule/findOverlaps';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useEffectiveEntries } from '../../hooks/useEffectiveEntries';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import type { EntryFormControl } from './entryFormValues';

const daysAndTimingSchema = entryFieldsSchema.pick({ days: true, timing: true });

/** Returns the overlaps that `targets` would have after saving. Incomplete days or times have none. */
export function useEntryOverlaps(
  control: EntryFormControl,
  entry: EffectiveEntry,
  targets: EffectiveEntry[],
): EntryOverlap[] {
  const { schoolData } = useActiveSchool();
  const entries = useEffectiveEntries();
  const today = useSchoolToday();
  // `compute` keeps its result's identity while the user types in the other fields.
  const daysAndTiming = useWatch({
    control,
    compute: (values) => daysAndTimingSchema.safeParse(values).data ?? null,
  });

  return useMemo(() => {
    if (!daysAndTiming) return [];
    const edit = {
      entry,
      fields: { ...entry, ...daysAndTiming },
      targets,
      bellSchedules: schoolData.bellSchedules,
    };
    return findOverlaps(schoolData, entries, previewEntryEdit(edit), today);
  }, [daysAndTiming, entry, targets, schoolData, entries, today]);
}
