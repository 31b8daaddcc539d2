import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, NetworkError } from '../services/api/errors';
import { StorageError } from '../storage/storageError';

/** Returns the function that converts any error to user-facing text. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('sync');

  return useCallback(
    (error) => {
      if (error instanceof ApiError) return error.message;
      if (error instanceof NetworkError) return t('connectionNeeded');
      if (error instanceof StorageError) return t('storageFailed');
      return t('unexpectedError');
    },
    [t],
  );
}
