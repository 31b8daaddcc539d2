import type { EnrollmentDates } from '@bellpack/domain/api/enrollments';
import type { MeetingSlot } from '@bellpack/domain/schedule/courseProblems';
import type { DateRange } from '@bellpack/domain/time/calendarDate';

import type { ProblemLocation } from '../problemLog';

/** A null field is one that the file leaves empty. */
export interface ImportedPerson {
  externalId: string | null;
  name: string;
  studentNumber: string | null;
  grade: number | null;
  email: string | null;
  location: ProblemLocation;
}

export interface ImportedTerm {
  name: string;
  dateRange: DateRange | null;
  location: ProblemLocation;
}

export const UNBOUNDED_ENROLLMENT: EnrollmentDates = { startsOn: null, endsOn: null };

export interface ImportedCourse {
  externalId: string | null;
  title: string;
  section: string;
  room: string;
  periodGroup: string | null;
  terms: ImportedTerm[];
  meetings: MeetingSlot[];
  teachers: ImportedPerson[];
  enrollments: Map<ImportedPerson, EnrollmentDates>;
}

/** The deletions of a file that lists only changes, by the file's own ids. A record that it omits is unchanged. */
export interface RosterDelta {
  isPersonDeleted(personExternalId: string | null): boolean;
  isEnrollmentDeleted(courseExternalId: string | null, personExternalId: string | null): boolean;
}

export interface ImportedRoster {
  students: ImportedPerson[];
  teachers: ImportedPerson[];
  courses: ImportedCourse[];
  /** True if the file has a column for days, so that an empty cell means every day. */
  hasDaysColumn: boolean;
  hasEnrollmentDates: boolean;
  delta: RosterDelta | null;
}

export function buildMeetingKey({ dayType, periodLabel }: MeetingSlot): string {
  return `${dayType ?? ''}\n${periodLabel}`;
}

/** Also omits a meeting on one day type in a period that meets every day. */
export function listDistinctMeetings(meetings: readonly MeetingSlot[]): MeetingSlot[] {
  const meetingsByKey = new Map(meetings.map((meeting) => [buildMeetingKey(meeting), meeting]));
  return [...meetingsByKey.values()].filter(
    ({ dayType, periodLabel }) =>
      dayType === null || !meetingsByKey.has(buildMeetingKey({ dayType: null, periodLabel })),
  );
}
