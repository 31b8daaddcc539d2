import { type JoinCode, joinCodeEndpoints } from '@bellpack/domain/api/joinCodes';
import { buildJoinLink } from '@bellpack/domain/links/joinLink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { CodeCard } from '../../components/display/CodeCard';
import { Banner } from '../../components/feedback/Banner';
import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useAdapters } from '../../providers/AdaptersProvider';
import { useCloseWithToast } from '../../routes/useCloseWithToast';

export function JoinCodeDetails({ joinCode }: { joinCode: JoinCode }): ReactElement {
  const { t } = useTranslation(['adminJoinCodes', 'common']);
  const { formatFullDate, formatRole } = useFormatters();
  const { sharing } = useAdapters();
  const { schoolName } = useActiveMembership();
  const closeWithToast = useCloseWithToast();
  const revokeJoinCode = useConfirmedMutation(joinCodeEndpoints.revokeJoinCode);
  const deleteJoinCode = useConfirmedMutation(joinCodeEndpoints.deleteJoinCode);
  const { code, role, status, uses, maxUses } = joinCode;
  const request = { params: { joinCodeId: joinCode.id } };
  const link = buildJoinLink({ code, role });

  function shareCode(): Promise<void> {
    return sharing.shareText(t('shareText', { schoolName, role: formatRole(role), code, link }));
  }

  async function handleRevoke(): Promise<void> {
    const confirmation = t('revokeConfirmation', { code, returnObjects: true });
    if (await revokeJoinCode(request, confirmation)) showToast(t('revoked'));
  }

  async function handleDelete(): Promise<void> {
    const confirmation = t('deleteConfirmation', { code, returnObjects: true });
    if (await deleteJoinCode(request, confirmation)) closeWithToast(t('common:deleted'));
  }

  return (
    <>
      {status === 'active' ? (
        <>
          <CodeCard caption={t(`audiences.${role}`)} code={code} link={link} footer={t('scanHint')} />
          <Button icon="share-variant-outline" label={t('common:actions.share')} onPress={shareCode} />
        </>
      ) : (
        <>
          <CodeCard caption={t(`audiences.${role}`)} code={code} />
          <Banner tone="warning" title={t(`statuses.${status}`)} message={t(`statusMessages.${status}`)} />
        </>
      )}
      <ListSection>
        <ListRow icon="account-multiple-outline" title={t('uses')} value={t('useCount', { uses, maxUses })} />
        <ListRow
          icon="calendar-clock-outline"
          title={t('validThrough')}
          value={formatFullDate(joinCode.validThrough)}
        />
      </ListSection>
      <ListSection>
        {status !== 'revoked' && (
          <ListRow isDestructive icon="cancel" title={t('revoke')} onPress={handleRevoke} />
        )}
        <ListRow isDestructive icon="trash-can-outline" title={t('delete')} onPress={handleDelete} />
      </ListSection>
    </>
  );
}
