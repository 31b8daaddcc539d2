import { type MemberReference, rosterEndpoints, type RosterEntryDetail } from '@bellpack/domain/api/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useAdminNavigation } from '../../routes/navigation';
import { IssueCodeRow } from './IssueCodeRow';

export function AccountSection({ entry }: { entry: RosterEntryDetail }): ReactElement | null {
  const { t } = useTranslation('adminRoster');
  const navigation = useAdminNavigation();
  const resetClaim = useConfirmedMutation(rosterEndpoints.resetClaim);
  const { claimedBy } = entry;

  async function handleReset({ id: membershipId, email }: MemberReference): Promise<void> {
    const confirmation = t('account.resetConfirmation', { email, name: entry.name, returnObjects: true });
    const request = { params: { rosterEntryId: entry.id, membershipId } };
    if (await resetClaim(request, confirmation)) showToast(t('account.resetDone'));
  }

  if (claimedBy) {
    return (
      <ListSection title={t('account.title')}>
        <ListRow
          icon="account-check-outline"
          title={claimedBy.name}
          subtitle={claimedBy.email}
          subtitleLineCount={1}
          onPress={() => navigation.navigate('Member', { membershipId: claimedBy.id })}
        />
        <ListRow
          isDestructive
          icon="lock-reset"
          title={t('account.reset')}
          onPress={() => handleReset(claimedBy)}
        />
      </ListSection>
    );
  }
  if (!entry.active) return null;
  return (
    <ListSection title={t('account.title')} footer={t('account.unclaimedFooter')}>
      <IssueCodeRow entry={entry} kind="claim" title={t('account.issue')} />
    </ListSection>
  );
}
