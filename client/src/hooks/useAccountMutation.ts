import type { AccountMutation } from '@bellpack/domain/mutations/accountMutations';
import { useCallback } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { useSaveOutcome } from './useSaveOutcome';

/** Returns the function that queues a preference change. It shows a failure and resolves to false. */
export function useAccountMutation(): (mutation: AccountMutation) => Promise<boolean> {
  const { sync } = useServices();
  const reportOutcome = useSaveOutcome();

  return useCallback(
    (mutation) => reportOutcome(sync.enqueueAccountMutation(mutation)),
    [reportOutcome, sync],
  );
}
