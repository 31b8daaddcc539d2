import type { AnnouncementContent } from '@bellpack/domain/api/announcements';
import { and, eq, lte, sql } from 'drizzle-orm';

import { type AppContext, type MemberContext, runInTransaction } from '../../context';
import { type AnnouncementRow, announcements, pushDeliveries } from '../../db/schema/announcements';
import { devices } from '../../db/schema/devices';
import { enqueueJob } from '../../jobs/enqueueJob';
import { buildRecipientCondition } from '../devices/recipientDevices';
import { incrementSchoolRevision } from '../schools/revisions';
import { buildAudienceCondition } from './audience';
import { insertDraft } from './insertDraft';

/**
 * Adds `announcement` to the inbox and queues one delivery for each recipient's device.
 * `transaction` must already have incremented the school's revision.
 */
export async function publishStoredAnnouncement(
  transaction: AppContext,
  announcement: AnnouncementRow,
): Promise<void> {
  const now = transaction.clock.getNow();
  await transaction.db
    .update(announcements)
    .set({ state: 'sent', sendAt: now, publishedAt: now })
    .where(eq(announcements.id, announcement.id));

  const recipientCondition = buildRecipientCondition(transaction, {
    membershipCondition: buildAudienceCondition(announcement),
    kind: 'announcement',
  });
  await transaction.db.execute(sql`
    insert into ${pushDeliveries} (announcement_id, device_id, next_attempt_at)
    select ${announcement.id}, ${devices.id}, ${now} from ${devices} where ${recipientCondition}`);
  await enqueueJob(transaction, 'deliverAnnouncements', {});
}

/** Creates an announcement, publishes it and returns its id. Call it inside `runAdminTransaction`. */
export async function publishAnnouncement(
  transaction: MemberContext,
  content: AnnouncementContent,
): Promise<string> {
  const draft = await insertDraft(transaction, content);
  await publishStoredAnnouncement(transaction, draft);
  return draft.id;
}

export async function publishDueAnnouncements(context: AppContext): Promise<void> {
  const isDue = and(eq(announcements.state, 'scheduled'), lte(announcements.sendAt, context.clock.getNow()));
  const dueAnnouncements = await context.db
    .select()
    .from(announcements)
    .where(isDue)
    .orderBy(announcements.sendAt);

  for (const { id, schoolId } of dueAnnouncements) {
    await runInTransaction(context, async (transaction) => {
      await incrementSchoolRevision(transaction, schoolId);
      // Read again under the school's lock: an admin or another instance may have changed the row.
      const [announcement] = await transaction.db
        .select()
        .from(announcements)
        .where(and(eq(announcements.id, id), isDue));
      if (announcement) await publishStoredAnnouncement(transaction, announcement);
    });
  }
}
