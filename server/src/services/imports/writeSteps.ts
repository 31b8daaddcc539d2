import { isDeepStrictEqual } from 'node:util';

import type { SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { buildBulkDelete, buildBulkInsert, buildBulkUpdate, type BulkRow } from '../../db/bulkStatements';
import { enqueueSyncPush } from '../../jobs/enqueueSyncPush';
import type { WriteStep } from './importPlan';

// A larger batch is no faster, and its parameter strings raise the server's peak memory.
const BATCH_SIZE = 2000;

type PartialRow<Table extends PgTable> = Partial<Table['$inferSelect']>;

export const syncPushStep: WriteStep = {
  rowCount: 1,
  writeRows: (transaction) => enqueueSyncPush(transaction, transaction.schoolId),
};

/** Returns true if a field of `row` differs from that of `existingRow`. */
export function hasChangedFields(existingRow: BulkRow, row: BulkRow): boolean {
  return Object.keys(row).some((field) => !isDeepStrictEqual(existingRow[field], row[field]));
}

function planBatches(rows: readonly BulkRow[], buildStatement: (batch: BulkRow[]) => SQL): WriteStep[] {
  return Array.from({ length: Math.ceil(rows.length / BATCH_SIZE) }, (_, batchIndex) => {
    const batch = rows.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE);
    return { rowCount: batch.length, writeRows: ({ db }) => db.execute(buildStatement(batch)) };
  });
}

export function planInserts<Table extends PgTable>(
  table: Table,
  rows: readonly PartialRow<Table>[],
  sharedValues: PartialRow<Table> = {},
): WriteStep[] {
  return planBatches(rows, (batch) => buildBulkInsert(table, batch, sharedValues));
}

export function planUpdates<Table extends PgTable>(
  table: Table,
  keyFields: readonly (keyof PartialRow<Table> & string)[],
  rows: readonly PartialRow<Table>[],
): WriteStep[] {
  return planBatches(rows, (batch) => buildBulkUpdate(table, batch, keyFields));
}

export function planDeletes<Table extends PgTable>(
  table: Table,
  keyRows: readonly PartialRow<Table>[],
): WriteStep[] {
  return planBatches(keyRows, (batch) => buildBulkDelete(table, batch));
}
