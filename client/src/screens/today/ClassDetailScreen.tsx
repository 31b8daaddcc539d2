import { replaceObsoleteFields } from '@bellpack/domain/schedule/replaceObsoleteFields';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { EmptyScreen } from '../../components/feedback/EmptyScreen';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useEffectiveEntries } from '../../hooks/useEffectiveEntries';
import { useRefresh } from '../../hooks/useRefresh';
import type { AppScreenProps } from '../../routes/navigation';
import { ClassFactsSection } from './ClassFactsSection';
import { ClassSummary } from './ClassSummary';

export function ClassDetailScreen({ route, navigation }: AppScreenProps<'ClassDetail'>): ReactElement {
  const { entryId, date, studentId } = route.params;
  const { t } = useTranslation(['today', 'common']);
  const handleRefresh = useRefresh();
  const { schoolData, personalData } = useActiveSchool();
  const student = personalData.linkedStudents.find(({ rosterEntryId }) => rosterEntryId === studentId);
  const entry = useEffectiveEntries(studentId).find(({ id }) => id === entryId);

  if (!entry) {
    return (
      <EmptyScreen
        icon="calendar-remove-outline"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
        action={{ label: t('common:actions.close'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen onRefresh={handleRefresh}>
      {!student && (
        <ScreenHeader>
          <IconButton
            icon="pencil-outline"
            accessibilityLabel={t('common:actions.edit')}
            onPress={() => navigation.navigate('EditEntry', { entryId })}
          />
        </ScreenHeader>
      )}
      <TimezoneBanner />
      <ClassSummary entry={entry} date={date} />
      <ClassFactsSection
        entry={replaceObsoleteFields(schoolData, entry, resolveSchoolDay(schoolData, date))}
        student={student}
      />
      <SyncFooter />
    </Screen>
  );
}
