import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import type { BellSchedule } from '@bellpack/domain/models/bellSchedule';
import { isPeriodGroupMissing } from '@bellpack/domain/schedule/courseProblems';

import type { SchoolContext } from '../../../context';
import { getOrInsert, listDistinct } from '../../../imports/collections';
import type { ImportContext } from '../../../imports/importContext';
import type { ProblemLog } from '../../../imports/problemLog';
import { readRoster } from '../../../imports/roster/readRoster';
import { importMessages } from '../../../messages/imports';
import { combinePlans, type ImportPlan, summarizePerson, summarizeRecords } from '../importPlan';
import { planDayTypes } from '../planDayTypes';
import { listBellLabels, loadSchoolSetup } from '../schoolSetup';
import { applyDelta } from './applyDelta';
import { buildListedCourse, loadStoredCourses, type StoredCourse } from './courseRecords';
import { matchCourses } from './matchCourses';
import { buildNewCourse, mergeCourse } from './mergeCourse';
import { planCourses } from './planCourses';
import { planEnrollments } from './planEnrollments';
import { planPeople } from './planPeople';
import { planTerms } from './planTerms';
import { createTermScope } from './termScope';

function reportUnconfirmedTimes(
  courses: readonly StoredCourse[],
  bellSchedules: readonly BellSchedule[],
  problems: ProblemLog,
): void {
  const unscheduledCount = courses.filter(({ meetings }) => meetings.length === 0).length;
  if (unscheduledCount > 0) problems.addWarning({}, importMessages.missingPeriods(unscheduledCount));

  const resultsByReference = new Map<string, boolean>();
  for (const { title, meetings, periodGroup } of courses) {
    const splitMeeting = meetings.find(({ periodLabel }) =>
      getOrInsert(resultsByReference, `${periodLabel}\n${periodGroup ?? ''}`, () =>
        isPeriodGroupMissing(bellSchedules, { periodLabel, periodGroup }),
      ),
    );
    if (splitMeeting) problems.addWarning({}, importMessages.missingGroup(title, splitMeeting.periodLabel));
  }
}

/** True for an unlisted course that an import created and whose last students this import removes. */
function isEmptiedByImport(course: StoredCourse, studentNamesById: ReadonlyMap<string, string>): boolean {
  const studentIds = [...course.enrollmentsByStudentId.keys()];
  return (
    course.isCreatedByImport && studentIds.length > 0 && studentIds.every((id) => studentNamesById.has(id))
  );
}

export async function planRosterImport(
  context: SchoolContext,
  files: readonly ImportFile[],
  importContext: ImportContext,
): Promise<ImportPlan> {
  const setup = await loadSchoolSetup(context);
  const roster = await readRoster(
    files,
    { ...listBellLabels(setup.bellSchedules), day: setup.school.dayTypes },
    importContext,
  );

  const studentPlan = await planPeople(context, 'student', roster, importContext);
  const teacherPlan = await planPeople(context, 'teacher', roster, importContext);
  const termPlan = planTerms(
    listDistinct(roster.courses.flatMap((course) => course.terms)),
    setup,
    importContext,
  );
  const rowsByPerson = new Map([...studentPlan.rowsByPerson, ...teacherPlan.rowsByPerson]);

  const listedCourses = roster.courses.map((course) =>
    buildListedCourse(course, rowsByPerson, termPlan.termIdsByTerm),
  );
  const termScope = createTermScope(listedCourses, termPlan.termIdsByTerm);
  const matcher = matchCourses(listedCourses, await loadStoredCourses(context), termScope);
  const listedRevisions = listedCourses.map((listed) => {
    const stored = matcher.matches.get(listed);
    return {
      stored,
      course: stored ? mergeCourse(listed, stored, roster.hasDaysColumn) : buildNewCourse(listed),
    };
  });
  const courses = listedRevisions.map(({ course }) => course);
  const otherCourses = [...matcher.unmatchedExisting];
  const storedPeople = [...studentPlan.existingRows, ...teacherPlan.existingRows];
  const revisions = roster.delta
    ? applyDelta(roster.delta, listedRevisions, otherCourses, storedPeople)
    : listedRevisions;
  const unlistedCourses = roster.delta ? [] : otherCourses.filter(termScope.isInListedTerms);
  const emptiedCourses = unlistedCourses.filter((course) => isEmptiedByImport(course, studentPlan.namesById));
  reportUnconfirmedTimes(courses, setup.bellSchedules, importContext.problems);

  const plan = combinePlans(
    studentPlan,
    teacherPlan,
    termPlan,
    planDayTypes(
      setup.school,
      courses.flatMap(({ meetings }) => meetings.map(({ dayType }) => dayType)),
    ),
    planCourses(context.schoolId, revisions, emptiedCourses, teacherPlan.namesById),
    planEnrollments(revisions, unlistedCourses, studentPlan.namesById, roster.hasEnrollmentDates),
  );
  return { ...plan, missingStudents: summarizeRecords(studentPlan.missingRows, summarizePerson) };
}
