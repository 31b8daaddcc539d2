import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { useRefresh } from '../../hooks/useRefresh';
import { useSignOut } from '../../hooks/useSignOut';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Is shown until the active school has been downloaded once. */
export function LoadingSchoolScreen(): ReactElement {
  const { t } = useTranslation();
  const { syncError } = useSyncStatus();
  const handleRefresh = useRefresh();
  const handleSignOut = useSignOut();

  return (
    <Screen isCentered>
      {syncError === null ? (
        <LoadingState message={t('states.loadingSchool')} />
      ) : (
        <>
          <ErrorState error={syncError} onRetry={handleRefresh} />
          <Button variant="text" label={t('actions.signOut')} onPress={handleSignOut} />
        </>
      )}
    </Screen>
  );
}
