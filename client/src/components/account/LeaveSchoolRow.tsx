import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { showToast } from '../feedback/showToast';
import { ListRow } from '../lists/ListRow';

export function LeaveSchoolRow(): ReactElement {
  const { t } = useTranslation('settings');
  const leaveSchool = useConfirmedMutation(membershipEndpoints.leaveSchool);
  const { schoolName } = useActiveMembership();

  async function handleLeave(): Promise<void> {
    const confirmation = {
      title: t('leave.title', { schoolName }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
    };
    if (await leaveSchool({}, confirmation)) showToast(t('leave.done', { schoolName }));
  }

  return <ListRow icon="door-open" title={t('leave.action')} isDestructive onPress={handleLeave} />;
}
