import type { PgColumn } from 'drizzle-orm/pg-core';

/** The columns of an outer query that a subquery uses in place of a MemberContext's values. */
export type MemberColumns = Record<
  'membershipId' | 'userId' | 'schoolId' | 'roles' | 'rosterEntryId',
  PgColumn
>;
