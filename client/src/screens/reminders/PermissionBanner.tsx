import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../providers/ServicesProvider';

/** Explains a missing notification permission and has the button that requests it. */
export function PermissionBanner({ onDismiss }: { onDismiss?: () => unknown }): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { notificationPermission } = useServices();
  const { explanationKind, actionKey } = useNotificationPermission();
  if (!explanationKind) return null;

  return (
    <Banner
      icon={explanationKind === 'denied' ? 'bell-off-outline' : 'bell-ring-outline'}
      title={t(`prompts.${explanationKind}.title`)}
      message={t(`prompts.${explanationKind}.message`)}
      action={{ label: t(actionKey), onPress: notificationPermission.enableNotifications }}
      secondaryAction={onDismiss && { label: t('notNow'), onPress: onDismiss }}
    />
  );
}
