import type { Page, PageQuery } from '@bellpack/domain/api/paging';
import type { AuditLogEntry } from '@bellpack/domain/api/schools';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { buildSearchCondition, fetchPage } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import { auditLogs } from '../../db/schema/auditLogs';
import { memberships } from '../../db/schema/memberships';

export async function listAuditLog(
  { db, schoolId, language }: SchoolContext,
  { offset, search }: PageQuery,
): Promise<Page<AuditLogEntry>> {
  const { id, isOperatorAction, createdAt } = auditLogs;
  const description = sql<string>`${auditLogs.description} ->> ${language}`;
  const query = db
    .select({ id, description, actorName: users.displayName, isOperatorAction, createdAt })
    .from(auditLogs)
    .leftJoin(memberships, eq(memberships.id, auditLogs.actorMembershipId))
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(
      and(eq(auditLogs.schoolId, schoolId), buildSearchCondition(search, [description, users.displayName])),
    )
    .orderBy(desc(id));
  const page = await fetchPage(query, offset);
  return { ...page, items: page.items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })) };
}
