import type { SchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useSchoolNow } from '../../hooks/useSchoolNow';
import { Banner } from '../feedback/Banner';
import { ListRow } from '../lists/ListRow';
import { ListSection } from '../lists/ListSection';
import { getPeriodIcon } from './getPeriodIcon';

/** The name and periods of the bell schedule of `day`, with the running periods marked. */
export function BellList({ day }: { day: SchoolDay }): ReactElement {
  const { t } = useTranslation('bells');
  const { formatPeriod, formatTimeRange } = useFormatters();
  const now = useSchoolNow();
  if (!day.bellSchedule) return <Banner icon="bell-off-outline" message={t(`noBells.${day.status}`)} />;

  return (
    <ListSection title={t('scheduleName', { name: day.bellSchedule.name })}>
      {day.bellSchedule.periods.map((period, index) => {
        const isRunning = day.date === now.date && period.start <= now.time && now.time < period.end;
        return (
          <ListRow
            key={index}
            icon={getPeriodIcon(period.label)}
            title={formatPeriod(period.label)}
            subtitle={joinDetails(formatTimeRange(period), period.periodGroup)}
            badge={isRunning ? t('now') : undefined}
          />
        );
      })}
    </ListSection>
  );
}
