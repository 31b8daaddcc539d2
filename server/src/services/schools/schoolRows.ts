// Lookups by id that treat another school's row as missing.
import { and, type Column, eq, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { SchoolContext } from '../../context';
import { isAnyOf, requireRow } from '../../db/queries';
import { ApiError } from '../../http/apiError';
import { commonMessages } from '../../messages/common';

type SchoolOwnedTable = PgTable & { id: Column; schoolId: Column };

/** Throws `not_found` unless the school has a row of `table` with `id`. */
export async function getSchoolRow<Table extends SchoolOwnedTable>(
  { db, schoolId }: SchoolContext,
  table: Table,
  id: string,
): Promise<Table['$inferSelect']> {
  const rows = await db
    .select()
    .from<PgTable>(table)
    .where(and(eq(table.schoolId, schoolId), eq(table.id, id)));
  return requireRow(rows);
}

/** Throws `not_found` unless the school has a row of `table` that matches `condition` for each of `ids`. */
export async function assertSchoolRowsExist(
  { db, schoolId }: SchoolContext,
  table: SchoolOwnedTable,
  ids: string[],
  condition?: SQL,
): Promise<void> {
  const rowCount = await db.$count(
    table,
    and(eq(table.schoolId, schoolId), isAnyOf(table.id, ids), condition),
  );
  if (rowCount < new Set(ids).size) throw new ApiError('not_found', commonMessages.notFound);
}
