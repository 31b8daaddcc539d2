import type { EffectiveEntry } from '@bellpack/domain/schedule/effectiveEntries';
import { hasUnknownPeriod } from '@bellpack/domain/schedule/replaceObsoleteFields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorBar } from '../../components/display/ColorBar';
import { ListRow } from '../../components/lists/ListRow';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useMeetingFormatter } from '../../formatting/useMeetingFormatter';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { useAppNavigation } from '../../routes/navigation';

export function EntryRow({ entry }: { entry: EffectiveEntry }): ReactElement {
  const { t } = useTranslation('entries');
  const navigation = useAppNavigation();
  const formatMeeting = useMeetingFormatter();
  const { formatRoom, formatShortDate } = useFormatters();
  const today = useSchoolToday();
  const { school, bellSchedules } = useActiveSchool().schoolData;
  const { days } = entry;
  const hasRemovedPeriod = hasUnknownPeriod(entry, bellSchedules);
  const hasRemovedDays =
    days.kind === 'dayTypes' && !days.dayTypes.some((dayType) => school.dayTypes.includes(dayType));
  const [startsOn = today] = entry.dateRanges
    .filter((range) => range.endsOn >= today)
    .map((range) => range.startsOn)
    .sort();
  const subtitleLines = [
    joinDetails(formatMeeting(entry), formatRoom(entry.room)),
    startsOn > today && t('list.startsOn', { date: formatShortDate(startsOn) }),
    entry.courseId === null && (hasRemovedPeriod || hasRemovedDays) && t('list.unscheduled'),
  ];

  return (
    <ListRow
      leading={<ColorBar color={entry.color} />}
      title={entry.title}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      value={entry.courseId !== null && entry.isCustomized ? t('list.edited') : undefined}
      onPress={() => navigation.navigate('EditEntry', { entryId: entry.id })}
    />
  );
}
