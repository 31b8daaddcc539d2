import type { EntryFields } from '@bellpack/domain/models/scheduleEntry';
import { buildDeleteMutation, buildUpdateMutation } from '@bellpack/domain/mutations/entryEdit';
import type { EffectiveEntry } from '@bellpack/domain/schedule/effectiveEntries';
import { useState } from 'react';

import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useSchools } from '../../hooks/useSchools';
import { useServices } from '../../providers/ServicesProvider';

/** Each action resolves once its mutation is queued, and rejects if the queue cannot be written. */
interface EntryActions {
  createEntry: (fields: EntryFields) => Promise<void>;
  updateTargets: (fields: EntryFields) => Promise<void>;
  deleteTargets: () => Promise<void>;
}

/** The actions apply to the school in which the form opened, even if a notification tap has switched schools. */
export function useEntryActions(entry: EffectiveEntry, targets: EffectiveEntry[]): EntryActions {
  const { sync } = useServices();
  const [initialSchool] = useState(useActiveSchool());
  const { schoolId } = initialSchool.membership;
  const school = useSchools().find(({ membership }) => membership.schoolId === schoolId) ?? initialSchool;

  return {
    createEntry: (fields) =>
      sync.enqueueSchoolMutation(schoolId, { type: 'createEntry', entryId: entry.id, fields }),
    async updateTargets(fields) {
      const mutation = buildUpdateMutation({
        entry,
        fields,
        targets,
        bellSchedules: school.schoolData.bellSchedules,
      });
      if (mutation) await sync.enqueueSchoolMutation(schoolId, mutation);
    },
    deleteTargets: () => sync.enqueueSchoolMutation(schoolId, buildDeleteMutation(targets)),
  };
}
