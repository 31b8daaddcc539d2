import { type SetupChecklist, setupStepSchema } from '@bellpack/domain/api/schools';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Text } from '../../components/text/Text';

export function SetupProgress({ checklist }: { checklist: SetupChecklist }): ReactElement {
  const { t } = useTranslation('adminSchool');
  const stepCount = setupStepSchema.options.length;
  const doneCount = Object.values(checklist).filter(Boolean).length;
  return (
    <View className="gap-2">
      <View>
        <Text variant="heading">
          {t(doneCount === stepCount ? 'checklist.finished' : 'checklist.unfinished')}
        </Text>
        <Text variant="secondary">{t('checklist.progress', { doneCount, stepCount })}</Text>
      </View>
      <ProgressBar progress={doneCount / stepCount} accessibilityLabel={t('checklist.title')} />
    </View>
  );
}
