import type { NotificationKind } from '@bellpack/domain/models/user';
import { CLUB_LEAD_MINUTES, EVENT_LEAD_MINUTES } from '@bellpack/domain/reminders/schoolReminders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/icons/Icon';
import { ReminderSwitchRow } from '../../components/lists/ReminderSwitchRow';
import { useAccountMutation } from '../../hooks/useAccountMutation';
import { useUser } from '../../hooks/useUser';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  class_start: 'clock-start',
  class_end: 'clock-end',
  club: 'account-group-outline',
  event: 'calendar-star-outline',
  announcement: 'bullhorn-outline',
  club_message: 'message-text-outline',
};

export function NotificationKindRow({ kind }: { kind: NotificationKind }): ReactElement {
  const { t } = useTranslation('reminders');
  const { disabledNotificationKinds } = useUser();
  const saveAccountMutation = useAccountMutation();

  return (
    <ReminderSwitchRow
      kind={kind}
      icon={KIND_ICONS[kind]}
      title={t(`kinds.${kind}`)}
      subtitle={t(`kindDetails.${kind}`, {
        clubLeadMinutes: CLUB_LEAD_MINUTES,
        eventLeadMinutes: EVENT_LEAD_MINUTES,
      })}
      value={!disabledNotificationKinds.includes(kind)}
      onValueChange={(isEnabled) =>
        saveAccountMutation({ type: 'setNotificationPreference', kind, isEnabled })
      }
    />
  );
}
