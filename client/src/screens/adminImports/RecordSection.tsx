import type { RecordList, RecordSummary } from '@bellpack/domain/imports/importReport';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';

interface RecordSectionProps {
  title?: string;
  list: RecordList;
}

export function RecordSection({ title, list }: RecordSectionProps): ReactElement {
  const { t } = useTranslation('adminImports');
  const { formatFullDate, formatPeriod, formatTimeRange } = useFormatters();
  const remainingCount = list.count - list.records.length;

  function describeRecord({ detail, startsOn, endsOn, periods }: RecordSummary): string {
    if (periods) {
      return periods
        .map((period) => joinDetails(formatPeriod(period.label), formatTimeRange(period), period.periodGroup))
        .join('\n');
    }
    const dates = [...new Set([startsOn, endsOn])].flatMap((date) => (date ? [formatFullDate(date)] : []));
    return joinDetails(dates.join(' – '), detail);
  }

  return (
    <ListSection title={title} footer={remainingCount > 0 ? t('remaining', { remainingCount }) : undefined}>
      {list.records.map((record, index) => (
        <ListRow key={index} title={record.label} subtitle={describeRecord(record)} />
      ))}
    </ListSection>
  );
}
