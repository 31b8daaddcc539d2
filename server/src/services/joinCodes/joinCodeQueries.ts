import type { JoinCode } from '@bellpack/domain/api/joinCodes';
import type { Page, PageQuery } from '@bellpack/domain/api/paging';
import type { JoinRole } from '@bellpack/domain/models/membership';
import { getLocalDate } from '@bellpack/domain/time/timezone';
import { and, desc, eq, getTableColumns, ne, type SQL, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { buildSearchCondition, fetchPage, requireRow } from '../../db/queries';
import { joinCodes } from '../../db/schema/memberships';

function buildStatusExpression(now: Date): SQL<JoinCode['status']> {
  return sql`case
    when ${joinCodes.revokedAt} is not null then 'revoked'
    when ${joinCodes.expiresAt} <= ${now} then 'expired'
    when ${joinCodes.uses} >= ${joinCodes.maxUses} then 'exhausted'
    else 'active' end`;
}

async function fetchJoinCodePage(
  { db, clock, schoolId, timezone }: SchoolContext,
  condition: SQL | undefined,
  offset: number,
): Promise<Page<JoinCode>> {
  const status = buildStatusExpression(clock.getNow());
  const query = db
    .select({ ...getTableColumns(joinCodes), status })
    .from(joinCodes)
    .where(and(eq(joinCodes.schoolId, schoolId), condition))
    .orderBy(ne(status, 'active'), desc(joinCodes.createdAt), joinCodes.role, joinCodes.id);
  const { items, nextOffset } = await fetchPage(query, offset);
  return {
    // `expiresAt` is exclusive, so the last valid instant is one millisecond earlier.
    items: items.map((row) => ({
      ...row,
      validThrough: getLocalDate(new Date(row.expiresAt.getTime() - 1), timezone),
    })),
    nextOffset,
  };
}

export function listJoinCodes(
  context: SchoolContext,
  { search, offset }: PageQuery,
): Promise<Page<JoinCode>> {
  return fetchJoinCodePage(context, buildSearchCondition(search, [joinCodes.code]), offset);
}

export async function getJoinCode(context: SchoolContext, joinCodeId: string): Promise<JoinCode> {
  const { items } = await fetchJoinCodePage(context, eq(joinCodes.id, joinCodeId), 0);
  return requireRow(items);
}

/** Returns the active code for `role` with the most remaining uses, or null if the school has none. */
export async function findActiveJoinCode(
  { db, clock, schoolId }: SchoolContext,
  role: JoinRole,
): Promise<string | null> {
  const [joinCode] = await db
    .select({ code: joinCodes.code })
    .from(joinCodes)
    .where(
      and(
        eq(joinCodes.schoolId, schoolId),
        eq(joinCodes.role, role),
        eq(buildStatusExpression(clock.getNow()), 'active'),
      ),
    )
    .orderBy(desc(sql`${joinCodes.maxUses} - ${joinCodes.uses}`), desc(joinCodes.expiresAt))
    .limit(1);
  return joinCode?.code ?? null;
}
