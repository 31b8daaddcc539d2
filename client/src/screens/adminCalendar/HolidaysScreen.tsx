import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ListSection } from '../../components/lists/ListSection';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { HolidayRow } from './HolidayRow';

export function HolidaysScreen({ navigation }: AdminScreenProps<'Holidays'>): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const query = useApiQuery(calendarEndpoints.listFeedHolidays, {});
  return (
    <QueryContent query={query}>
      {({ holidays }) => (
        <Screen onRefresh={query.refetch}>
          {holidays.length > 0 ? (
            <ListSection footer={t('holidays.footer')}>
              {holidays.map((holiday) => (
                <HolidayRow key={holiday.date} holiday={holiday} />
              ))}
            </ListSection>
          ) : (
            <EmptyState
              icon="flag-outline"
              title={t('holidays.emptyTitle')}
              message={t('holidays.emptyMessage')}
            />
          )}
          <Button
            variant="secondary"
            label={t('holidays.changeRegion')}
            onPress={() => navigation.navigate('SchoolSettings')}
          />
        </Screen>
      )}
    </QueryContent>
  );
}
