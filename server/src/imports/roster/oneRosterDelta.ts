import { FatalImportError, quoteValue } from '../problemLog';
import type { TableRow } from '../sheets/tableRow';
import type { ExportFile, ExportFileSet } from './exportFiles';
import type { RosterDelta } from './importedRoster';
import {
  classesFile,
  enrollmentsFile,
  isMarkedDeleted,
  manifestFile,
  readIdList,
  sessionsFile,
  usersFile,
} from './oneRosterFiles';
import { readIdentifier } from './personCells';

const ROSTER_FILE_PROPERTY_PATTERN = /^file\.(users|roles|classes|enrollments)$/i;

/** For each sourcedId of a file, whether its row is marked as deleted. The null key has no entry. */
type DeletionMarks = ReadonlyMap<string | null, boolean>;

function buildEnrollmentKey(classId: string | null, userId: string | null): string {
  return JSON.stringify([classId, userId]);
}

function isDeltaExport(files: ExportFileSet): boolean {
  const modes: string[] = [];
  files.visitRows(manifestFile, (row) => {
    if (ROSTER_FILE_PROPERTY_PATTERN.test(row.getText('propertyName'))) {
      modes.push(row.getText('value').toLowerCase());
    }
  });
  return modes.includes('delta');
}

function readDeletionMarks<Field extends string>(
  files: ExportFileSet,
  file: ExportFile<Field | 'sourcedId' | 'status'>,
): DeletionMarks {
  const marksById = new Map<string, boolean>();
  files.visitRows(file, (row) => marksById.set(readIdentifier(row, 'sourcedId'), isMarkedDeleted(row)));
  return marksById;
}

function assertReferencesAreListed<Field extends string>(
  row: TableRow<Field>,
  field: Field,
  marksById: DeletionMarks,
): void {
  const unlistedId = readIdList(row, field).find((id) => !marksById.has(id));
  if (unlistedId === undefined) return;
  throw new FatalImportError(row.getLocation(field), {
    en: `This export has only the latest changes (delta), and it leaves out ${quoteValue(unlistedId)}. Import a full (bulk) export.`,
    es: `Esta exportación solo tiene los últimos cambios (delta) y no incluye ${quoteValue(unlistedId)}. Importa una exportación completa (bulk).`,
  });
}

/** Returns null for a bulk export. Throws if a row of a delta refers to a record that the delta omits. */
export function readOneRosterDelta(files: ExportFileSet): RosterDelta | null {
  if (!isDeltaExport(files)) return null;
  const userMarks = readDeletionMarks(files, usersFile);
  const classMarks = readDeletionMarks(files, classesFile);
  const sessionMarks = readDeletionMarks(files, sessionsFile);
  const enrollmentMarks = new Map<string, boolean>();

  files.visitRows(classesFile, (row) => {
    if (!isMarkedDeleted(row)) assertReferencesAreListed(row, 'termSourcedIds', sessionMarks);
  });
  files.visitRows(enrollmentsFile, (row) => {
    const classId = readIdentifier(row, 'classSourcedId');
    const userId = readIdentifier(row, 'userSourcedId');
    // An enrollment's own sourcedId is not stored, so it cannot identify the enrollment.
    if (isMarkedDeleted(row) && (classId === '' || userId === '')) {
      row.addWarning(classId === '' ? 'classSourcedId' : 'userSourcedId', {
        en: 'This row doesn’t name both the class and the user, so it removes no enrollment. Import a full (bulk) export.',
        es: 'Esta fila no indica tanto la clase como el usuario, así que no elimina ninguna inscripción. Importa una exportación completa (bulk).',
      });
      return;
    }
    const key = buildEnrollmentKey(classId, userId);
    // A deleted row does not undo another row for the same user and class.
    enrollmentMarks.set(key, isMarkedDeleted(row) && enrollmentMarks.get(key) !== false);
    if (isMarkedDeleted(row)) return;
    assertReferencesAreListed(row, 'classSourcedId', classMarks);
    assertReferencesAreListed(row, 'userSourcedId', userMarks);
  });
  return {
    isPersonDeleted: (userId) => userMarks.get(userId) === true,
    isEnrollmentDeleted: (classId, userId) =>
      classMarks.get(classId) === true || enrollmentMarks.get(buildEnrollmentKey(classId, userId)) === true,
  };
}
