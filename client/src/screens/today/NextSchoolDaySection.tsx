import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AgendaRow } from '../../components/agenda/AgendaRow';
import { DayHeading } from '../../components/calendar/DayHeading';
import { ListSection } from '../../components/lists/ListSection';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import type { PersonDayProps } from './personDayProps';
import { useDayState } from './useDayState';

export function NextSchoolDaySection({
  schoolData,
  student,
  hasMultiplePeople,
}: PersonDayProps): ReactElement | null {
  const { t } = useTranslation('today');
  const { formatRelativeDate } = useFormatters();
  const { today, nextSchoolDay } = useDayState(schoolData, student?.rosterEntryId);
  if (!nextSchoolDay) return null;

  const { date, items } = nextSchoolDay;
  return (
    <View className="gap-2">
      <DayHeading
        day={nextSchoolDay}
        title={joinDetails(
          formatRelativeDate(date, today.date),
          hasMultiplePeople && (student?.name ?? t('ownName')),
        )}
      />
      <ListSection>
        {items.map((item, index) => (
          <AgendaRow key={index} item={item} date={date} studentId={student?.rosterEntryId} />
        ))}
      </ListSection>
    </View>
  );
}
