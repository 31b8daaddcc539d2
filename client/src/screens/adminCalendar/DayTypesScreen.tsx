import { schoolEndpoints } from '@bellpack/domain/api/schools';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';

export function DayTypesScreen({ navigation }: AdminScreenProps<'DayTypes'>): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const query = useApiQuery(schoolEndpoints.getSchoolSettings, {});
  return (
    <QueryContent query={query}>
      {({ dayTypes, defaultDayType }) => (
        <Screen onRefresh={query.refetch}>
          <Button icon="plus" label={t('dayTypes.add')} onPress={() => navigation.navigate('EditDayType')} />
          <ListSection footer={t('dayTypes.footer')}>
            {dayTypes.map((dayType) => (
              <ListRow
                key={dayType}
                icon="tag-outline"
                title={dayType}
                subtitle={dayType === defaultDayType ? t('dayTypes.default') : undefined}
                onPress={() => navigation.navigate('EditDayType', { dayType })}
              />
            ))}
          </ListSection>
        </Screen>
      )}
    </QueryContent>
  );
}
