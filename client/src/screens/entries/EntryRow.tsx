import type { EffectiveEntry } from '@bellpack/domain/schedule/effectiveEntries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorBar } from '../../components/display/ColorBar';
import { ListRow } from '../../components/lists/ListRow';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { useAppNavigation } from '../../routes/navigation';
import { useMeetingFormatter } from './useMeetingFormatter';

export function EntryRow({ entry }: { entry: EffectiveEntry }): ReactElement {
  const { t } = useTranslation('entries');
  const navigation = useAppNavigation();
  const formatMeeting = useMeetingFormatter();
  const { formatRoom, formatShortDate } = useFormatters();
  const today = useSchoolToday();
  const [startsOn = today] = entry.dateRanges
    .filter((range) => range.endsOn >= today)
    .map((range) => range.startsOn)
    .sort();
  const details = joinDetails(formatMeeting(entry), formatRoom(entry.room));

  return (
    <ListRow
      leading={<ColorBar color={entry.color} />}
      title={entry.title}
      subtitle={
        startsOn > today ? `${details}\n${t('list.startsOn', { date: formatShortDate(startsOn) })}` : details
      }
      value={entry.courseId !== null && entry.isCustomized ? t('list.edited') : undefined}
      onPress={() => navigation.navigate('EditEntry', { entryId: entry.id })}
    />
  );
}
