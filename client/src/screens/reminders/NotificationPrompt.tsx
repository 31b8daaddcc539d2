import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../providers/ServicesProvider';
import { PermissionBanner } from './PermissionBanner';
import { useExactAlarmSettings } from './useExactAlarmSettings';

/** Prompts for the notification permission, then for exact alarms. A dismissal is stored on the device. */
export function NotificationPrompt(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { dismissPrompt } = useServices().notificationPermission;
  const { isGranted, explanationKind, dismissedPrompts } = useNotificationPermission();
  const openExactAlarmSettings = useExactAlarmSettings();

  if (explanationKind && !dismissedPrompts.includes(explanationKind)) {
    return <PermissionBanner onDismiss={() => dismissPrompt(explanationKind)} />;
  }
  if (!isGranted || !openExactAlarmSettings || dismissedPrompts.includes('exactAlarm')) return null;

  return (
    <Banner
      icon="alarm"
      title={t('prompts.exactAlarm.title')}
      message={t('prompts.exactAlarm.message')}
      action={{ label: t('openSettings'), onPress: openExactAlarmSettings }}
      secondaryAction={{ label: t('notNow'), onPress: () => dismissPrompt('exactAlarm') }}
    />
  );
}
