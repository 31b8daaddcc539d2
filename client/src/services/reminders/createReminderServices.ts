import type { DataServices } from '../createDataServices';
import type { AppState } from '../store/appStore';
import { hasEnteredForeground, hasSyncEnded } from '../store/transitions';
import {
  createNotificationPermissionService,
  type NotificationPermissionService,
} from './notificationPermissionService';
import { createReminderScheduler, type ReminderScheduler } from './reminderScheduler';

export interface ReminderServices {
  notificationPermission: NotificationPermissionService;
  reminders: ReminderScheduler;
  disposeServices(): Promise<void>;
}

function isRefillNeeded(state: AppState, previousState: AppState): boolean {
  const hasDataChanged = state.schools !== previousState.schools || state.account !== previousState.account;
  return hasDataChanged || hasEnteredForeground(state, previousState) || hasSyncEnded(state, previousState);
}

/** Keeps the pending reminders current: on launch, foreground, edit, sync, push and in background tasks. */
export function createReminderServices(dataServices: DataServices): ReminderServices {
  const { adapters, store, sync } = dataServices;
  const { backgroundTasks, notifications } = adapters;
  const notificationPermission = createNotificationPermissionService(adapters);
  const reminders = createReminderScheduler(dataServices, notificationPermission);

  async function runBackgroundRefresh(): Promise<void> {
    await dataServices.waitUntilLoaded();
    // After a failed sync, the cached schedule still supplies reminders.
    await sync.runSync();
    if (!(await reminders.refillReminders())) throw new Error('The background refill of reminders failed');
  }

  function handleStateChange(state: AppState, previousState: AppState): void {
    const hasUserChanged = previousState.account && previousState.account.user.id !== state.account?.user.id;
    if (hasUserChanged) void notifications.dismissDeliveredNotifications();
    if (isRefillNeeded(state, previousState)) void reminders.refillReminders();
  }

  const unsubscribeFunctions = [
    store.subscribe(handleStateChange),
    notificationPermission.store.subscribe(({ permission }, previousState) => {
      if (previousState.permission && permission !== previousState.permission) {
        void reminders.refillReminders();
      }
    }),
    notifications.addPushListener(() => void sync.runSync()),
  ];
  notifications.enableForegroundDisplay();
  backgroundTasks.defineTasks(runBackgroundRefresh);
  void backgroundTasks.registerTasks();
  void reminders.refillReminders();

  return {
    notificationPermission,
    reminders,
    disposeServices() {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      return reminders.waitUntilIdle();
    },
  };
}
