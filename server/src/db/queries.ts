import { type Page, PAGE_SIZE } from '@bellpack/domain/api/paging';
import { normalizeSearchText } from '@bellpack/domain/localization/searchText';
import { and, type Column, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { ApiError } from '../http/apiError';
import { commonMessages } from '../messages/common';

/** Returns the first of `rows`. Throws `not_found` if there is none. */
export function requireRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new ApiError('not_found', commonMessages.notFound);
  return row;
}

/** Throws `version_conflict` if `row` was edited after the caller read `expectedVersion`. */
export function assertVersion(row: { version: number }, expectedVersion: number): void {
  if (row.version !== expectedVersion) throw new ApiError('version_conflict', commonMessages.versionConflict);
}

/** Like drizzle's `inArray`, but with one bind parameter however many `values` there are. */
export function isAnyOf(column: Column, values: readonly (string | number)[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

/** The SQL equivalent of `matchesSearchQuery`. Returns undefined, which matches every row, if `search` is empty. */
export function buildSearchCondition(search: string, columns: SQLWrapper[]): SQL | undefined {
  const joinedText = sql`concat_ws(' ', ${sql.join(columns, sql`, `)})`;
  // normalize() takes most of a search's time, and ASCII text does not need it.
  const searchableText = sql`(
    select lower(case
      when octet_length(joined_text) = length(joined_text) then joined_text
      else regexp_replace(normalize(joined_text, NFD), '[\\u0300-\\u036f]', '', 'g')
    end)
    from ${joinedText} as joined_text)`;
  const words = normalizeSearchText(search).split(/\s+/).filter(Boolean);
  return and(...words.map((word) => sql`strpos(${searchableText}, ${word}) > 0`));
}

export interface PageableQuery<Row> {
  limit(rowCount: number): { offset(rowCount: number): PromiseLike<Row[]> };
}

/** `query` must have a total order, or rows can repeat across pages. */
export async function fetchPage<Row>(query: PageableQuery<Row>, offset: number): Promise<Page<Row>> {
  const rows = await query.limit(PAGE_SIZE + 1).offset(offset);
  return { items: rows.slice(0, PAGE_SIZE), nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null };
}
