import { needsRosterClaim } from '@bellpack/domain/today/memberViews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SetupPrompts } from '../../components/agenda/SetupPrompts';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useEffectiveEntries } from '../../hooks/useEffectiveEntries';
import { useAppNavigation } from '../../routes/navigation';

export function EmptyWeekState({ studentId }: { studentId?: string }): ReactElement {
  const { t } = useTranslation(['schedule', 'entries']);
  const navigation = useAppNavigation();
  const hasOwnEntries = useEffectiveEntries().length > 0;
  const school = useActiveSchool();

  if (studentId || hasOwnEntries) {
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('openCalendar'), onPress: () => navigation.navigate('Calendar') }}
      />
    );
  }

  const addAction = { label: t('entries:list.add'), onPress: () => navigation.navigate('EditEntry') };
  return (
    <>
      <EmptyState
        icon="calendar-plus-outline"
        title={t('emptyTitle')}
        message={t('noEntriesMessage')}
        // The prompt for the claim code has the same action.
        action={needsRosterClaim(school) ? undefined : addAction}
      />
      <SetupPrompts />
    </>
  );
}
