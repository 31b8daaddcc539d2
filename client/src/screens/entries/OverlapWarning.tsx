import type { EntryOverlap } from '@bellpack/domain/schedule/findOverlaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { useFormatters } from '../../formatting/useFormatters';

export function OverlapWarning({ overlaps }: { overlaps: EntryOverlap[] }): ReactElement | null {
  const { t } = useTranslation('entries');
  const { formatShortDate, formatTimeRange } = useFormatters();
  if (overlaps.length === 0) return null;

  const titles = overlaps.map(({ occurrence }) => occurrence.entry.title).join(', ');
  const overlapLines = overlaps.map(
    ({ date, occurrence }) =>
      `${occurrence.entry.title}: ${formatShortDate(date)}, ${formatTimeRange(occurrence)}`,
  );
  return (
    <Banner
      tone="warning"
      title={t('overlap.title', { titles })}
      message={[...overlapLines, t('overlap.canSave')].join('\n')}
    />
  );
}
