import { type Cardholder, idCardEndpoints } from '@bellpack/domain/api/idCards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { useConfirm } from '../../components/feedback/useConfirm';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useApiMutation } from '../../hooks/useApiMutation';

export function CardRemovalSection({ holder }: { holder: Cardholder }): ReactElement {
  const { t } = useTranslation(['adminIdCards', 'common']);
  const confirmAction = useConfirm();
  const revokeCard = useApiMutation(idCardEndpoints.revokeIdCard);
  const deleteCard = useApiMutation(idCardEndpoints.deleteIdCard);
  const { rosterEntryId, name } = holder;

  async function handleRevoke(): Promise<void> {
    if (!(await confirmAction(t('revoke.confirmation', { name, returnObjects: true })))) return;
    await revokeCard.mutateAsync({ params: { rosterEntryId } });
    showToast(t('revoke.success'));
  }

  async function handleDelete(): Promise<void> {
    if (!(await confirmAction(t('delete.confirmation', { name, returnObjects: true })))) return;
    await deleteCard.mutateAsync({ params: { rosterEntryId } });
    showToast(t('common:deleted'));
  }

  return (
    <ListSection>
      {holder.state !== 'revoked' && (
        <ListRow isDestructive icon="cancel" title={t('revoke.title')} onPress={handleRevoke} />
      )}
      <ListRow isDestructive icon="trash-can-outline" title={t('delete.title')} onPress={handleDelete} />
    </ListSection>
  );
}
