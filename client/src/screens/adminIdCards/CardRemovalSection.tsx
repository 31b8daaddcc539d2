import { type Cardholder, idCardEndpoints } from '@bellpack/domain/api/idCards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';

export function CardRemovalSection({ holder }: { holder: Cardholder }): ReactElement {
  const { t } = useTranslation(['adminIdCards', 'common']);
  const revokeCard = useConfirmedMutation(idCardEndpoints.revokeIdCard);
  const deleteCard = useConfirmedMutation(idCardEndpoints.deleteIdCard);
  const { rosterEntryId, name } = holder;

  async function handleRevoke(): Promise<void> {
    const confirmation = t('revoke.confirmation', { name, returnObjects: true });
    if (await revokeCard({ params: { rosterEntryId } }, confirmation)) showToast(t('revoke.success'));
  }

  async function handleDelete(): Promise<void> {
    const confirmation = t('delete.confirmation', { name, returnObjects: true });
    if (await deleteCard({ params: { rosterEntryId } }, confirmation)) showToast(t('common:deleted'));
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
