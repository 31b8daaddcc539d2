import type { EntryOverlap } from '@bellpack/domain/schedule/findOverlaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useFormatters } from '../../formatting/useFormatters';

export function OverlapWarning({ overlaps }: { overlaps: EntryOverlap[] }): ReactElement | null {
  const { t } = useTranslation('entries');
  const { formatTimeRange, formatWeekdayDate } = useFormatters();
  if (overlaps.length === 0) return null;

  const overlapLines = overlaps.map(({ date, occurrence }) =>
    t('overlap.line', {
      title: occurrence.entry.title,
      date: formatWeekdayDate(date),
      times: formatTimeRange(occurrence),
    }),
  );
  return <Banner tone="warning" message={[...overlapLines, t('overlap.canSave')].join('\n')} />;
}
