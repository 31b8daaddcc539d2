import type { NotificationData } from '@bellpack/domain/links/notificationData';
import type { DevicePlatform } from '@bellpack/domain/models/device';
import type { NotificationKind, ReminderKind } from '@bellpack/domain/models/user';

export interface PushDevice {
  token: string;
  platform: DevicePlatform;
}

export interface PushAlert {
  /** Also the id of the Android notification channel. */
  kind: Exclude<NotificationKind, ReminderKind>;
  title: string;
  body: string;
}

export interface PushMessage {
  /** Null for a silent push. */
  alert: PushAlert | null;
  data: NotificationData;
  /** On the device, a message replaces an earlier one with the same `collapseId`. At most 64 bytes. */
  collapseId: string;
}

export type PushOutcome =
  /** APNs or FCM accepted the message. */
  | { status: 'delivered' }
  /** The app is no longer installed, and the token must be deleted. */
  | { status: 'unregistered' }
  /** The token was refused, and a retry would be refused too. */
  | { status: 'rejected'; reason: string }
  /** A retry may succeed. */
  | { status: 'failed'; reason: string; minRetryDelayMilliseconds?: number };

export interface PushResult {
  token: string;
  outcome: PushOutcome;
}

export interface PushGateway {
  /** The platforms that the operator has supplied keys for. */
  readonly configuredPlatforms: readonly DevicePlatform[];
  /** Returns the device to store, or null if `token` is malformed for `platform`. */
  registerDevice(token: string, platform: DevicePlatform): PushDevice | null;
  /** Resolves with one result for each device of `audience`, in any order. It does not retry or reject. */
  send(announcement: PushMessage, audience: readonly PushDevice[]): Promise<PushResult[]>;
  close(): Promise<void>;
}
