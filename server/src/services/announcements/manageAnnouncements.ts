import type { AnnouncementInput } from '@bellpack/domain/api/announcements';
import { convertToInstant, convertToLocalDateTime, isSupportedInstant } from '@bellpack/domain/time/timezone';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { and, eq } from 'drizzle-orm';

import type { MemberContext, SchoolContext } from '../../context';
import { assertVersion, requireRow } from '../../db/queries';
import { type AnnouncementRow, announcements, pushDeliveries } from '../../db/schema/announcements';
import { ApiError } from '../../http/apiError';
import { enqueueJob } from '../../jobs/enqueueJob';
import { announcementMessages } from '../../messages/announcements';
import { recordAuditLog, runAdminTransaction } from '../schools/adminTransaction';
import { getSchoolRow } from '../schools/schoolRows';
import { insertDraft } from './insertDraft';
import { publishStoredAnnouncement } from './publishAnnouncement';

async function scheduleAnnouncement(
  transaction: SchoolContext,
  announcement: AnnouncementRow,
  sendAt: Date,
): Promise<void> {
  const delaySeconds = differenceInSeconds(sendAt, transaction.clock.getNow(), { roundingMethod: 'ceil' });
  if (delaySeconds <= 0)
    throw new ApiError('validation_failed', announcementMessages.sendTimeInPast, 'sendTime');

  await transaction.db
    .update(announcements)
    .set({ state: 'scheduled', sendAt })
    .where(eq(announcements.id, announcement.id));
  await enqueueJob(
    transaction,
    'deliverAnnouncements',
    {},
    { delaySeconds, jobKey: `deliverAnnouncements:${announcement.id}` },
  );
}

/** Publishes `draft`, schedules it or leaves it a draft, and records which in the audit log. */
async function applyTiming(
  transaction: MemberContext,
  draft: AnnouncementRow,
  { timing, sendDate, sendTime }: AnnouncementInput,
): Promise<void> {
  if (timing === 'now') {
    await publishStoredAnnouncement(transaction, draft);
    await recordAuditLog(transaction, announcementMessages.sent(draft.title));
  } else if (timing === 'scheduled' && sendDate && sendTime) {
    await scheduleAnnouncement(
      transaction,
      draft,
      convertToInstant(sendDate, sendTime, transaction.timezone),
    );
    await recordAuditLog(transaction, announcementMessages.scheduled(draft.title));
  } else {
    await recordAuditLog(transaction, announcementMessages.drafted(draft.title));
  }
}

/** Gives scheduled announcements the same wall-clock time in `newTimezone`, unless that time has passed there. */
export async function moveAnnouncementsToTimezone(
  transaction: SchoolContext,
  oldTimezone: string,
  newTimezone: string,
): Promise<void> {
  const { db, clock, schoolId } = transaction;
  const scheduledAnnouncements = await db
    .select()
    .from(announcements)
    .where(and(eq(announcements.schoolId, schoolId), eq(announcements.state, 'scheduled')));
  for (const announcement of scheduledAnnouncements) {
    if (!announcement.sendAt) continue;
    const { date, time } = convertToLocalDateTime(announcement.sendAt, oldTimezone);
    const sendAt = convertToInstant(date, time, newTimezone);
    if (sendAt > clock.getNow() && isSupportedInstant(sendAt))
      await scheduleAnnouncement(transaction, announcement, sendAt);
  }
}

export function createAnnouncement(
  context: MemberContext,
  input: AnnouncementInput & { id?: string },
): Promise<{ id: string }> {
  return runAdminTransaction(context, async (transaction) => {
    const draft = await insertDraft(transaction, input, input.id);
    await applyTiming(transaction, draft, input);
    return { id: draft.id };
  });
}

export function updateAnnouncement(
  context: MemberContext,
  announcementId: string,
  input: AnnouncementInput & { version: number },
): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const announcement = await getSchoolRow(transaction, announcements, announcementId);
    if (announcement.publishedAt) throw new ApiError('invalid_state', announcementMessages.alreadyPublished);
    assertVersion(announcement, input.version);

    const { title, body, audienceRoles } = input;
    const draft = requireRow(
      await transaction.db
        .update(announcements)
        .set({ title, body, audienceRoles, state: 'draft', sendAt: null, version: input.version + 1 })
        .where(eq(announcements.id, announcementId))
        .returning(),
    );
    await applyTiming(transaction, draft, input);
  });
}

export function retryAnnouncement(context: MemberContext, announcementId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    const announcement = await getSchoolRow(transaction, announcements, announcementId);
    if (announcement.state !== 'failed')
      throw new ApiError('invalid_state', announcementMessages.nothingToRetry);

    await db.update(announcements).set({ state: 'sent' }).where(eq(announcements.id, announcementId));
    await db
      .update(pushDeliveries)
      .set({ status: 'pending', attemptCount: 0, nextAttemptAt: clock.getNow() })
      .where(and(eq(pushDeliveries.announcementId, announcementId), eq(pushDeliveries.status, 'failed')));
    await enqueueJob(transaction, 'deliverAnnouncements', {});
    await recordAuditLog(transaction, announcementMessages.retried(announcement.title));
  });
}

export function deleteAnnouncement(context: MemberContext, announcementId: string): Promise<void> {
  return runAdminTransaction(context, async (transaction) => {
    const announcement = await getSchoolRow(transaction, announcements, announcementId);
    await transaction.db.delete(announcements).where(eq(announcements.id, announcementId));
    await recordAuditLog(transaction, announcementMessages.deleted(announcement.title));
  });
}
