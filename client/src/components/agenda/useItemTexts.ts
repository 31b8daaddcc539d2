import type { AgendaItem } from '@bellpack/domain/today/dayAgenda';
import { isClassPeriodLabel } from '@bellpack/domain/today/periodLabels';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../formatting/useFormatters';

interface ItemTexts {
  title: string;
  period?: string;
  room?: string;
  teacherName?: string;
  /** "Time not confirmed", "Free period" or a period group. */
  remark?: string;
}

export function useItemTexts(item: AgendaItem): ItemTexts {
  const { t } = useTranslation('today');
  const { formatPeriod, formatRoom } = useFormatters();

  switch (item.kind) {
    case 'class':
      return {
        title: item.entry.title,
        period: formatPeriod(item.periodLabel ?? ''),
        room: formatRoom(item.entry.room),
        teacherName: item.entry.teacherName,
        remark: item.isTimeConfirmed ? undefined : t('timeNotConfirmed'),
      };
    case 'freePeriod':
      return {
        title: formatPeriod(item.label),
        remark: isClassPeriodLabel(item.label) ? t('freePeriod') : undefined,
      };
    case 'bell':
      return { title: formatPeriod(item.label), remark: item.periodGroup ?? undefined };
  }
}
