import { reminderKindSchema } from '@bellpack/domain/models/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncFooter } from '../../components/feedback/SyncFooter';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { Screen } from '../../components/layout/Screen';
import { ListSection } from '../../components/lists/ListSection';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { NotificationKindRow } from './NotificationKindRow';
import { PermissionBanner } from './PermissionBanner';
import { ReminderStatusSection } from './ReminderStatusSection';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation('reminders');
  const { isGranted } = useNotificationPermission();

  return (
    <Screen>
      <PermissionBanner />
      {isGranted && <TimezoneBanner />}
      <ListSection title={t('settings.reminders')}>
        {reminderKindSchema.options.map((kind) => (
          <NotificationKindRow key={kind} kind={kind} />
        ))}
      </ListSection>
      <ListSection title={t('settings.messages')}>
        <NotificationKindRow kind="announcement" />
        <NotificationKindRow kind="club_message" />
      </ListSection>
      {isGranted && <ReminderStatusSection />}
      <SyncFooter />
    </Screen>
  );
}
