import { countScheduleChanges } from '@bellpack/domain/schedule/scheduleChanges';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { showToast } from '../../components/feedback/showToast';
import { useConfirm } from '../../components/feedback/useConfirm';
import { Text } from '../../components/text/Text';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useSchoolMutation } from '../../hooks/useSchoolMutation';

export function ResetScheduleButton(): ReactElement {
  const { t } = useTranslation('entries');
  const confirmAction = useConfirm();
  const saveSchoolMutation = useSchoolMutation();
  const { editedCourseCount, hiddenCourseCount, personalEntryCount } = countScheduleChanges(
    useActiveSchool().personalData,
  );
  const consequences = [
    editedCourseCount > 0 && t('reset.edited', { count: editedCourseCount }),
    personalEntryCount > 0 && t('reset.personal', { count: personalEntryCount }),
    hiddenCourseCount > 0 && t('reset.hidden', { count: hiddenCourseCount }),
  ].filter(Boolean);
  const hasChanges = consequences.length > 0;

  async function resetSchedule(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('reset.title'),
      message: consequences.join(' '),
      confirmLabel: t('reset.confirm'),
    });
    if (isConfirmed && (await saveSchoolMutation({ type: 'resetSchedule' }))) showToast(t('reset.done'));
  }

  return (
    <View className="gap-1.5">
      <Button
        variant="destructive"
        icon="restore"
        label={t('reset.action')}
        isDisabled={!hasChanges}
        onPress={resetSchedule}
      />
      <Text variant="secondary" className="text-center">
        {t(hasChanges ? 'reset.hint' : 'reset.noChanges')}
      </Text>
    </View>
  );
}
