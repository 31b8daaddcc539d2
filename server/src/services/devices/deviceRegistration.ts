import type { DeviceInput } from '@bellpack/domain/api/devices';
import { and, eq, ne, sql } from 'drizzle-orm';

import { runInTransaction, type UserContext } from '../../context';
import { devices } from '../../db/schema/devices';
import { ApiError } from '../../http/apiError';
import { pushMessages } from '../../messages/push';

/** Takes the token from any other session, so that a phone receives only its current user's pushes. */
export async function registerDevice(context: UserContext, input: DeviceInput): Promise<void> {
  const { userId, sessionId, clock, pushGateway } = context;
  const device = pushGateway.registerDevice(input.pushToken, input.platform);
  if (!device) throw new ApiError('validation_failed', pushMessages.malformedPushToken, 'pushToken');

  const values = { ...input, pushToken: device.token, updatedAt: clock.getNow() };
  await runInTransaction(context, async ({ db }) => {
    // Without the lock, two sessions that register one token concurrently violate its unique constraint.
    await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${device.token}, 0))`);
    await db
      .delete(devices)
      .where(and(eq(devices.pushToken, device.token), ne(devices.sessionId, sessionId)));
    await db
      .insert(devices)
      .values({ userId, sessionId, ...values })
      .onConflictDoUpdate({ target: devices.sessionId, set: values });
  });
}

export async function unregisterDevice({ db, sessionId }: UserContext): Promise<void> {
  await db.delete(devices).where(eq(devices.sessionId, sessionId));
}
