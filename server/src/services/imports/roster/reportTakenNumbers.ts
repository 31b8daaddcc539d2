import type { ProblemLog } from '../../../imports/problemLog';
import type { ImportedPerson } from '../../../imports/roster/importedRoster';
import { rosterMessages } from '../../../messages/roster';
import type { PersonRow } from './planPeople';

/** Adds an error for each person whose number another roster entry would also have after the import. */
export function reportTakenNumbers(
  rowsByPerson: ReadonlyMap<ImportedPerson, PersonRow>,
  unlistedRows: readonly PersonRow[],
  problems: ProblemLog,
): void {
  const holdersByNumber = new Map(unlistedRows.map((row) => [row.studentNumber, row]));
  for (const [{ location }, row] of rowsByPerson) {
    if (row.studentNumber === null) continue;
    const holder = holdersByNumber.get(row.studentNumber);
    if (!holder) holdersByNumber.set(row.studentNumber, row);
    else if (holder.active) problems.addError(location, rosterMessages.duplicateNumber(holder.name));
    else problems.addError(location, rosterMessages.duplicateNumberOfInactiveEntry(holder.name));
  }
}
