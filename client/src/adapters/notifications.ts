import { type NotificationData, notificationDataSchema } from '@bellpack/domain/links/notificationData';
import type { DevicePlatform } from '@bellpack/domain/models/device';
import { type NotificationKind, notificationKindSchema } from '@bellpack/domain/models/user';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const FIRST_API_LEVEL_WITH_EXACT_ALARM_SETTING = 31;

/** `undetermined` means that the permission is not granted and the system can still show its prompt. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** It has no `fireAt`, because iOS reports a pending date trigger only as its original interval. */
export interface PendingNotification {
  identifier: string;
  title: string;
  body: string;
}

export interface LocalNotification extends PendingNotification {
  fireAt: Date;
  /** The Android channel. */
  channelId: NotificationKind;
  /** Null if a tap only opens the app. */
  data: NotificationData | null;
}

export interface DevicePushToken {
  token: string;
  platform: DevicePlatform;
}

/** Each `add…Listener` method returns the function that removes the listener. */
export interface NotificationsAdapter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  hasExactAlarmSetting(): boolean;
  /** Resolves when the user returns to the app. */
  openExactAlarmSettings(): Promise<void>;
  /** Creates or renames the Android channels. A channel's id is its kind. */
  configureChannels(getChannelName: (kind: NotificationKind) => string): Promise<void>;
  enableForegroundDisplay(): void;
  listPendingNotifications(): Promise<PendingNotification[]>;
  /** Replaces a pending notification that has the same identifier. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(identifier: string): Promise<void>;
  dismissDeliveredNotifications(): Promise<void>;
  /** `listener` also receives, once, the tap that launched the app. */
  addTapListener(listener: (data: NotificationData) => void): () => void;
  /** `listener` runs for each push that arrives in the foreground, and not for local notifications. */
  addPushListener(listener: () => void): () => void;
  /** Returns null if this build cannot receive pushes. */
  getPushToken(): Promise<DevicePushToken | null>;
  addPushTokenListener(listener: (pushToken: DevicePushToken) => void): () => void;
}

// Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides.
function convertPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function convertPushToken({ type, data }: Notifications.DevicePushToken): DevicePushToken {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

function isPushTrigger(trigger: Notifications.NotificationTrigger): boolean {
  return trigger !== null && 'type' in trigger && trigger.type === 'push';
}

export const nativeNotifications: NotificationsAdapter = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),

  hasExactAlarmSetting: () =>
    Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_EXACT_ALARM_SETTING,

  async openExactAlarmSettings() {
    // Without a package name, Android shows the list of all apps.
    const packageName = Constants.expoConfig?.android?.package;
    await startActivityAsync(
      ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM,
      packageName ? { data: `package:${packageName}` } : {},
    );
  },

  async configureChannels(getChannelName) {
    if (Platform.OS !== 'android') return;
    for (const kind of notificationKindSchema.options) {
      await Notifications.setNotificationChannelAsync(kind, {
        name: getChannelName(kind),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  enableForegroundDisplay() {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        // A silent sync push has no title.
        const isVisible = Boolean(request.content.title);
        return {
          shouldShowBanner: isVisible,
          shouldShowList: isVisible,
          shouldPlaySound: isVisible,
          shouldSetBadge: false,
        };
      },
    });
  },

  async listPendingNotifications() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      identifier,
      title: content.title ?? '',
      body: content.body ?? '',
    }));
  },

  async scheduleNotification({ identifier, title, body, data, fireAt, channelId }) {
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, data: data ?? {}, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId },
    });
  },

  cancelNotification: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),

  dismissDeliveredNotifications: () => Notifications.dismissAllNotificationsAsync(),

  addTapListener(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      const result = notificationDataSchema.safeParse(notification.request.content.data);
      if (result.success) listener(result.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  addPushListener(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
      if (isPushTrigger(request.trigger)) listener();
    });
    return () => subscription.remove();
  },

  async getPushToken() {
    try {
      return convertPushToken(await Notifications.getDevicePushTokenAsync());
    } catch {
      // The call throws in Expo Go on Android and in a build without push keys.
      return null;
    }
  },

  addPushTokenListener(listener) {
    try {
      const subscription = Notifications.addPushTokenListener((token) => listener(convertPushToken(token)));
      return () => subscription.remove();
    } catch {
      // The call throws in Expo Go on Android.
      return () => undefined;
    }
  },
};
