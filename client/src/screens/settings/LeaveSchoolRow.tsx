import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { useConfirm } from '../../components/feedback/useConfirm';
import { ListRow } from '../../components/lists/ListRow';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useApiMutation } from '../../hooks/useApiMutation';

export function LeaveSchoolRow(): ReactElement {
  const { t } = useTranslation('settings');
  const confirmAction = useConfirm();
  const leaveSchool = useApiMutation(membershipEndpoints.leaveSchool);
  const { schoolName } = useActiveMembership();

  async function handleLeave(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('leave.title', { schoolName }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
    });
    if (!isConfirmed) return;
    await leaveSchool.mutateAsync({});
    showToast(t('leave.done', { schoolName }));
  }

  return <ListRow icon="door-open" title={t('leave.action')} isDestructive onPress={handleLeave} />;
}
