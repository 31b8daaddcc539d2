import type { NotificationKind } from '@bellpack/domain/models/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUser } from '../../hooks/useUser';
import { useServices } from '../../providers/ServicesProvider';
import { useConfirm } from '../feedback/useConfirm';
import type { IconName } from '../icons/Icon';
import { SwitchRow } from './SwitchRow';

interface ReminderSwitchRowProps {
  kind: NotificationKind;
  title: string;
  /** Is replaced by the reason while a notification of `kind` cannot arrive. */
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onValueChange: (value: boolean) => unknown;
}

/** The choice is saved with or without the permission. Switching on also offers to grant a missing one. */
export function ReminderSwitchRow({
  kind,
  title,
  subtitle,
  icon = 'bell-outline',
  value,
  onValueChange,
}: ReminderSwitchRowProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { dismissPrompt, enableNotifications } = useServices().notificationPermission;
  const { explanationKind, actionKey, dismissedPrompts } = useNotificationPermission();
  const confirmAction = useConfirm();
  const isKindDisabled = useUser().disabledNotificationKinds.includes(kind);

  function getSubtitle(): string | undefined {
    if (explanationKind) return t('off');
    return value && isKindDisabled ? t('kindOff') : subtitle;
  }

  async function offerPermission(): Promise<void> {
    if (!explanationKind) return;
    if (explanationKind === 'denied') {
      if (dismissedPrompts.includes('denied')) return;
      await dismissPrompt('denied');
    }
    const isAccepted = await confirmAction({
      title: t(`prompts.${explanationKind}.title`),
      message: t(`prompts.${explanationKind}.message`),
      confirmLabel: t(actionKey),
      cancelLabel: t('notNow'),
      isDestructive: false,
    });
    if (isAccepted) await enableNotifications();
  }

  async function handleValueChange(isEnabled: boolean): Promise<void> {
    await onValueChange(isEnabled);
    if (isEnabled) await offerPermission();
  }

  return (
    <SwitchRow
      title={title}
      subtitle={getSubtitle()}
      icon={icon}
      value={value}
      onValueChange={handleValueChange}
    />
  );
}
