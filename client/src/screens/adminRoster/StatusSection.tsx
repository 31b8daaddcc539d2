import { rosterEndpoints, type RosterEntryDetail } from '@bellpack/domain/api/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';

export function StatusSection({ entry }: { entry: RosterEntryDetail }): ReactElement {
  const { t } = useTranslation(['adminRoster', 'common']);
  const closeWithToast = useCloseWithToast();
  const deactivateEntry = useConfirmedMutation(rosterEndpoints.deactivateRosterEntry);
  const reactivateEntry = useApiMutation(rosterEndpoints.reactivateRosterEntry);
  const deleteEntry = useConfirmedMutation(rosterEndpoints.deleteRosterEntry);
  const { name } = entry;
  const request = { params: { rosterEntryId: entry.id } };

  async function handleDeactivate(): Promise<void> {
    const confirmation = t('status.deactivateConfirmation', { name, returnObjects: true });
    if (await deactivateEntry(request, confirmation)) showToast(t('status.deactivated'));
  }

  async function handleReactivate(): Promise<void> {
    await reactivateEntry.mutateAsync(request);
    showToast(t('status.reactivated'));
  }

  async function handleDelete(): Promise<void> {
    const confirmation = t('status.deleteConfirmation', { name, returnObjects: true });
    if (await deleteEntry(request, confirmation)) closeWithToast(t('common:deleted'));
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
