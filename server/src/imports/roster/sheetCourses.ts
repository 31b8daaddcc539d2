import { getOrInsert, groupByKey, listDistinct } from '../collections';
import { assertWithinLimit } from '../limits';
import { removeLeadingZeros } from '../values/cleanText';
import { buildTextKey } from '../values/matchKeys';
import {
  buildMeetingKey,
  type ImportedCourse,
  type ImportedPerson,
  listDistinctMeetings,
  UNBOUNDED_ENROLLMENT,
} from './importedRoster';

/** The course cells of one or more rows. */
export type CourseDetails = Omit<ImportedCourse, 'externalId' | 'enrollments'>;

/** `01` and `1` are one section, because spreadsheets drop the zero. */
export function buildSectionKey({ title, section }: Pick<ImportedCourse, 'title' | 'section'>): string {
  return `${buildTextKey(title)}\n${removeLeadingZeros(buildTextKey(section))}`;
}

function buildCourseKey(details: CourseDetails): string {
  const termKeys = details.terms.map((term) => `${term.name} ${term.dateRange?.startsOn}`);
  return [buildSectionKey(details), ...termKeys].join('\n');
}

function listDistinguishingValues({ meetings, teachers, room, periodGroup }: CourseDetails): string[] {
  return [
    meetings.map(buildMeetingKey).sort().join(),
    teachers
      .map(({ name }) => name)
      .sort()
      .join(),
    room.toLowerCase(),
    periodGroup ?? '',
  ];
}

function areCompatible(first: CourseDetails, second: CourseDetails): boolean {
  const secondValues = listDistinguishingValues(second);
  return listDistinguishingValues(first).every(
    (value, index) => !value || !secondValues[index] || value === secondValues[index],
  );
}

function mergeDetails<Details extends CourseDetails>(first: Details, second: CourseDetails): Details {
  return {
    ...first,
    room: first.room || second.room,
    periodGroup: first.periodGroup ?? second.periodGroup,
    meetings: listDistinctMeetings([...first.meetings, ...second.meetings]),
    teachers: listDistinct([...first.teachers, ...second.teachers]),
  };
}

/** Merges each item into the first earlier one that `canMerge` accepts. */
function mergeMatchingItems<Item>(
  items: readonly Item[],
  canMerge: (first: Item, second: Item) => boolean,
  mergeItems: (first: Item, second: Item) => Item,
): Item[] {
  const mergedItems: Item[] = [];
  for (const item of items) {
    const target = mergedItems.find((mergedItem) => canMerge(mergedItem, item));
    if (target) mergedItems[mergedItems.indexOf(target)] = mergeItems(target, item);
    else mergedItems.push(item);
  }
  return mergedItems;
}

function canShareRoom(first: CourseDetails, second: CourseDetails): boolean {
  return !first.room || !second.room || first.room === second.room;
}

function mergeCourses(first: ImportedCourse, second: ImportedCourse): ImportedCourse {
  return {
    ...mergeDetails(first, second),
    enrollments: new Map([...first.enrollments, ...second.enrollments]),
  };
}

/**
 * One student's rows with the same title, section and term are the meetings of one course. Students whose rows
 * differ in period, teacher, room or group are in different courses, so nobody gets another student's class.
 */
export function buildSheetCourses(
  detailsByStudent: ReadonlyMap<ImportedPerson, CourseDetails[]>,
): ImportedCourse[] {
  const keysByDetails = new Map<CourseDetails, string>();
  const coursesByDetails = new Map<CourseDetails, ImportedCourse>();
  const coursesBySignature = new Map<string, ImportedCourse>();

  function getCourseKey(details: CourseDetails): string {
    return getOrInsert(keysByDetails, details, () => buildCourseKey(details));
  }

  function getCourse(details: CourseDetails): ImportedCourse {
    const signature = [getCourseKey(details), ...listDistinguishingValues(details)].join('\t');
    assertWithinLimit('courses', coursesBySignature.size, {});
    return getOrInsert(coursesBySignature, signature, () => ({
      ...details,
      externalId: null,
      enrollments: new Map(),
    }));
  }

  for (const [student, studentDetails] of detailsByStudent) {
    for (const courseRows of groupByKey(studentDetails, getCourseKey).values()) {
      for (const details of mergeMatchingItems(courseRows, canShareRoom, mergeDetails)) {
        const course = getOrInsert(coursesByDetails, details, () => getCourse(details));
        course.enrollments.set(student, UNBOUNDED_ENROLLMENT);
      }
    }
  }

  // Within a numbered section, a row with empty cells belongs with the rows that fill them in.
  return [...groupByKey(coursesBySignature.values(), getCourseKey).values()].flatMap((courses) =>
    courses[0]?.section ? mergeMatchingItems(courses, areCompatible, mergeCourses) : courses,
  );
}
