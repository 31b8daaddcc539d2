import type { Language } from '@bellpack/domain/localization/localizedText';
import { and, eq, exists, gt, not, notExists, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../context';
import { isAnyOf } from '../../db/queries';
import { notificationPreferences, sessions } from '../../db/schema/accounts';
import { devices } from '../../db/schema/devices';
import { memberships } from '../../db/schema/memberships';
import type { PushAlert, PushDevice } from '../../push/pushGateway';

export interface RecipientDevice extends PushDevice {
  id: string;
  language: Language;
}

interface RecipientFilter {
  /** A condition on `memberships`. */
  membershipCondition: SQL | undefined;
  /** Excludes the users who switched this kind off. */
  kind?: PushAlert['kind'];
  deviceIds?: readonly string[];
}

/** Matches the `devices` rows of active members with an unexpired session, on a platform that has push keys. */
export function buildRecipientCondition(
  { db, clock, pushGateway }: AppContext,
  { membershipCondition, kind, deviceIds }: RecipientFilter,
): SQL | undefined {
  const activeMemberships = db
    .select()
    .from(memberships)
    .where(
      and(eq(memberships.userId, devices.userId), eq(memberships.status, 'active'), membershipCondition),
    );
  const unexpiredSessions = db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, devices.sessionId), gt(sessions.expiresAt, clock.getNow())));
  const disabledPreferences =
    kind &&
    db
      .select()
      .from(notificationPreferences)
      .where(
        and(
          eq(notificationPreferences.userId, devices.userId),
          eq(notificationPreferences.kind, kind),
          not(notificationPreferences.isEnabled),
        ),
      );

  return and(
    deviceIds && isAnyOf(devices.id, deviceIds),
    isAnyOf(devices.platform, pushGateway.configuredPlatforms),
    exists(activeMemberships),
    exists(unexpiredSessions),
    disabledPreferences && notExists(disabledPreferences),
  );
}

export function listRecipientDevices(
  context: AppContext,
  filter: RecipientFilter,
): Promise<RecipientDevice[]> {
  return context.db
    .select({
      id: devices.id,
      token: devices.pushToken,
      platform: devices.platform,
      language: devices.language,
    })
    .from(devices)
    .where(buildRecipientCondition(context, filter));
}
