import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { ErrorState } from '../../components/feedback/ErrorState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { useConfirm } from '../../components/feedback/useConfirm';
import { Screen } from '../../components/layout/Screen';
import { useRefresh } from '../../hooks/useRefresh';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useServices } from '../../providers/ServicesProvider';

/** Is shown until the active school has been downloaded once. */
export function LoadingSchoolScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const { syncError, unsentMutationCount } = useSyncStatus();
  const { handleRefresh } = useRefresh();
  const confirmAction = useConfirm();

  async function handleSignOut(): Promise<void> {
    const isConfirmed =
      unsentMutationCount === 0 ||
      (await confirmAction({
        title: t('forms.discardTitle'),
        message: t('syncStatus.unsentEdits', { count: unsentMutationCount }),
        confirmLabel: t('actions.signOut'),
      }));
    if (isConfirmed) await session.signOut();
  }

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
