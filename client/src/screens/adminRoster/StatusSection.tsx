import { rosterEndpoints, type RosterEntryDetail } from '@bellpack/domain/api/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { useConfirm } from '../../components/feedback/useConfirm';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdminNavigation } from '../../routes/navigation';

export function StatusSection({ entry }: { entry: RosterEntryDetail }): ReactElement {
  const { t } = useTranslation(['adminRoster', 'common']);
  const navigation = useAdminNavigation();
  const confirmAction = useConfirm();
  const deactivateEntry = useApiMutation(rosterEndpoints.deactivateRosterEntry);
  const reactivateEntry = useApiMutation(rosterEndpoints.reactivateRosterEntry);
  const deleteEntry = useApiMutation(rosterEndpoints.deleteRosterEntry);
  const { name } = entry;
  const request = { params: { rosterEntryId: entry.id } };

  async function handleDeactivate(): Promise<void> {
    if (!(await confirmAction(t('status.deactivateConfirmation', { name, returnObjects: true })))) return;
    await deactivateEntry.mutateAsync(request);
    showToast(t('status.deactivated'));
  }

  async function handleReactivate(): Promise<void> {
    await reactivateEntry.mutateAsync(request);
    showToast(t('status.reactivated'));
  }

  async function handleDelete(): Promise<void> {
    if (!(await confirmAction(t('status.deleteConfirmation', { name, returnObjects: true })))) return;
    await deleteEntry.mutateAsync(request);
    showToast(t('common:deleted'));
    navigation.goBack();
  }

  return (
    <ListSection>
      {entry.active ? (
        <ListRow
          isDestructive
          icon="account-off-outline"
          title={t('status.deactivate')}
          onPress={handleDeactivate}
        />
      ) : (
        <ListRow
          icon="account-reactivate-outline"
          title={t('status.reactivate')}
          hasChevron={false}
          onPress={handleReactivate}
        />
      )}
      <ListRow isDestructive icon="trash-can-outline" title={t('status.delete')} onPress={handleDelete} />
    </ListSection>
  );
}
