import { addCalendarDays, isDateInRange } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';

import { MissingDatesNotice } from '../../components/calendar/MissingDatesNotice';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { Screen } from '../../components/layout/Screen';
import { useCalendarRange } from '../../hooks/useCalendarRange';
import { useRefresh } from '../../hooks/useRefresh';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { DayOverview } from './DayOverview';
import { TodayHeader } from './TodayHeader';

/** The days to request after today if `calendarWindow` ends earlier, so that the next school day is known. */
const LOOKAHEAD_DAY_COUNT = 120;

export function TodayScreen(): ReactElement {
  const handleRefresh = useRefresh();
  const today = useSchoolToday();
  const { schoolData, missingDatesQuery } = useCalendarRange({
    startsOn: today,
    endsOn: addCalendarDays(today, LOOKAHEAD_DAY_COUNT),
  });

  return (
    <Screen onRefresh={handleRefresh}>
      <TodayHeader />
      <TimezoneBanner />
      {isDateInRange(today, schoolData.calendarWindow) && (
        <DayOverview schoolData={schoolData} today={today} />
      )}
      {missingDatesQuery && <MissingDatesNotice query={missingDatesQuery} />}
      <SyncFooter />
    </Screen>
  );
}
