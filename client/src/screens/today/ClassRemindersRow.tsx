import type { EffectiveEntry } from '@bellpack/domain/schedule/effectiveEntries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { joinDetails } from '../../formatting/joinDetails';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useUser } from '../../hooks/useUser';

export function ClassRemindersRow({ entry }: { entry: EffectiveEntry }): ReactElement {
  const { t } = useTranslation(['today', 'reminders']);
  const { disabledNotificationKinds } = useUser();
  const isPermissionMissing = useNotificationPermission().explanationKind !== null;

  function describeReminder(kind: 'class_start' | 'class_end'): string {
    const timing =
      entry.leadMinutes === 0
        ? t(`detail.${kind}.noLead`)
        : t(`detail.${kind}.lead`, { count: entry.leadMinutes });
    return joinDetails(timing, disabledNotificationKinds.includes(kind) && t('reminders:kindOff'));
  }

  if (!entry.remindStart && !entry.remindEnd) {
    return <ListRow icon="bell-off-outline" title={t('detail.noReminders')} />;
  }

  const descriptions = [
    entry.remindStart && describeReminder('class_start'),
    entry.remindEnd && describeReminder('class_end'),
  ];
  return (
    <ListRow
      icon={isPermissionMissing ? 'bell-off-outline' : 'bell-outline'}
      title={descriptions.filter(Boolean).join('\n')}
      subtitle={joinDetails(t('detail.reminders'), isPermissionMissing && t('reminders:off'))}
    />
  );
}
