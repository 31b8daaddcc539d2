import type { BellSchedule } from '@bellpack/domain/models/bellSchedule';
import { listSchoolPeriodGroups, listSchoolPeriodLabels } from '@bellpack/domain/schedule/courseProblems';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';

import type { SchoolContext } from '../../context';
import { loadSchoolCalendar, type SchoolCalendar } from '../calendar/loadSchoolCalendar';
import { getSchoolDate } from '../schools/schoolDate';

export interface SchoolSetup extends Omit<SchoolCalendar, 'calendarDays'> {
  today: CalendarDate;
}

export async function loadSchoolSetup(context: SchoolContext): Promise<SchoolSetup> {
  const today = getSchoolDate(context);
  return { ...(await loadSchoolCalendar(context, { startsOn: today, endsOn: today })), today };
}

export function listBellLabels(
  bellSchedules: readonly Pick<BellSchedule, 'periods'>[],
): Record<'period' | 'group', string[]> {
  const period = listSchoolPeriodLabels(bellSchedules);
  return { period, group: listSchoolPeriodGroups(bellSchedules, period) };
}
