// Set-based writes with one array parameter for each column. Drizzle's own multi-row insert binds one
// parameter for each value, which is slower and limited to 65,535 values.
import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/** All rows of one statement have the same fields, none of them an array. */
export type BulkRow = Record<string, unknown>;

function buildColumnName(field: string): SQL {
  return sql`${sql.identifier(toSnakeCase(field))}`;
}

function buildList(items: SQL[]): SQL {
  return sql.join(items, sql`, `);
}

function listFields(rows: readonly BulkRow[]): string[] {
  return Object.keys(rows[0] ?? {});
}

function buildSource(table: PgTable, rows: readonly BulkRow[]): SQL {
  const fields = listFields(rows);
  const columns = getTableColumns(table);
  const arrays = fields.map((field) => {
    const column = columns[field];
    if (!column) throw new RangeError(`field must be a column of table, received "${field}"`);
    return sql`${sql.param(rows.map((row) => row[field]))}::${sql.raw(column.getSQLType())}[]`;
  });
  return sql`unnest(${buildList(arrays)}) as source (${buildList(fields.map(buildColumnName))})`;
}

function buildJoinCondition(keyFields: readonly string[]): SQL {
  return sql.join(
    keyFields.map(buildColumnName).map((name) => sql`target.${name} = source.${name}`),
    sql` and `,
  );
}

/** `sharedValues` are the same in every row, and may be arrays. */
export function buildBulkInsert(table: PgTable, rows: readonly BulkRow[], sharedValues: BulkRow): SQL {
  const columnNames = [...listFields(rows), ...Object.keys(sharedValues)].map(buildColumnName);
  const values = [sql`source.*`, ...Object.values(sharedValues).map((value) => sql`${sql.param(value)}`)];
  return sql`insert into ${table} (${buildList(columnNames)}) select ${buildList(values)} from ${buildSource(table, rows)}`;
}

/** Sets the fields other than `keyFields`, and increments `version` if the table has one. */
export function buildBulkUpdate(table: PgTable, rows: readonly BulkRow[], keyFields: readonly string[]): SQL {
  const assignments = listFields(rows)
    .filter((field) => !keyFields.includes(field))
    .map((field) => sql`${buildColumnName(field)} = source.${buildColumnName(field)}`);
  if ('version' in getTableColumns(table)) assignments.push(sql`version = target.version + 1`);
  return sql`update ${table} as target set ${buildList(assignments)} from ${buildSource(table, rows)} where ${buildJoinCondition(keyFields)}`;
}

export function buildBulkDelete(table: PgTable, keyRows: readonly BulkRow[]): SQL {
  return sql`delete from ${table} as target using ${buildSource(table, keyRows)} where ${buildJoinCondition(listFields(keyRows))}`;
}
