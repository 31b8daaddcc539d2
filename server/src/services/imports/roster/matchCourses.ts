import { getOrInsert, groupByKey, hasSameMembers } from '../../../imports/collections';
import { buildMeetingKey } from '../../../imports/roster/importedRoster';
import { buildSectionKey } from '../../../imports/roster/sheetCourses';
import { RecordMatcher } from '../recordMatcher';
import type { ListedCourse, StoredCourse } from './courseRecords';
import type { TermScope } from './termScope';

type CoursePredicate = (listed: ListedCourse, stored: StoredCourse) => boolean;

function countSharedStudents(listed: ListedCourse, stored: StoredCourse): number {
  let count = 0;
  for (const studentId of listed.enrollmentsByStudentId.keys()) {
    if (stored.enrollmentsByStudentId.has(studentId)) count += 1;
  }
  return count;
}

/** An empty value in the file agrees with any stored value. */
function hasSameDetails(listed: ListedCourse, stored: StoredCourse): boolean {
  return (
    (listed.room === '' || listed.room === stored.room) &&
    (listed.periodGroup === null || listed.periodGroup === stored.periodGroup) &&
    listed.teacherIds.every((teacherId) => stored.teacherIds.includes(teacherId)) &&
    (listed.meetings.length === 0 ||
      hasSameMembers(listed.meetings.map(buildMeetingKey), stored.meetings.map(buildMeetingKey)))
  );
}

/** These select among courses that share title, section and term, as all do in a sheet without sections. */
const TIE_BREAKERS: CoursePredicate[] = [
  (listed, stored) => hasSameDetails(listed, stored) && countSharedStudents(listed, stored) > 0,
  // If most of its students moved together, the course itself moved.
  (listed, stored) => countSharedStudents(listed, stored) > stored.enrollmentsByStudentId.size / 2,
  hasSameDetails,
  (_, stored) => stored.enrollmentsByStudentId.size === 0,
];

/** Matches on externalId, else on title, section and term. */
export function matchCourses(
  listedCourses: readonly ListedCourse[],
  storedCourses: readonly StoredCourse[],
  { hasSameTerms }: TermScope,
): RecordMatcher<ListedCourse, StoredCourse> {
  const matcher = new RecordMatcher(listedCourses, storedCourses);
  matcher.matchByKey(({ externalId }) => externalId);

  const storedBySection = groupByKey(matcher.unmatchedExisting, buildSectionKey);
  const candidatesByCourse = new Map<ListedCourse, StoredCourse[]>();
  const listCandidates = (listed: ListedCourse): StoredCourse[] =>
    getOrInsert(candidatesByCourse, listed, () =>
      (storedBySection.get(buildSectionKey(listed)) ?? []).filter((stored) => hasSameTerms(listed, stored)),
    );

  for (const isMatch of TIE_BREAKERS) matcher.matchCandidates(listCandidates, isMatch);
  matcher.matchCandidates(
    listCandidates,
    (listed) => listed.section !== '' && listCandidates(listed).length === 1,
  );
  return matcher;
}
