import type { SchoolData } from '@bellpack/domain/models/syncData';
import { resolveSchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { hasOwnSchedule } from '@bellpack/domain/today/memberViews';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { SetupPrompts } from '../../components/agenda/SetupPrompts';
import { DayHeading } from '../../components/calendar/DayHeading';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { NotificationPrompt } from '../reminders/NotificationPrompt';
import { ActivitiesSection } from './ActivitiesSection';
import { CurrentStatusSection } from './CurrentStatusSection';
import { NextSchoolDaySection } from './NextSchoolDaySection';
import type { PersonDayProps } from './personDayProps';
import { UpNextSection } from './UpNextSection';

interface DayOverviewProps {
  schoolData: SchoolData;
  today: CalendarDate;
}

/** Every person's current status precedes the lists, so that a parent sees all children without scrolling. */
export function DayOverview({ schoolData, today }: DayOverviewProps): ReactElement {
  const school = useActiveSchool();
  const day = resolveSchoolDay(schoolData, today);
  const { linkedStudents } = school.personalData;
  const isOwnDayShown = hasOwnSchedule(school);
  const personCount = linkedStudents.length + (isOwnDayShown ? 1 : 0);

  function renderForEachPerson(Section: ComponentType<PersonDayProps>): ReactElement {
    const props = { schoolData, hasMultiplePeople: personCount > 1 };
    return (
      <>
        {isOwnDayShown && <Section {...props} />}
        {linkedStudents.map((student) => (
          <Section key={student.rosterEntryId} student={student} {...props} />
        ))}
      </>
    );
  }

  return (
    <>
      <View className="gap-3">
        <DayHeading day={day} variant="title" />
        {renderForEachPerson(CurrentStatusSection)}
      </View>
      <SetupPrompts />
      <NotificationPrompt />
      {renderForEachPerson(UpNextSection)}
      <ActivitiesSection schoolData={schoolData} day={day} />
      {renderForEachPerson(NextSchoolDaySection)}
    </>
  );
}
