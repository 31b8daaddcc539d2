import type { BellSchedule } from '../models/bellSchedule';
import type { CalendarDay } from '../models/calendar';
import type { School } from '../models/school';
import { type CalendarDate, type DateRange, isDateInRange, isWeekend } from '../time/calendarDate';

/** The parts of SchoolData that decide each date. */
export interface SchoolCalendarSource {
  school: Pick<School, 'defaultBellScheduleId' | 'defaultDayType'>;
  terms: DateRange[];
  bellSchedules: BellSchedule[];
  calendarDays: CalendarDay[];
}

/**
 * - `closed`: a CalendarDay has `noSchool`.
 * - `outOfTerm`: the school has terms and none contains the date.
 * - `weekend`: a Saturday or Sunday that is neither of these.
 */
type SchoolDayStatus = 'open' | 'closed' | 'outOfTerm' | 'weekend';

export interface SchoolDay {
  date: CalendarDate;
  status: SchoolDayStatus;
  /** Null unless `status` is `open`. */
  dayType: string | null;
  /** Null unless `status` is `open` and the school has a bell schedule for the date. */
  bellSchedule: BellSchedule | null;
  note: string | null;
}

function getDayStatus(
  terms: DateRange[],
  calendarDay: CalendarDay | undefined,
  date: CalendarDate,
): SchoolDayStatus {
  if (calendarDay) return calendarDay.noSchool ? 'closed' : 'open';
  if (terms.length > 0 && !terms.some((term) => isDateInRange(date, term))) return 'outOfTerm';
  return isWeekend(date) ? 'weekend' : 'open';
}

export function resolveSchoolDay(source: SchoolCalendarSource, date: CalendarDate): SchoolDay {
  const calendarDay = source.calendarDays.find((day) => day.date === date);
  const status = getDayStatus(source.terms, calendarDay, date);
  const note = calendarDay?.note ?? null;
  if (status !== 'open') return { date, status, dayType: null, bellSchedule: null, note };

  const bellScheduleId = calendarDay?.bellScheduleId ?? source.school.defaultBellScheduleId;
  return {
    date,
    status,
    dayType: calendarDay?.dayType ?? source.school.defaultDayType,
    bellSchedule: source.bellSchedules.find((bellSchedule) => bellSchedule.id === bellScheduleId) ?? null,
    note,
  };
}
