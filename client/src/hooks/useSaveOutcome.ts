import { useCallback } from 'react';

import { showToast } from '../components/feedback/showToast';
import { useErrorMessage } from './useErrorMessage';

/** Returns the function that resolves to true if `save` succeeds, and otherwise shows the failure. */
export function useSaveOutcome(): (save: Promise<void>) => Promise<boolean> {
  const getErrorMessage = useErrorMessage();

  return useCallback(
    async (save) => {
      try {
        await save;
        return true;
      } catch (error) {
        showToast(getErrorMessage(error), 'error');
        return false;
      }
    },
    [getErrorMessage],
  );
}
