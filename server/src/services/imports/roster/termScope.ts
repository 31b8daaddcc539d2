import { hasSameMembers } from '../../../imports/collections';
import type { ImportedTerm } from '../../../imports/roster/importedRoster';
import { buildTextKey } from '../../../imports/values/matchKeys';
import type { ListedCourse } from './courseRecords';

/** Compares the terms of courses, whether they are known by id or only by name. */
export interface TermScope {
  hasSameTerms(listed: ListedCourse, stored: ListedCourse): boolean;
  /** True if the file has courses in every term of `stored`. Having no term counts as a term of its own. */
  isInListedTerms(stored: ListedCourse): boolean;
}

export function createTermScope(
  listedCourses: readonly ListedCourse[],
  termIdsByTerm: ReadonlyMap<ImportedTerm, string[]>,
): TermScope {
  // A term that had no dates at an earlier import may have them now.
  const termIdsByName = new Map(
    [...termIdsByTerm].map(([term, termIds]) => [buildTextKey(term.name), termIds]),
  );

  function listTermKeys({ termIds, undatedTermName }: ListedCourse): string[] {
    const resolvedIds = termIds.length > 0 ? termIds : (termIdsByName.get(undatedTermName) ?? []);
    return resolvedIds.length > 0 ? resolvedIds : [undatedTermName];
  }

  const listedTermKeys = new Set(listedCourses.flatMap(listTermKeys));
  return {
    hasSameTerms: (listed, stored) =>
      listed.termIds.length === 0
        ? listed.undatedTermName === stored.undatedTermName
        : hasSameMembers(listed.termIds, listTermKeys(stored)),
    isInListedTerms: (stored) => listTermKeys(stored).every((key) => listedTermKeys.has(key)),
  };
}
