import type { SchoolData } from '@bellpack/domain/models/syncData';
import { listClubOccurrences, listMemberClubs } from '@bellpack/domain/schedule/clubOccurrences';
import { filterEventsByDate } from '@bellpack/domain/schedule/eventDates';
import type { SchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubMeetingRow } from '../../components/agenda/ClubMeetingRow';
import { DayEventRow } from '../../components/agenda/DayEventRow';
import { ListSection } from '../../components/lists/ListSection';
import { useActiveSchool } from '../../hooks/useActiveSchool';

interface ActivitiesSectionProps {
  schoolData: SchoolData;
  day: SchoolDay;
}

export function ActivitiesSection({ schoolData, day }: ActivitiesSectionProps): ReactElement | null {
  const { t } = useTranslation('today');
  const clubOccurrences = listClubOccurrences(listMemberClubs(useActiveSchool()), day);
  const events = filterEventsByDate(schoolData.events, day.date, schoolData.school.timezone);
  if (clubOccurrences.length === 0 && events.length === 0) return null;

  return (
    <ListSection title={t('activities')}>
      {clubOccurrences.map((occurrence, index) => (
        <ClubMeetingRow key={index} occurrence={occurrence} />
      ))}
      {events.map((event) => (
        <DayEventRow key={event.id} event={event} date={day.date} />
      ))}
    </ListSection>
  );
}
