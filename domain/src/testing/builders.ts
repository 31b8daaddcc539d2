// Builders of valid domain records for tests. Each takes the fields that a test overrides.
import type { BellSchedule, Period } from '../models/bellSchedule';
import type { CalendarDay } from '../models/calendar';
import type { Club, ClubMeeting } from '../models/club';
import type { Course, CourseMeeting } from '../models/course';
import type { SchoolEvent } from '../models/event';
import { type Membership, roleSchema } from '../models/membership';
import type { EntryFields, ScheduleEntry } from '../models/scheduleEntry';
import type { School, Term } from '../models/school';
import type { PersonalData, SchoolData, SchoolSnapshot } from '../models/syncData';
import type { User } from '../models/user';
import { DEFAULT_ENTRY_REMINDERS } from '../schedule/effectiveEntries';

type TimedEvent = Extract<SchoolEvent, { allDay: false }>;
type AllDayEvent = Extract<SchoolEvent, { allDay: true }>;

const DATA_WINDOW = { startsOn: '2026-01-01', endsOn: '2028-12-31' };

let idCount = 0;

/** Returns a new id on each call. */
export function createTestId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
}

export function buildPeriod(
  label: string,
  start: string,
  end: string,
  periodGroup: string | null = null,
): Period {
  return { label, start, end, periodGroup };
}

/** By default, periods "1", "2" and "3" start at 09:00, 10:00 and 11:00 and last 50 minutes. */
export function buildBellSchedule(overrides: Partial<BellSchedule> = {}): BellSchedule {
  const periods = [
    buildPeriod('1', '09:00', '09:50'),
    buildPeriod('2', '10:00', '10:50'),
    buildPeriod('3', '11:00', '11:50'),
  ];
  return { id: createTestId(), name: 'Regular', periods, ...overrides };
}

export function buildCalendarDay(overrides: Partial<CalendarDay> & Pick<CalendarDay, 'date'>): CalendarDay {
  return { dayType: null, bellScheduleId: null, noSchool: false, note: null, source: 'admin', ...overrides };
}

export function buildTerm(overrides: Partial<Term> = {}): Term {
  return {
    id: createTestId(),
    name: 'School year',
    startsOn: '2026-08-24',
    endsOn: '2027-06-11',
    ...overrides,
  };
}

export function buildCourseMeeting(overrides: Partial<CourseMeeting> = {}): CourseMeeting {
  return { id: createTestId(), dayType: null, periodLabel: '2', ...overrides };
}

/** By default, the course meets in period "2" of every school day. */
export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: createTestId(),
    title: 'Biology',
    room: '214',
    teacherNames: ['Ms. Okafor'],
    periodGroup: null,
    termIds: [],
    enrollmentStartsOn: null,
    enrollmentEndsOn: null,
    meetings: [buildCourseMeeting()],
    ...overrides,
  };
}

/** By default, the entry is on Mondays from 16:00 to 17:00. */
export function buildEntryFields(overrides: Partial<EntryFields> = {}): EntryFields {
  return {
    title: 'Piano',
    room: '',
    teacherName: '',
    color: 'teal',
    days: { kind: 'weekdays', weekdays: [1] },
    timing: { kind: 'custom', start: '16:00', end: '17:00' },
    ...DEFAULT_ENTRY_REMINDERS,
    ...overrides,
  };
}

export function buildPersonalEntry(fields: Partial<EntryFields> = {}): ScheduleEntry {
  return {
    id: createTestId(),
    meetingId: null,
    fields: buildEntryFields(fields),
    isCustomized: true,
    deleted: false,
  };
}

export function buildEntryOverride(
  meeting: CourseMeeting,
  overrides: Partial<ScheduleEntry> = {},
): ScheduleEntry {
  return {
    id: meeting.id,
    meetingId: meeting.id,
    fields: {},
    isCustomized: false,
    deleted: false,
    ...overrides,
  };
}

