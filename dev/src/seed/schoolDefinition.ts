import type { Period } from '@bellpack/domain/models/bellSchedule';
import type { ClubMeeting } from '@bellpack/domain/models/club';
import type { Role } from '@bellpack/domain/models/membership';
import type { Weekday } from '@bellpack/domain/time/calendarDate';
import type { TimeRange } from '@bellpack/domain/time/wallClockTime';

import type { LoginName } from './sampleSchool';

interface CourseDefinition {
  title: string;
  room: string;
  teacher: string;
  /** Omitted if the course meets whenever its period runs. */
  dayType?: string;
  periodLabel: string;
  periodGroup?: string;
  term?: 'Semester 1' | 'Semester 2';
  students: string[];
}

export interface ClubDefinition {
  name: string;
  category: string;
  description: string;
  /** If omitted, the teacher login advises the club. */
  contactName?: string;
  meetings: ClubMeeting[];
  isJoinedByStudent?: boolean;
}

export interface EventDefinition {
  title: string;
  description: string;
  location: string;
  /** Days after the seed date. */
  dayOffset: number;
  /** A time range, or the number of days of an all-day event. */
  duration: TimeRange | number;
  audienceRoles?: Role[];
}

/** A fictional school. People are referred to by name. */
export interface SchoolDefinition {
  name: string;
  timezone: string;
  regionCode: string;
  emailDomain: string;
  /** They rotate over the school days, and the seed date takes the last one. */
  dayTypes: [string, ...string[]];
  /** By name. `Regular` is the default. */
  bellSchedules: Record<string, Period[]>;
  bellScheduleNamesByWeekday: Record<Weekday, string>;
  students: { name: string; studentNumber: string; grade: number }[];
  loginDisplayNames: Record<LoginName, string>;
  /** The students linked to the parent login. */
  linkedStudents: string[];
  unclaimedStudent: string;
  unclaimedTeacher: string;
  courses: CourseDefinition[];
  clubs: ClubDefinition[];
  events: EventDefinition[];
  announcements: { title: string; body: string; hoursAgo: number; audienceRoles?: Role[] }[];
}

export function buildPeriod(
  label: string,
  start: string,
  end: string,
  periodGroup: string | null = null,
): Period {
  return { label, start, end, periodGroup };
}
