import { parseFireAt } from '@bellpack/domain/reminders/reminderIdentifier';
import { MILLISECONDS_PER_MINUTE } from '@bellpack/domain/time/timezone';

import type {
  LocalNotification,
  NotificationsAdapter,
  PendingNotification,
} from '../../adapters/notifications';
import { throwFirstRejection } from '../concurrency';

/** Android delivers an inexact alarm up to an hour late. */
const MAX_DELIVERY_DELAY_MILLISECONDS = 60 * MILLISECONDS_PER_MINUTE;

interface Reconciliation {
  pendingNotifications: PendingNotification[];
  expectedNotifications: LocalNotification[];
  /** If true, unchanged notifications are scheduled again too, which replaces their alarms. */
  shouldReplaceAll: boolean;
}

/** Returns true if `notification` is due and the OS can still deliver it. Cancelling it would lose a reminder. */
export function isAwaitingDelivery(notification: PendingNotification, now: Date): boolean {
  const delayMilliseconds = now.getTime() - parseFireAt(notification.identifier).getTime();
  return delayMilliseconds >= 0 && delayMilliseconds < MAX_DELIVERY_DELAY_MILLISECONDS;
}

/** The identifier contains `fireAt`, so it also compares the times. */
function areNotificationsEqual(first: PendingNotification, second: PendingNotification): boolean {
  return first.identifier === second.identifier && first.title === second.title && first.body === second.body;
}

/** Cancels before it schedules, so the pending count never exceeds the limit. One failure does not stop the rest. */
export async function reconcileNotifications(
  notifications: NotificationsAdapter,
  { pendingNotifications, expectedNotifications, shouldReplaceAll }: Reconciliation,
): Promise<void> {
  const cancelResults = await Promise.allSettled(
    pendingNotifications
      .filter((pending) => !expectedNotifications.some(({ identifier }) => identifier === pending.identifier))
      .map(({ identifier }) => notifications.cancelNotification(identifier)),
  );
  const scheduleResults = await Promise.allSettled(
    expectedNotifications
      .filter(
        (expected) =>
          shouldReplaceAll ||
          !pendingNotifications.some((pending) => areNotificationsEqual(pending, expected)),
      )
      .map((expected) => notifications.scheduleNotification(expected)),
  );
  throwFirstRejection([...cancelResults, ...scheduleResults]);
}
