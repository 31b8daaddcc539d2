import { type EffectiveEntry, listDeletedEntries } from '@bellpack/domain/schedule/effectiveEntries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { GroupedList } from '../../components/lists/GroupedList';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useEffectiveEntries } from '../../hooks/useEffectiveEntries';
import { useRefresh } from '../../hooks/useRefresh';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import type { AppScreenProps } from '../../routes/navigation';
import { DeletedClassesSection } from './DeletedClassesSection';
import { EntryRow } from './EntryRow';
import { ResetScheduleButton } from './ResetScheduleButton';

export function EditScheduleScreen({ navigation }: AppScreenProps<'EditSchedule'>): ReactElement {
  const { t } = useTranslation('entries');
  const handleRefresh = useRefresh();
  const today = useSchoolToday();
  const { personalData, schoolData } = useActiveSchool();
  const hasRemainingDates = ({ dateRanges }: EffectiveEntry): boolean =>
    dateRanges.some(({ endsOn }) => endsOn >= today);
  const entries = useEffectiveEntries().filter(hasRemainingDates);
  const deletedEntries = listDeletedEntries(personalData.courses, personalData.entries, schoolData.terms);

  return (
    <GroupedList
      sections={[
        { title: t('list.classes'), items: entries.filter(({ courseId }) => courseId !== null) },
        { title: t('list.personal'), items: entries.filter(({ courseId }) => courseId === null) },
      ]}
      getItemKey={({ id }) => id}
      renderItem={(entry) => <EntryRow entry={entry} />}
      header={<Button icon="plus" label={t('list.add')} onPress={() => navigation.navigate('EditEntry')} />}
      footer={
        <>
          <DeletedClassesSection entries={deletedEntries.filter(hasRemainingDates)} />
          <ResetScheduleButton />
          <SyncFooter />
        </>
      }
      emptyState={
        <EmptyState
          icon="calendar-plus-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      }
      onRefresh={handleRefresh}
    />
  );
}
