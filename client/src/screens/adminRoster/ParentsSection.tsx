import { type MemberReference, rosterEndpoints, type RosterEntryDetail } from '@bellpack/domain/api/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useAdminNavigation } from '../../routes/navigation';
import { IssueCodeRow } from './IssueCodeRow';

export function ParentsSection({ entry }: { entry: RosterEntryDetail }): ReactElement | null {
  const { t } = useTranslation('adminRoster');
  const navigation = useAdminNavigation();
  const unlinkParent = useConfirmedMutation(rosterEndpoints.unlinkParent);

  async function handleUnlink(parent: MemberReference): Promise<void> {
    const confirmation = t('parents.unlinkConfirmation', {
      parentName: parent.name,
      studentName: entry.name,
      returnObjects: true,
    });
    const request = { params: { rosterEntryId: entry.id, membershipId: parent.id } };
    if (await unlinkParent(request, confirmation)) showToast(t('parents.unlinked'));
  }

  if (!entry.active && entry.linkedParents.length === 0) return null;
  return (
    <ListSection title={t('parents.title')} footer={entry.active ? t('parents.footer') : undefined}>
      {entry.linkedParents.map((parent) => (
        <ListRow
          key={parent.id}
          icon="account-child-outline"
          title={parent.name}
          subtitle={parent.email}
          subtitleLineCount={1}
          onPress={() => navigation.navigate('Member', { membershipId: parent.id })}
          trailing={
            <IconButton
              icon="link-variant-off"
              color="primary"
              accessibilityLabel={t('parents.unlink', { name: parent.name })}
              onPress={() => handleUnlink(parent)}
            />
          }
        />
      ))}
      {entry.active && <IssueCodeRow entry={entry} kind="parentLink" title={t('parents.issue')} />}
    </ListSection>
  );
}
