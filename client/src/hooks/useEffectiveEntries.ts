import { type EffectiveEntry, listEffectiveEntries } from '@bellpack/domain/schedule/effectiveEntries';
import { replaceUnknownPeriod } from '@bellpack/domain/schedule/replaceObsoleteFields';
import { useMemo } from 'react';

import { useActiveSchool } from './useActiveSchool';

/** Returns the user's own entries, or those of the linked student whose roster entry id is `studentId`. */
export function useEffectiveEntries(studentId?: string | null): EffectiveEntry[] {
  const { schoolData, personalData } = useActiveSchool();
  const { bellSchedules, terms } = schoolData;
  const { courses, entries, linkedStudents } = personalData;

  return useMemo(() => {
    if (!studentId) {
      return listEffectiveEntries(courses, entries, terms).map((entry) =>
        replaceUnknownPeriod(entry, bellSchedules),
      );
    }
    const student = linkedStudents.find(({ rosterEntryId }) => rosterEntryId === studentId);
    return listEffectiveEntries(student?.courses ?? [], [], terms);
  }, [studentId, bellSchedules, courses, entries, linkedStudents, terms]);
}
