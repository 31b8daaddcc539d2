import { randomUUID } from 'node:crypto';

import type { CourseMeeting } from '@bellpack/domain/models/course';
import type { MeetingSlot } from '@bellpack/domain/schedule/courseProblems';

import { buildMeetingKey, listDistinctMeetings } from '../../../imports/roster/importedRoster';
import { removeLeadingZeros } from '../../../imports/values/cleanText';
import { buildLabelKey } from '../../../imports/values/labels';
import { RecordMatcher } from '../recordMatcher';
import type { ListedCourse, StoredCourse } from './courseRecords';

/** Reuses the stored ids, because students' customizations refer to them. */
function assignMeetingIds(
  meetings: readonly MeetingSlot[],
  storedMeetings: readonly CourseMeeting[],
): CourseMeeting[] {
  const matcher = new RecordMatcher(meetings, storedMeetings);
  matcher.matchByKey(buildMeetingKey);
  matcher.matchByKey(({ dayType, periodLabel }) =>
    buildMeetingKey({ dayType, periodLabel: buildLabelKey('period', periodLabel) }),
  );
  matcher.matchByKey(({ dayType }) => dayType);
  matcher.matchByKey(({ periodLabel }) => periodLabel);
  matcher.matchCandidates(
    () => storedMeetings,
    () => true,
  );
  return meetings.map((meeting) => ({
    id: matcher.matches.get(meeting)?.id ?? randomUUID(),
    dayType: meeting.dayType,
    periodLabel: meeting.periodLabel,
  }));
}

/** A file without days keeps the days that an admin set for each of its periods. */
function applyStoredDays(
  meetings: readonly MeetingSlot[],
  storedMeetings: readonly CourseMeeting[],
): MeetingSlot[] {
  return meetings.flatMap((meeting) => {
    const periodMeetings = storedMeetings.filter(({ periodLabel }) => periodLabel === meeting.periodLabel);
    return meeting.dayType === null && periodMeetings.length > 0 ? periodMeetings : [meeting];
  });
}

export function buildNewCourse(listed: ListedCourse): StoredCourse {
  const meetings = listed.meetings.map((meeting) => ({ id: randomUUID(), ...meeting }));
  return { ...listed, id: randomUUID(), meetings, isCreatedByImport: true };
}

/** A field that the file leaves empty keeps its stored value. The result holds the listed enrollments only. */
export function mergeCourse(
  listed: ListedCourse,
  stored: StoredCourse,
  hasDaysColumn: boolean,
): StoredCourse {
  const meetings = hasDaysColumn
    ? listed.meetings
    : listDistinctMeetings(applyStoredDays(listed.meetings, stored.meetings));
  const isSameSection = removeLeadingZeros(listed.section) === removeLeadingZeros(stored.section);
  return {
    ...stored,
    externalId: listed.externalId ?? stored.externalId,
    title: listed.title,
    section: listed.section === '' || isSameSection ? stored.section : listed.section,
    room: listed.room || stored.room,
    periodGroup: listed.periodGroup ?? stored.periodGroup,
    termIds: listed.termIds.length > 0 ? listed.termIds : stored.termIds,
    teacherIds: listed.teacherIds.length > 0 ? listed.teacherIds : stored.teacherIds,
    meetings: assignMeetingIds(meetings.length > 0 ? meetings : stored.meetings, stored.meetings),
    enrollmentsByStudentId: listed.enrollmentsByStudentId,
  };
}
