import { getLocalDate } from '@bellpack/domain/time/timezone';
import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { BellSchedule } from '@bellpack/domain/models/bellSchedule';

import type { SchoolContext } from '../../context';
import { listDistinct } from '../../imports/collections';
import { loadSchoolCalendar, type SchoolCalendar } from '../calendar/loadSchoolCalendar';

export interface SchoolSetup extends Omit<SchoolCalendar, 'calendarDays'> {
  today: CalendarDate;
}

export async function loadSchoolSetup(context: SchoolContext): Promise<SchoolSetup> {
  const today = getLocalDate(context.clock.getNow(), context.timezone);
  return { ...(await loadSchoolCalendar(context, { startsOn: today, endsOn: today })), today };
}

export function listBellLabels(
  bellSchedules: readonly Pick<BellSchedule, 'periods'>[],
): Record<'period' | 'group', string[]> {
  const periods = bellSchedules.flatMap((bellSchedule) => bellSchedule.periods);
  return {
    period: listDistinct(periods.map(({ label }) => label)),
    group: listDistinct(periods.flatMap(({ periodGroup }) => periodGroup ?? [])),
  };
}
