// For sync, sign-up and join, where building, planning and sending a query take longer than running it.
import { type SQL, sql } from 'drizzle-orm';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';

import type { Database } from './database';

/** Returns a function that calls `prepareQuery` once for each `db`. */
export function definePreparedQuery<Query>(prepareQuery: (db: Database) => Query): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();
  return (db) => {
    const query = queriesByDatabase.get(db) ?? prepareQuery(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}

/** Returns the rows of `query` as one JSON value of an outer query. No field may be nested or a timestamp. */
export function aggregateRows<Row>(query: TypedQueryBuilder<object, Row[]>): SQL<Row[]> {
  const fieldNames = Object.keys(query._.selectedFields).map((name) => sql.identifier(name));
  return sql`(select coalesce(json_agg(item), '[]') from ${query} as item (${sql.join(fieldNames, sql`, `)}))`;
}
