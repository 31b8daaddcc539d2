import type { NotificationData } from '../links/notificationData';
import type { Club } from '../models/club';
import type { SchoolEvent } from '../models/event';
import type { School } from '../models/school';
import type { SchoolData, SchoolSnapshot } from '../models/syncData';
import type { ReminderKind } from '../models/user';
import { listClubOccurrences } from '../schedule/clubOccurrences';
import { type EffectiveEntry, listEffectiveEntries } from '../schedule/effectiveEntries';
import { listEntryOccurrences } from '../schedule/resolveDaySchedule';
import { resolveSchoolDay, type SchoolDay } from '../schedule/resolveSchoolDay';
import { type CalendarDate, type DateRange, listDatesInRange } from '../time/calendarDate';
import { convertToInstant, convertToLocalDateTime, MILLISECONDS_PER_MINUTE } from '../time/timezone';
import type { WallClockTime } from '../time/wallClockTime';
import { buildReminderIdentifier } from './reminderIdentifier';

export const CLUB_LEAD_MINUTES = 10;
export const EVENT_LEAD_MINUTES = 30;
export const ALL_DAY_EVENT_REMINDER_TIME: WallClockTime = '07:00';

export interface Reminder {
  identifier: string;
  kind: ReminderKind;
  fireAt: Date;
  school: School;
  /** The name of the class, club or event. */
  title: string;
  location: string;
  /** The school-local date of the class, meeting or event. */
  date: CalendarDate;
  /** The start, or the end if `kind` is `class_end`. Null for an all-day event. */
  time: WallClockTime | null;
  data: NotificationData;
}

function subtractMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() - minuteCount * MILLISECONDS_PER_MINUTE);
}

function listClassReminders(schoolData: SchoolData, entry: EffectiveEntry, day: SchoolDay): Reminder[] {
  const { school } = schoolData;

  function buildClassReminder(kind: ReminderKind, time: WallClockTime): Reminder {
    const fireAt = subtractMinutes(convertToInstant(day.date, time, school.timezone), entry.leadMinutes);
    return {
      identifier: buildReminderIdentifier(`${kind}:${entry.id}`, fireAt),
      kind,
      fireAt,
      school,
      title: entry.title,
      location: entry.room,
      date: day.date,
      time,
      data: { type: 'class', schoolId: school.id, entryId: entry.id, date: day.date },
    };
  }

  const reminders: Reminder[] = [];
  for (const { start, end } of listEntryOccurrences(schoolData, entry, day)) {
    if (entry.remindStart) reminders.push(buildClassReminder('class_start', start));
    if (entry.remindEnd) reminders.push(buildClassReminder('class_end', end));
  }
  return reminders;
}

function listClubReminders(school: School, clubs: readonly Club[], day: SchoolDay): Reminder[] {
  return listClubOccurrences(clubs, day).map(({ club, start, location }) => {
    const fireAt = subtractMinutes(convertToInstant(day.date, start, school.timezone), CLUB_LEAD_MINUTES);
    return {
      identifier: buildReminderIdentifier(`club:${club.id}`, fireAt),
      kind: 'club',
      fireAt,
      school,
      title: club.name,
      location,
      date: day.date,
      time: start,
      data: { type: 'club', schoolId: school.id, clubId: club.id },
    };
  });
}

export function buildEventReminder(school: School, event: SchoolEvent): Reminder {
  const { date, time } = event.allDay
    ? { date: event.startsOn, time: null }
    : convertToLocalDateTime(new Date(event.startsAt), school.timezone);
  const fireAt = event.allDay
    ? convertToInstant(date, ALL_DAY_EVENT_REMINDER_TIME, school.timezone)
    : subtractMinutes(new Date(event.startsAt), EVENT_LEAD_MINUTES);
  return {
    identifier: buildReminderIdentifier(`event:${event.id}`, fireAt),
    kind: 'event',
    fireAt,
    school,
    title: event.title,
    location: event.location,
    date,
    time,
    data: { type: 'event', schoolId: school.id, eventId: event.id },
  };
}

/**
 * Returns the member's reminders whose `date` is in `dateRange`, unsorted. A closed day suppresses
 * every kind. A day outside every term suppresses class and club reminders.
 */
export function listSchoolReminders(
  { schoolData, personalData }: SchoolSnapshot,
  dateRange: DateRange,
): Reminder[] {
  const { school } = schoolData;
  const days = listDatesInRange(dateRange)
    .filter((date) => date <= schoolData.calendarWindow.endsOn)
    .map((date) => resolveSchoolDay(schoolData, date))
    .filter((day) => day.status !== 'closed');
  const entries = listEffectiveEntries(personalData.courses, personalData.entries, schoolData.terms);
  const clubs = schoolData.clubs.filter((club) =>
    personalData.clubMemberships.some(({ clubId, remind }) => remind && clubId === club.id),
  );

  const reminders = schoolData.events
    .filter((event) => personalData.reminderEventIds.includes(event.id))
    .map((event) => buildEventReminder(school, event))
    .filter((reminder) => days.some((day) => day.date === reminder.date));
  for (const day of days) {
    if (day.status === 'outOfTerm') continue;
    for (const entry of entries) reminders.push(...listClassReminders(schoolData, entry, day));
    reminders.push(...listClubReminders(school, clubs, day));
  }
  return reminders;
}
