import type { CalendarDay } from '../models/calendar';
import type { SchoolCalendarSource } from '../schedule/resolveSchoolDay';
import { isWeekend, listDatesInRange } from '../time/calendarDate';
import type { DayEdit } from './calendarInputs';
import { buildDefaultDay, filterDaysByRange, listOpenDays } from './openDays';

function listEditedDays(source: SchoolCalendarSource, edit: DayEdit): CalendarDay[] {
  const calendarDays = filterDaysByRange(source.calendarDays, edit);
  if (edit.startsOn === edit.endsOn) return [calendarDays[0] ?? buildDefaultDay(edit.startsOn)];
  if (!edit.noSchool) return listOpenDays(source, edit);

  // A noSchool day suppresses every reminder, so a weekend without a calendar day is not written.
  return listDatesInRange(edit).flatMap((date) => {
    const calendarDay = calendarDays.find((day) => day.date === date);
    if (calendarDay) return [calendarDay];
    return isWeekend(date) ? [] : [buildDefaultDay(date)];
  });
}

function applyDayEdit(day: CalendarDay, edit: DayEdit): CalendarDay {
  const keptNote = day.noSchool === edit.noSchool ? day.note : null;
  const { noSchool, dayType = day.dayType, bellScheduleId = day.bellScheduleId, note = keptNote } = edit;
  const editedDay = { ...buildDefaultDay(day.date), noSchool, note: note || null };
  return noSchool ? editedDay : { ...editedDay, dayType, bellScheduleId };
}

/** Returns the admin days that `edit` writes. Only an edit of a single date can open a day off. */
export function planDayEdit(source: SchoolCalendarSource, edit: DayEdit): CalendarDay[] {
  return listEditedDays(source, edit).map((day) => applyDayEdit(day, edit));
}
