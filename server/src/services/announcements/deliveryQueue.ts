// `push_deliveries` is the queue. A sender leases a batch by moving its nextAttemptAt forward, so other
// instances skip it, and the batch of a killed instance is due again when the lease ends.
import type { DeliveryStatus } from '@bellpack/domain/api/announcements';
import { addSeconds } from 'date-fns/addSeconds';
import { and, desc, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';

import { runInTransaction, type ServiceContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { type AnnouncementRow, announcements, pushDeliveries } from '../../db/schema/announcements';
import type { PushOutcome } from '../../push/pushGateway';
import { getRetryDelaySeconds } from '../push/retryPolicy';

export const DELIVERY_BATCH_SIZE = 300;

// Longer than a batch in which every request times out: 10 s to authenticate, then 3 × 100 requests of 10 s.
export const LEASE_SECONDS = 55;

interface LeasedDelivery {
  id: number;
  deviceId: string;
  /** Includes the attempt that the lease is for. */
  attemptCount: number;
}

interface DeliveryUpdate {
  status: DeliveryStatus;
  nextAttemptAt?: Date;
}

function buildDueCondition(now: Date): SQL | undefined {
  return and(eq(pushDeliveries.status, 'pending'), lte(pushDeliveries.nextAttemptAt, now));
}

export function listAnnouncementsWithDueDeliveries({
  db,
  clock,
}: ServiceContext): Promise<AnnouncementRow[]> {
  const dueAnnouncementIds = db
    .selectDistinct({ id: pushDeliveries.announcementId })
    .from(pushDeliveries)
    .where(buildDueCondition(clock.getNow()));
  return db
    .select()
    .from(announcements)
    .where(inArray(announcements.id, dueAnnouncementIds))
    .orderBy(desc(announcements.publishedAt));
}

export function leaseDeliveries(
  { db, clock }: ServiceContext,
  announcementId: string,
): Promise<LeasedDelivery[]> {
  const now = clock.getNow();
  const dueIds = db
    .select({ id: pushDeliveries.id })
    .from(pushDeliveries)
    .where(and(eq(pushDeliveries.announcementId, announcementId), buildDueCondition(now)))
    .orderBy(pushDeliveries.nextAttemptAt)
    .limit(DELIVERY_BATCH_SIZE)
    .for('update', { skipLocked: true });
  // array() evaluates the subquery once. With `in`, the planner may repeat it and exceed the limit.
  const isInBatch = sql`${pushDeliveries.id} = any(array${dueIds})`;
  return db
    .update(pushDeliveries)
    .set({
      attemptCount: sql`${pushDeliveries.attemptCount} + 1`,
      nextAttemptAt: addSeconds(now, LEASE_SECONDS),
    })
    .where(isInBatch)
    .returning({
      id: pushDeliveries.id,
      deviceId: pushDeliveries.deviceId,
      attemptCount: pushDeliveries.attemptCount,
    });
}

function buildDeliveryUpdate(outcome: PushOutcome, attemptCount: number, now: Date): DeliveryUpdate {
  const retryDelaySeconds = getRetryDelaySeconds(outcome, attemptCount);
  if (retryDelaySeconds !== null)
    return { status: 'pending', nextAttemptAt: addSeconds(now, retryDelaySeconds) };
  return { status: outcome.status === 'unregistered' ? 'rejected' : outcome.status };
}

/** A delivery without an outcome is deleted: its device stopped being a recipient before the attempt. */
export async function recordOutcomes(
  context: ServiceContext,
  announcementId: string,
  deliveries: LeasedDelivery[],
  outcomeByDeviceId: Map<string, PushOutcome>,
): Promise<void> {
  const now = context.clock.getNow();
  const skippedIds = deliveries
    .filter(({ deviceId }) => !outcomeByDeviceId.has(deviceId))
    .map(({ id }) => id);
  const updates = deliveries.flatMap(({ id, deviceId, attemptCount }) => {
    const outcome = outcomeByDeviceId.get(deviceId);
    return outcome ? [{ id, ...buildDeliveryUpdate(outcome, attemptCount, now) }] : [];
  });

  await runInTransaction(context, async ({ db }) => {
    // Retry and delete also lock the announcement before its deliveries, which prevents a deadlock.
    const isAnnouncement = eq(announcements.id, announcementId);
    await db.select({ id: announcements.id }).from(announcements).where(isAnnouncement).for('no key update');

    await db.execute(sql`
      update ${pushDeliveries}
      set status = updates.status, next_attempt_at = coalesce(updates."nextAttemptAt", next_attempt_at)
      from json_to_recordset(${JSON.stringify(updates)})
        as updates(id bigint, status delivery_status, "nextAttemptAt" timestamptz)
      where ${pushDeliveries.id} = updates.id and ${pushDeliveries.status} <> 'delivered'`);
    if (skippedIds.length > 0) await db.delete(pushDeliveries).where(isAnyOf(pushDeliveries.id, skippedIds));
    if (updates.some(({ status }) => status === 'failed')) {
      await db.update(announcements).set({ state: 'failed' }).where(isAnnouncement);
    }
  });
}
