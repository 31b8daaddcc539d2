import type { Page } from '@bellpack/domain/api/paging';
import type { Announcement } from '@bellpack/domain/models/announcement';
import { and, arrayOverlaps, desc, eq, isNotNull, type SQL, sql } from 'drizzle-orm';

import type { MemberContext } from '../../context';
import { fetchPage, requireRow } from '../../db/queries';
import { announcements } from '../../db/schema/announcements';
import type { MemberColumns } from '../memberships/memberColumns';

const inboxColumns = {
  id: announcements.id,
  title: announcements.title,
  body: announcements.body,
  sendAt: sql`${announcements.publishedAt}`.mapWith((timestamp: string) => new Date(timestamp).toISOString()),
};

/** Matches the published announcements for the member's roles. */
export function buildInboxCondition({ schoolId, roles }: MemberContext | MemberColumns): SQL | undefined {
  return and(
    eq(announcements.schoolId, schoolId),
    isNotNull(announcements.publishedAt),
    arrayOverlaps(announcements.audienceRoles, roles),
  );
}

export function listInbox(context: MemberContext, offset: number): Promise<Page<Announcement>> {
  const query = context.db
    .select(inboxColumns)
    .from(announcements)
    .where(buildInboxCondition(context))
    .orderBy(desc(announcements.publishedAt), announcements.id);
  return fetchPage(query, offset);
}

export async function getInboxItem(context: MemberContext, announcementId: string): Promise<Announcement> {
  return requireRow(
    await context.db
      .select(inboxColumns)
      .from(announcements)
      .where(and(buildInboxCondition(context), eq(announcements.id, announcementId))),
  );
}
