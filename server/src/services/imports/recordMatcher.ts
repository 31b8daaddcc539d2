import { groupByKey } from '../../imports/collections';

/** Pairs imported records with existing ones, one to one, in passes from the strictest to the loosest. */
export class RecordMatcher<Imported, Existing> {
  readonly matches = new Map<Imported, Existing>();
  readonly unmatchedImported: Set<Imported>;
  readonly unmatchedExisting: Set<Existing>;

  constructor(importedRecords: readonly Imported[], existingRecords: readonly Existing[]) {
    this.unmatchedImported = new Set(importedRecords);
    this.unmatchedExisting = new Set(existingRecords);
  }

  /** Pairs each unmatched record with the first of its candidates that is unmatched and passes `isMatch`. */
  matchCandidates(
    listCandidates: (record: Imported) => readonly Existing[],
    isMatch: (record: Imported, candidate: Existing) => boolean,
  ): void {
    for (const record of this.unmatchedImported) {
      if (this.unmatchedExisting.size === 0) return;
      const match = listCandidates(record).find(
        (candidate) => this.unmatchedExisting.has(candidate) && isMatch(record, candidate),
      );
      if (match === undefined) continue;
      this.matches.set(record, match);
      this.unmatchedImported.delete(record);
      this.unmatchedExisting.delete(match);
    }
  }

  /** A null key matches nothing. */
  matchByKey(
    getKey: (record: Imported | Existing) => string | null,
    isMatch: (record: Imported, candidate: Existing) => boolean = () => true,
  ): void {
    if (this.unmatchedImported.size === 0) return;
    const candidatesByKey = groupByKey(this.unmatchedExisting, getKey);
    candidatesByKey.delete(null);
    this.matchCandidates((record) => candidatesByKey.get(getKey(record)) ?? [], isMatch);
  }
}
