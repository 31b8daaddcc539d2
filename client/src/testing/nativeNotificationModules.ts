// Import this file before any module that imports the Expo packages of these native modules.
import { registerNativeModule } from './registerNativeModule';

export const permissionsModule = registerNativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
});

export const schedulerModule = registerNativeModule('ExpoNotificationScheduler', {
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
});

export const channelModule = registerNativeModule('ExpoNotificationChannelManager', {
  setNotificationChannelAsync: jest.fn(),
});

export const presenterModule = registerNativeModule('ExpoNotificationPresenter', {
  dismissAllNotificationsAsync: jest.fn(),
});

export const emitterModule = registerNativeModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
});

export const handlerModule = registerNativeModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: jest.fn(),
});

export const pushTokenModule = registerNativeModule('ExpoPushTokenManager', {
  getDevicePushTokenAsync: jest.fn(),
});

export const intentLauncherModule = registerNativeModule('ExpoIntentLauncher', { startActivity: jest.fn() });

export const pushTaskModule = registerNativeModule('ExpoBackgroundNotificationTasksModule', {
  registerTaskAsync: jest.fn(),
});

export const periodicTaskModule = registerNativeModule('ExpoBackgroundTask', {
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
});

export const taskManagerModule = registerNativeModule('ExpoTaskManager', {
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: jest.fn(),
  notifyTaskFinishedAsync: jest.fn(),
});

// expo-notifications requires these modules on Android, and jest-expo has no mock of them.
registerNativeModule('ExpoNotificationChannelGroupManager', {});
registerNativeModule('ExpoTopicSubscriptionModule', {});
