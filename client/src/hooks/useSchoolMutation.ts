import type { SchoolMutation } from '@bellpack/domain/mutations/schoolMutations';
import { useCallback } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { useActiveSchool } from './useActiveSchool';
import { useSaveOutcome } from './useSaveOutcome';

/** Returns the function that queues an edit in the active school. It shows a failure and resolves to false. */
export function useSchoolMutation(): (mutation: SchoolMutation) => Promise<boolean> {
  const { sync } = useServices();
  const { schoolId } = useActiveSchool().membership;
  const reportOutcome = useSaveOutcome();

  return useCallback(
    (mutation) => reportOutcome(sync.enqueueSchoolMutation(schoolId, mutation)),
    [reportOutcome, sync, schoolId],
  );
}
