import type {
  DevicePushToken,
  LocalNotification,
  NotificationPermission,
  NotificationsAdapter,
} from '@bellpack/client/src/adapters/notifications';
import type { NotificationData } from '@bellpack/domain/links/notificationData';
import { type NotificationKind, notificationKindSchema } from '@bellpack/domain/models/user';
import type { Clock } from '@bellpack/domain/time/clock';

import { createListenerSet } from './listenerSet';

/** The OS's side of the fake. Tests read and assign these fields. */
interface FakeNotificationsState {
  permission: NotificationPermission;
  /** The permission after the user answers the system prompt. */
  promptResult: NotificationPermission;
  promptCount: number;
  hasExactAlarmSetting: boolean;
  exactAlarmPageVisitCount: number;
  channelNames: Partial<Record<NotificationKind, string>>;
  scheduleCallCount: number;
  pushToken: DevicePushToken | null;
}

interface FakeNotifications extends NotificationsAdapter {
  state: FakeNotificationsState;
  /** Returns the notifications whose `fireAt` is after the clock's time, nearest first. */
  getPendingNotifications(): LocalNotification[];
  /** Returns the notifications whose `fireAt` the clock has reached and that were not dismissed. */
  getDeliveredNotifications(): LocalNotification[];
  /** Without a tap listener, the tap is kept for the next one, as on a cold start. */
  tapNotification(data: NotificationData): void;
  receivePush(): void;
  changePushToken(pushToken: DevicePushToken): void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const state: FakeNotificationsState = {
    permission: 'undetermined',
    promptResult: 'granted',
    promptCount: 0,
    hasExactAlarmSetting: false,
    exactAlarmPageVisitCount: 0,
    channelNames: {},
    scheduleCallCount: 0,
    pushToken: null,
  };
  const pushListeners = createListenerSet<undefined>();
  const pushTokenListeners = createListenerSet<DevicePushToken>();
  let pendingNotifications: LocalNotification[] = [];
  let deliveredNotifications: LocalNotification[] = [];
  let tapListener: ((data: NotificationData) => void) | null = null;
  let launchTapData: NotificationData | null = null;

  function deliverDueNotifications(): void {
    const now = clock.getNow();
    if (state.permission === 'granted') {
      deliveredNotifications.push(...pendingNotifications.filter(({ fireAt }) => fireAt <= now));
    }
    pendingNotifications = pendingNotifications.filter(({ fireAt }) => fireAt > now);
  }

  function getPendingNotifications(): LocalNotification[] {
    deliverDueNotifications();
    return [...pendingNotifications];
  }

  function removePendingNotification(identifier: string): void {
    pendingNotifications = getPendingNotifications().filter((pending) => pending.identifier !== identifier);
  }

  return {
    state,
    getPendingNotifications,
    getDeliveredNotifications() {
      deliverDueNotifications();
      return [...deliveredNotifications];
    },
    tapNotification(data) {
      if (tapListener) tapListener(data);
      else launchTapData = data;
    },
    receivePush: () => pushListeners.notifyListeners(undefined),
    changePushToken(pushToken) {
      state.pushToken = pushToken;
      pushTokenListeners.notifyListeners(pushToken);
    },

    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') {
        state.promptCount += 1;
        state.permission = state.promptResult;
      }
      return state.permission;
    },
    hasExactAlarmSetting: () => state.hasExactAlarmSetting,
    async openExactAlarmSettings() {
      state.exactAlarmPageVisitCount += 1;
    },
    async configureChannels(getChannelName) {
      for (const kind of notificationKindSchema.options) state.channelNames[kind] = getChannelName(kind);
    },
    enableForegroundDisplay: () => undefined,
    listPendingNotifications: async () => getPendingNotifications(),
    async scheduleNotification(notification) {
      state.scheduleCallCount += 1;
      removePendingNotification(notification.identifier);
      pendingNotifications.push(notification);
      pendingNotifications.sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime());
    },
    cancelNotification: async (identifier) => removePendingNotification(identifier),
    async dismissDeliveredNotifications() {
      deliverDueNotifications();
      deliveredNotifications = [];
    },
    addTapListener(listener) {
      if (launchTapData) listener(launchTapData);
      launchTapData = null;
      tapListener = listener;
      return () => {
        tapListener = null;
      };
    },
    addPushListener: pushListeners.subscribe,
    getPushToken: async () => state.pushToken,
    addPushTokenListener: pushTokenListeners.subscribe,
  };
}
