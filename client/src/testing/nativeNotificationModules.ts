// Registers mock native modules, so that the JavaScript of the Expo packages runs unchanged.
// Import this file before any module that imports those packages.
const nativeModulesByName = new Map<string, object>();

// jest-expo returns a copy of each native module, which cannot receive events, and simulates Expo Go.
const expoModulesCore = jest.requireMock('expo-modules-core');
const requirePresetModule = expoModulesCore.requireNativeModule;
jest.spyOn(expoModulesCore, 'requireNativeModule').mockImplementation((moduleName) => {
  if (moduleName === 'ExpoGo') throw new Error('A standalone build has no native module "ExpoGo"');
  return nativeModulesByName.get(String(moduleName)) ?? requirePresetModule(moduleName);
});

function registerNativeModule<Members extends object>(moduleName: string, members: Members) {
  const emitter = new globalThis.expo.NativeModule<Record<string, (event: unknown) => void>>();
  const nativeModule = Object.assign(emitter, members, { __expo_module_name__: moduleName });
  nativeModulesByName.set(moduleName, nativeModule);
  return nativeModule;
}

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
