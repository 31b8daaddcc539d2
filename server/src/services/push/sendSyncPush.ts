import { eq } from 'drizzle-orm';

import type { AppContext } from '../../context';
import { memberships } from '../../db/schema/memberships';
import type { JobPayloads } from '../../jobs/jobPayloads';
import type { PushMessage } from '../../push/pushGateway';
import { listRecipientDevices } from '../devices/recipientDevices';
import { sendToDevices } from './sendToDevices';

/** Not retried: the OS may drop a silent push anyway, and the app also syncs on its own schedule. */
export async function sendSyncPush(
  context: AppContext,
  { schoolId }: JobPayloads['sendSyncPush'],
): Promise<void> {
  const membershipCondition = eq(memberships.schoolId, schoolId);
  const message: PushMessage = {
    alert: null,
    data: { type: 'sync', schoolId },
    collapseId: `sync-${schoolId}`,
  };
  await sendToDevices(context, message, await listRecipientDevices(context, { membershipCondition }));
}
