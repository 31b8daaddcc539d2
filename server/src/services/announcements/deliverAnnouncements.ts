import type { AppContext } from '../../context';
import type { AnnouncementRow } from '../../db/schema/announcements';
import type { PushMessage } from '../../push/pushGateway';
import { listRecipientDevices, type RecipientDevice } from '../devices/recipientDevices';
import { sendToDevices } from '../push/sendToDevices';
import { buildAudienceCondition } from './audience';
import { leaseDeliveries, listAnnouncementsWithDueDeliveries, recordOutcomes } from './deliveryQueue';
import { publishDueAnnouncements } from './publishAnnouncement';

// One batch is being sent while the other waits for the database.
const CONCURRENT_BATCH_COUNT = 2;

/** A batch that was interrupted before it was recorded is sent again, and `collapseId` replaces the first copy. */
function buildPushMessage({ id, schoolId, title, body }: AnnouncementRow): PushMessage {
  return {
    alert: { kind: 'announcement', title, body },
    data: { type: 'announcement', schoolId, announcementId: id },
    collapseId: `announcement-${id}`,
  };
}

async function sendDueBatches(
  context: AppContext,
  announcement: AnnouncementRow,
  recipientById: Map<string, RecipientDevice>,
): Promise<void> {
  while (true) {
    const deliveries = await leaseDeliveries(context, announcement.id);
    if (deliveries.length === 0) return;

    const recipients = deliveries.flatMap(({ deviceId }) => recipientById.get(deviceId) ?? []);
    const outcomeByDeviceId = await sendToDevices(context, buildPushMessage(announcement), recipients);
    await recordOutcomes(context, announcement.id, deliveries, outcomeByDeviceId);
  }
}

/** Reads the recipients again, because one may have left, signed out or opted out since the announcement was published. */
async function sendDuePushes(context: AppContext, announcement: AnnouncementRow): Promise<void> {
  const recipients = await listRecipientDevices(context, {
    membershipCondition: buildAudienceCondition(announcement),
    kind: 'announcement',
  });
  const recipientById = new Map(recipients.map((device) => [device.id, device]));
  await Promise.all(
    Array.from({ length: CONCURRENT_BATCH_COUNT }, () =>
      sendDueBatches(context, announcement, recipientById),
    ),
  );
}

/** Publishes the scheduled announcements that are due, then sends each due push. Safe to run concurrently. */
export async function deliverAnnouncements(context: AppContext): Promise<void> {
  await publishDueAnnouncements(context);
  for (const announcement of await listAnnouncementsWithDueDeliveries(context)) {
    await sendDuePushes(context, announcement);
  }
}
