import type { ProblemLog } from '../../../imports/problemLog';
import type { ImportedPerson } from '../../../imports/roster/importedRoster';
import { rosterMessages } from '../../../messages/roster';
import type { PersonRow } from './planPeople';

/** Adds an error for each person whose number another roster entry would also have after the import. */
export function reportDuplicateNumbers(
  rowsByPerson: ReadonlyMap<ImportedPerson, PersonRow>,
  unlistedRows: readonly PersonRow[],
  problems: ProblemLog,
): void {
  const rowsByNumber = new Map(unlistedRows.map((row) => [row.studentNumber, row]));
  for (const [{ location }, row] of rowsByPerson) {
    if (row.studentNumber === null) continue;
    const otherRow = rowsByNumber.get(row.studentNumber);
    if (!otherRow) rowsByNumber.set(row.studentNumber, row);
    else if (otherRow.active) problems.addError(location, rosterMessages.duplicateNumber(otherRow.name));
    else problems.addError(location, rosterMessages.duplicateNumberOfInactiveEntry(otherRow.name));
  }
}
