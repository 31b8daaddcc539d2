import { type AdminBellSchedule, bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { joinDetails } from '../../formatting/joinDetails';
import { useBellScheduleDescription } from '../../formatting/useBellScheduleDescription';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAdminNavigation } from '../../routes/navigation';
import { SetupReminder } from '../adminSchool/SetupReminder';

export function BellSchedulesTab(): ReactElement {
  const { t } = useTranslation('adminBells');
  const navigation = useAdminNavigation();
  const describeBellSchedule = useBellScheduleDescription();
  const query = useApiQuery(bellScheduleEndpoints.listBellSchedules, {});

  function renderRow(bellSchedule: AdminBellSchedule): ReactElement {
    return (
      <ListRow
        key={bellSchedule.id}
        icon={bellSchedule.isDefault ? 'star-outline' : 'bell-ring-outline'}
        title={bellSchedule.name}
        subtitle={joinDetails(describeBellSchedule(bellSchedule), bellSchedule.isDefault && t('default'))}
        onPress={() => navigation.navigate('EditBellSchedule', { bellScheduleId: bellSchedule.id })}
      />
    );
  }

  return (
    <QueryContent query={query}>
      {({ bellSchedules }) => (
        <Screen onRefresh={query.refetch}>
          <SetupReminder />
          <Button icon="plus" label={t('add')} onPress={() => navigation.navigate('EditBellSchedule')} />
          <ListSection>
            <ListRow
              icon="file-import-outline"
              title={t('import')}
              onPress={() => navigation.navigate('Import', { kind: 'bells' })}
            />
          </ListSection>
          {bellSchedules.length > 0 ? (
            <ListSection footer={t('listFooter')}>{bellSchedules.map(renderRow)}</ListSection>
          ) : (
            <EmptyState icon="bell-ring-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
          )}
        </Screen>
      )}
    </QueryContent>
  );
}
