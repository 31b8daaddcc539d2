import type { ReactElement } from 'react';

import { SyncFooter } from '../../components/feedback/SyncFooter';
import { Screen } from '../../components/layout/Screen';
import { useRefresh } from '../../hooks/useRefresh';
import { WeekListDay } from './WeekListDay';
import type { WeekViewProps } from './weekViewProps';

/** Replaces WeekGrid at text sizes that do not fit its columns. */
export function WeekList({ columns, studentId, notices }: WeekViewProps): ReactElement {
  const handleRefresh = useRefresh();

  return (
    <Screen onRefresh={handleRefresh}>
      {notices}
      {columns.map(
        ({ date, day, blocks }) =>
          day && <WeekListDay key={date} day={day} blocks={blocks} studentId={studentId} />,
      )}
      <SyncFooter />
    </Screen>
  );
}
