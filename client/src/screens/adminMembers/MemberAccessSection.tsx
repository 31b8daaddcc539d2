import { findPromotionRefusal, type Member, memberEndpoints } from '@bellpack/domain/api/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { useConfirm } from '../../components/feedback/useConfirm';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdminNavigation } from '../../routes/navigation';

export function MemberAccessSection({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('adminMembers');
  const navigation = useAdminNavigation();
  const confirmAction = useConfirm();
  const promoteMember = useApiMutation(memberEndpoints.promoteMember);
  const demoteMember = useApiMutation(memberEndpoints.demoteMember);
  const removeMember = useApiMutation(memberEndpoints.removeMember);
  const isOwnMembership = useActiveMembership().id === member.id;
  const { name, email, roles } = member;
  const request = { params: { membershipId: member.id } };
  const isAdmin = roles.includes('admin');
  const promotionRefusal = isAdmin ? null : findPromotionRefusal(member);

  async function handlePromote(): Promise<void> {
    const confirmation = t('promoteConfirmation', { name, email, returnObjects: true });
    if (!(await confirmAction({ ...confirmation, isDestructive: false }))) return;
    await promoteMember.mutateAsync(request);
    showToast(t('promoted', { name }));
  }

  async function handleDemote(): Promise<void> {
    const hasOtherRole = roles.length > 1;
    const confirmation = t('demoteConfirmation', { name, returnObjects: true });
    const message = hasOtherRole ? confirmation.message : t('demoteOnlyRoleMessage');
    if (!(await confirmAction({ ...confirmation, message }))) return;
    await demoteMember.mutateAsync(request);
    showToast(t('demoted'));
    // When the user demotes themselves, the sync has already closed the admin console.
    if (!hasOtherRole && !isOwnMembership) navigation.goBack();
  }

  async function handleRemove(): Promise<void> {
    if (!(await confirmAction(t('removeConfirmation', { name, returnObjects: true })))) return;
    await removeMember.mutateAsync(request);
    showToast(t('removed'));
  }

  return (
    <ListSection
      title={t('access')}
      footer={promotionRefusal === 'unverified' ? t('unverifiedFooter') : undefined}
    >
      {!isAdmin && promotionRefusal === null && (
        <ListRow
          icon="shield-account-outline"
          title={t('promote')}
          hasChevron={false}
          onPress={handlePromote}
        />
      )}
      {isAdmin && (
        <ListRow isDestructive icon="shield-off-outline" title={t('demote')} onPress={handleDemote} />
      )}
      {!isOwnMembership && (
        <ListRow isDestructive icon="account-remove-outline" title={t('remove')} onPress={handleRemove} />
      )}
    </ListSection>
  );
}
