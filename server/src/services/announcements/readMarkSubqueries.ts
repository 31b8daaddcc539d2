import { and, eq, gte, isNull, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { announcementReads, announcements } from '../../db/schema/announcements';
import { memberships } from '../../db/schema/memberships';
import type { MemberColumns } from '../memberships/memberColumns';
import { buildInboxCondition } from './listInbox';

export function buildReadAnnouncementIdsSubquery(
  db: Database,
  { userId, schoolId }: MemberColumns,
): SQL<string[]> {
  const readIds = db
    .select({ id: announcements.id })
    .from(announcementReads)
    .innerJoin(announcements, eq(announcements.id, announcementReads.announcementId))
    .where(and(eq(announcementReads.userId, userId), eq(announcements.schoolId, schoolId)))
    .orderBy(announcements.id);
  return sql`to_json(array${readIds})`;
}

/** Omits the announcements that were published before the member joined. */
export function buildUnreadAnnouncementIdsSubquery(db: Database, member: MemberColumns): SQL<string[]> {
  const unreadIds = db
    .select({ id: announcements.id })
    .from(announcements)
    .innerJoin(memberships, eq(memberships.id, member.membershipId))
    .leftJoin(
      announcementReads,
      and(
        eq(announcementReads.announcementId, announcements.id),
        eq(announcementReads.userId, member.userId),
      ),
    )
    .where(
      and(
        buildInboxCondition(member),
        gte(announcements.publishedAt, memberships.joinedAt),
        isNull(announcementReads.userId),
      ),
    )
    .orderBy(announcements.id);
  return sql`to_json(array${unreadIds})`;
}
