import type { SchoolData } from '@bellpack/domain/models/syncData';
import { filterEventsByDate } from '@bellpack/domain/schedule/eventDates';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';

import { BellList } from '../../components/agenda/BellList';
import { DayEventRow } from '../../components/agenda/DayEventRow';
import { DayHeading } from '../../components/calendar/DayHeading';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { ListSection } from '../../components/lists/ListSection';

interface SelectedDayDetailsProps {
  schoolData: SchoolData;
  date: CalendarDate;
}

export function SelectedDayDetails({ schoolData, date }: SelectedDayDetailsProps): ReactElement {
  const day = resolveSchoolDay(schoolData, date);
  const events = filterEventsByDate(schoolData.events, date, schoolData.school.timezone);

  return (
    <>
      <DayHeading day={day} variant="title" />
      <TimezoneBanner />
      {events.length > 0 && (
        <ListSection>
          {events.map((event) => (
            <DayEventRow key={event.id} event={event} date={date} />
          ))}
        </ListSection>
      )}
      <BellList day={day} />
    </>
  );
}
