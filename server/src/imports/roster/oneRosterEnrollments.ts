import type { EnrollmentDates } from '@bellpack/domain/api/enrollments';

import { getOrInsert } from '../collections';
import type { ImportContext } from '../importContext';
import { assertWithinLimit } from '../limits';
import type { Cell } from '../sheets/tableRow';
import { readDateCell } from '../values/dateCells';
import type { DateOrder } from '../values/dates';
import { type ExportFileSet, reportUnknownReference } from './exportFiles';
import type { ImportedCourse, ImportedPerson } from './importedRoster';
import { classesFile, enrollmentsFile, isMarkedDeleted } from './oneRosterFiles';
import { type OneRosterPeople, readRosterRole } from './oneRosterPeople';
import { readIdentifier } from './personCells';

/** The student enrollments that share one pair of date texts. */
interface EnrollmentBatch {
  startCell: Cell;
  endCell: Cell;
  members: { course: ImportedCourse; student: ImportedPerson }[];
}

/** Adds the teachers to their courses, and returns the student enrollments. A null course is one not imported. */
export function readEnrollmentBatches(
  files: ExportFileSet,
  coursesById: ReadonlyMap<string, ImportedCourse | null>,
  people: OneRosterPeople,
): EnrollmentBatch[] {
  const batchesByDates = new Map<string, EnrollmentBatch>();
  let enrollmentCount = 0;

  files.visitRows(enrollmentsFile, (row) => {
    const role = readRosterRole(row);
    if (!role || isMarkedDeleted(row)) return;
    const course = coursesById.get(readIdentifier(row, 'classSourcedId'));
    if (course === undefined) reportUnknownReference(row, 'classSourcedId', classesFile);
    const person = course && people.addReferencedPerson(row, role);
    if (!course || !person) return;

    if (role === 'teacher') {
      if (!course.teachers.includes(person)) course.teachers.push(person);
      return;
    }
    const batch = getOrInsert(
      batchesByDates,
      `${row.getUncheckedText('beginDate')}\n${row.getUncheckedText('endDate')}`,
      () => ({
        startCell: row.getCell('beginDate'),
        endCell: row.getCell('endDate'),
        members: [],
      }),
    );
    batch.members.push({ course, student: person });
    enrollmentCount += 1;
    assertWithinLimit('enrollments', enrollmentCount, row.getLocation());
  });
  return [...batchesByDates.values()];
}

function spanEnrollmentDates(first: EnrollmentDates, second: EnrollmentDates): EnrollmentDates {
  return {
    startsOn:
      first.startsOn &&
      second.startsOn &&
      (first.startsOn < second.startsOn ? first.startsOn : second.startsOn),
    endsOn: first.endsOn && second.endsOn && (first.endsOn > second.endsOn ? first.endsOn : second.endsOn),
  };
}

/** Several rows for one student and class, such as one for each semester, become one enrollment that spans them. */
export function enrollBatch(
  { startCell, endCell, members }: EnrollmentBatch,
  order: DateOrder,
  { problems }: ImportContext,
): void {
  const dates = {
    startsOn: readDateCell(startCell, order, problems),
    endsOn: readDateCell(endCell, order, problems),
  };
  if (dates.startsOn && dates.endsOn && dates.endsOn < dates.startsOn) {
    problems.addWarning(endCell.location, {
      en: 'This enrollment ends before it begins, so it and any others with the same dates are skipped.',
      es: 'Esta inscripción termina antes de empezar, así que se omite junto con las que tengan las mismas fechas.',
    });
    return;
  }
  for (const { course, student } of members) {
    const earlierDates = course.enrollments.get(student);
    course.enrollments.set(student, earlierDates ? spanEnrollmentDates(earlierDates, dates) : dates);
  }
}
