import type { BellScheduleInput } from '@bellpack/domain/api/bellSchedules';
import { suggestPeriod } from '@bellpack/domain/calendar/suggestPeriod';
import { MAX_PERIOD_COUNT } from '@bellpack/domain/models/bellSchedule';
import { compareTimeRanges, isEndAfterStart } from '@bellpack/domain/time/wallClockTime';
import type { ReactElement } from 'react';
import { type Control, type UseFieldArrayReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useFormatters } from '../../formatting/useFormatters';
import { PeriodRow } from './PeriodRow';

interface PeriodListProps {
  control: Control<BellScheduleInput>;
  periodArray: UseFieldArrayReturn<BellScheduleInput, 'periods'>;
}

export function PeriodList({
  control,
  periodArray: { fields, append, remove },
}: PeriodListProps): ReactElement {
  const { t } = useTranslation(['adminBells', 'common']);
  const { formatPeriod, formatTimeRange } = useFormatters();
  const periods = useWatch({ control, name: 'periods' });
  const nextPeriod = suggestPeriod(
    periods.filter(isEndAfterStart).sort(compareTimeRanges),
    t('common:period', { label: 1 }),
  );

  return (
    <>
      <ListSection title={t('periods')}>
        {fields.map((field, index) => (
          <PeriodRow
            key={field.id}
            control={control}
            index={index}
            period={periods[index] ?? field}
            isInitiallyExpanded={fields.length === 1 || field.label === ''}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
      </ListSection>
      {fields.length < MAX_PERIOD_COUNT && (
        <ListSection footer={t('periodsFooter')}>
          <ListRow
            icon="plus"
            title={t('addSuggestedPeriod', { label: formatPeriod(nextPeriod.label) })}
            subtitle={formatTimeRange(nextPeriod)}
            hasChevron={false}
            onPress={() => append(nextPeriod, { shouldFocus: false })}
          />
          <ListRow
            icon="plus"
            title={t('addOtherPeriod')}
            hasChevron={false}
            onPress={() => append({ ...nextPeriod, label: '' })}
          />
        </ListSection>
      )}
    </>
  );
}
