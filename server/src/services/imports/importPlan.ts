import {
  CHANGE_TYPES,
  type ChangeType,
  type EntityChanges,
  type ImportEntity,
  type RecordList,
  type RecordSummary,
} from '@bellpack/domain/imports/importReport';

import type { SchoolContext } from '../../context';

const MAX_LISTED_RECORD_COUNT = 50;

export interface WriteStep {
  /** The step's weight in the progress fraction. */
  rowCount: number;
  writeRows(transaction: SchoolContext): PromiseLike<unknown>;
}

/** The difference between the files and the school, and the writes that remove it. A preview only reports it. */
export interface ImportPlan {
  changes: EntityChanges[];
  steps: WriteStep[];
  missingStudents?: RecordList;
}

export function summarizeRecords<Item>(
  items: readonly Item[],
  summarizeItem: (item: Item) => RecordSummary,
): RecordList {
  return { count: items.length, records: items.slice(0, MAX_LISTED_RECORD_COUNT).map(summarizeItem) };
}

export function summarizePerson({
  name,
  studentNumber,
}: {
  name: string;
  studentNumber: string | null;
}): RecordSummary {
  return { label: name, detail: studentNumber ?? undefined };
}

/** Returns an empty list if nothing changes. */
export function summarizeChanges<Item>(
  entity: ImportEntity,
  itemsByType: Partial<Record<ChangeType, readonly Item[]>>,
  summarizeItem: (item: Item) => RecordSummary,
): EntityChanges[] {
  if (CHANGE_TYPES.every((type) => !itemsByType[type]?.length)) return [];
  const summarizeType = (type: ChangeType): RecordList =>
    summarizeRecords(itemsByType[type] ?? [], summarizeItem);
  return [
    {
      entity,
      created: summarizeType('created'),
      updated: summarizeType('updated'),
      removed: summarizeType('removed'),
    },
  ];
}

export function countChanges(changes: readonly EntityChanges[]): Record<ChangeType, number> {
  const countType = (type: ChangeType): number =>
    changes.reduce((count, change) => count + change[type].count, 0);
  return { created: countType('created'), updated: countType('updated'), removed: countType('removed') };
}

/** The steps run in the order of `plans`. */
export function combinePlans(...plans: ImportPlan[]): ImportPlan {
  return { changes: plans.flatMap((plan) => plan.changes), steps: plans.flatMap((plan) => plan.steps) };
}
