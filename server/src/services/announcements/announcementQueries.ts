import type { AdminAnnouncement, AnnouncementReport } from '@bellpack/domain/api/announcements';
import type { Page, PageQuery } from '@bellpack/domain/api/paging';
import { and, count, desc, eq, inArray } from 'drizzle-orm';

import type { SchoolContext } from '../../context';
import { buildSearchCondition, fetchPage } from '../../db/queries';
import { users } from '../../db/schema/accounts';
import {
  announcementReads,
  type AnnouncementRow,
  announcements,
  pushDeliveries,
} from '../../db/schema/announcements';
import { memberships } from '../../db/schema/memberships';
import { getSchoolRow } from '../schools/schoolRows';
import { buildAudienceCondition } from './audience';

function convertRowToAnnouncement(row: AnnouncementRow): AdminAnnouncement {
  return { ...row, sendAt: row.sendAt?.toISOString() ?? null };
}

export async function listAnnouncements(
  { db, schoolId }: SchoolContext,
  { offset, search }: PageQuery,
): Promise<Page<AdminAnnouncement>> {
  const searchCondition = buildSearchCondition(search, [announcements.title, announcements.body]);
  // Nulls sort as the largest value: unpublished rows come first, and among them drafts come last.
  const query = db
    .select()
    .from(announcements)
    .where(and(eq(announcements.schoolId, schoolId), searchCondition))
    .orderBy(
      desc(announcements.publishedAt),
      announcements.sendAt,
      desc(announcements.createdAt),
      announcements.id,
    );
  const page = await fetchPage(query, offset);
  return { ...page, items: page.items.map(convertRowToAnnouncement) };
}

async function getAuthorName({ db }: SchoolContext, announcement: AnnouncementRow): Promise<string | null> {
  if (!announcement.authorMembershipId) return null;
  const [author] = await db
    .select({ displayName: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.id, announcement.authorMembershipId));
  return author?.displayName || null;
}

async function countDevicesByStatus(
  { db }: SchoolContext,
  { id, archivedDeliveredCount, archivedRejectedCount }: AnnouncementRow,
): Promise<AnnouncementReport['deviceCounts']> {
  const rows = await db
    .select({ status: pushDeliveries.status, deviceCount: count() })
    .from(pushDeliveries)
    .where(eq(pushDeliveries.announcementId, id))
    .groupBy(pushDeliveries.status);
  const deviceCounts = {
    delivered: archivedDeliveredCount,
    pending: 0,
    rejected: archivedRejectedCount,
    failed: 0,
  };
  for (const { status, deviceCount } of rows) deviceCounts[status] += deviceCount;
  return deviceCounts;
}

export async function getAnnouncementReport(
  context: SchoolContext,
  announcementId: string,
): Promise<AnnouncementReport> {
  const { db } = context;
  const announcement = await getSchoolRow(context, announcements, announcementId);
  const audienceCondition = buildAudienceCondition(announcement);
  const readerIds = db
    .select({ userId: announcementReads.userId })
    .from(announcementReads)
    .where(eq(announcementReads.announcementId, announcementId));

  return {
    ...convertRowToAnnouncement(announcement),
    authorName: await getAuthorName(context, announcement),
    recipientCount: await db.$count(memberships, audienceCondition),
    readCount: await db.$count(memberships, and(audienceCondition, inArray(memberships.userId, readerIds))),
    deviceCounts: await countDevicesByStatus(context, announcement),
  };
}