export function buildClubMeeting(overrides: Partial<ClubMeeting> = {}): ClubMeeting {
  return { weekday: 2, start: '15:40', end: '16:40', location: 'Lab 3', ...overrides };
}

/** By default, the club meets on Tuesdays from 15:40 to 16:40. */
export function buildClub(overrides: Partial<Club> = {}): Club {
  return {
    id: createTestId(),
    name: 'Robotics Club',
    category: 'STEM',
    description: '',
    contactName: '',
    advisorMembershipId: null,
    meetings: [buildClubMeeting()],
    ...overrides,
  };
}

/** By default, the event is on 2027-01-12 from 19:00 to 20:30 in New York. */
export function buildTimedEvent(overrides: Partial<TimedEvent> = {}): TimedEvent {
  return {
    id: createTestId(),
    title: 'Winter concert',
    description: '',
    location: 'Auditorium',
    audienceRoles: [...roleSchema.options],
    allDay: false,
    startsAt: '2027-01-13T00:00:00.000Z',
    endsAt: '2027-01-13T01:30:00.000Z',
    ...overrides,
  };
}

export function buildAllDayEvent(overrides: Partial<AllDayEvent> = {}): AllDayEvent {
  return {
    id: createTestId(),
    title: 'Book fair',
    description: '',
    location: 'Library',
    audienceRoles: [...roleSchema.options],
    allDay: true,
    startsOn: '2027-01-12',
    endsOn: '2027-01-12',
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: createTestId(),
    email: 'maya@example.com',
    displayName: 'Maya Torres',
    isEmailVerified: true,
    theme: 'system',
    language: 'system',
    disabledNotificationKinds: [],
    ...overrides,
  };
}

function buildSchool(overrides: Partial<School> = {}): School {
  return {
    id: createTestId(),
    name: 'Riverside High',
    timezone: 'America/New_York',
    countryCode: 'US',
    regionCode: null,
    logoUrl: null,
    defaultBellScheduleId: null,
    defaultDayType: 'A day',
    dayTypes: ['A day', 'B day'],
    helplines: [],
    ...overrides,
  };
}

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    id: createTestId(),
    schoolId: createTestId(),
    schoolName: 'Riverside High',
    roles: ['student'],
    grade: 10,
    studentNumber: null,
    rosterEntryId: null,
    isProfileComplete: true,
    ...overrides,
  };
}

export function buildPersonalData(overrides: Partial<PersonalData> = {}): PersonalData {
  return {
    courses: [],
    entries: [],
    clubMemberships: [],
    unreadClubThreads: [],
    reminderEventIds: [],
    readAnnouncementIds: [],
    unreadAnnouncementIds: [],
    idCard: null,
    linkedStudents: [],
    linkedParents: [],
    ...overrides,
  };
}

/** The fields of SchoolData and PersonalData in one flat object. */
export interface SchoolSnapshotOverrides extends Partial<Omit<SchoolData, 'school'>>, Partial<PersonalData> {
  school?: Partial<School>;
  membership?: Partial<Membership>;
}

/** The first of `bellSchedules` is the school's default. */
export function buildSchoolSnapshot({
  school: schoolOverrides,
  membership,
  terms = [],
  bellSchedules = [buildBellSchedule()],
  calendarWindow = DATA_WINDOW,
  calendarDays = [],
  eventWindow = DATA_WINDOW,
  events = [],
  clubs = [],
  announcements = [],
  hasOlderAnnouncements = false,
  ...personalData
}: SchoolSnapshotOverrides = {}): SchoolSnapshot {
  const school = buildSchool({ defaultBellScheduleId: bellSchedules[0]?.id ?? null, ...schoolOverrides });
  return {
    membership: buildMembership({ schoolId: school.id, schoolName: school.name, ...membership }),
    schoolData: {
      school,
      terms,
      bellSchedules,
      calendarWindow,
      calendarDays,
      eventWindow,
      events,
      clubs,
      announcements,
      hasOlderAnnouncements,
    },
    personalData: buildPersonalData(personalData),
  };
}
