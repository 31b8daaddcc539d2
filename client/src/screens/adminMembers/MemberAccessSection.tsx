import { findPromotionRefusal, type Member, memberEndpoints } from '@bellpack/domain/api/members';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';

export function MemberAccessSection({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation('adminMembers');
  const closeWithToast = useCloseWithToast();
  const promoteMember = useConfirmedMutation(memberEndpoints.promoteMember);
  const demoteMember = useConfirmedMutation(memberEndpoints.demoteMember);
  const removeMember = useConfirmedMutation(memberEndpoints.removeMember);
  const isOwnMembership = useActiveMembership().id === member.id;
  const { name, email, roles } = member;
  const request = { params: { membershipId: member.id } };
  const isAdmin = roles.includes('admin');
  const promotionRefusal = isAdmin ? null : findPromotionRefusal(member);

  async function handlePromote(): Promise<void> {
    const confirmation = t('promoteConfirmation', { name, email, returnObjects: true });
    const isPromoted = await promoteMember(request, { ...confirmation, isDestructive: false });
    if (isPromoted) showToast(t('promoted', { name }));
  }

  async function handleDemote(): Promise<void> {
    const hasOtherRole = roles.length > 1;
    const confirmation = t('demoteConfirmation', { name, returnObjects: true });
    const message = hasOtherRole ? confirmation.message : t('demoteOnlyRoleMessage');
    if (!(await demoteMember(request, { ...confirmation, message }))) return;
    // When the user demotes themselves, the sync has already closed the admin console.
    if (hasOtherRole || isOwnMembership) showToast(t('demoted'));
    else closeWithToast(t('demoted'));
  }

  async function handleRemove(): Promise<void> {
    const confirmation = t('removeConfirmation', { name, returnObjects: true });
    if (await removeMember(request, confirmation)) showToast(t('removed'));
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
