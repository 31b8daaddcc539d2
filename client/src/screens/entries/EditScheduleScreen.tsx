import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { GroupedList } from '../../components/lists/GroupedList';
import { useEffectiveEntries } from '../../hooks/useEffectiveEntries';
import { useRefresh } from '../../hooks/useRefresh';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import type { AppScreenProps } from '../../routes/navigation';
import { EntryRow } from './EntryRow';
import { ResetScheduleButton } from './ResetScheduleButton';

export function EditScheduleScreen({ navigation }: AppScreenProps<'EditSchedule'>): ReactElement {
  const { t } = useTranslation('entries');
  const { handleRefresh } = useRefresh();
  const today = useSchoolToday();
  const entries = useEffectiveEntries().filter(({ dateRanges }) =>
    dateRanges.some(({ endsOn }) => endsOn >= today),
  );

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
