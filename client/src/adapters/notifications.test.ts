import {
  channelModule,
  emitterModule,
  handlerModule,
  intentLauncherModule,
  permissionsModule,
  presenterModule,
  pushTokenModule,
  schedulerModule,
} from '../testing/nativeNotificationModules';

import { notificationKindSchema } from '@bellpack/domain/models/user';
import { createTestId } from '@bellpack/domain/testing/builders';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

import { nativeNotifications } from './notifications';

const data = { type: 'club', schoolId: createTestId(), clubId: createTestId() } as const;
const fireAt = new Date('2027-01-12T20:30Z');

function buildNativeNotification(content: object, triggerType = 'date') {
  return {
    date: fireAt.getTime(),
    request: { identifier: 'club@1', content, trigger: { type: triggerType } },
  };
}

/** iOS reports custom data as an object, and Android as JSON text. */
function buildNativeResponse(customData: object) {
  const content = Platform.OS === 'ios' ? { data: customData } : { dataString: JSON.stringify(customData) };
  return { notification: buildNativeNotification(content) };
}

beforeEach(() => jest.clearAllMocks());

describe('permission', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('converts %j to %s', async (nativeStatus, expectedPermission) => {
    permissionsModule.getPermissionsAsync.mockResolvedValueOnce(nativeStatus);

    expect(await nativeNotifications.getPermission()).toBe(expectedPermission);
  });

  it("returns the result of the system's prompt", async () => {
    permissionsModule.requestPermissionsAsync.mockResolvedValueOnce({ granted: true });

    expect(await nativeNotifications.requestPermission()).toBe('granted');
  });
});

describe('scheduling', () => {
  it('schedules a date trigger under the identifier, on its channel', async () => {
    await nativeNotifications.scheduleNotification({
      identifier: 'club@1',
      title: 'Robotics',
      body: 'Lab 3',
      fireAt,
      channelId: 'club',
      data,
    });

    expect(schedulerModule.scheduleNotificationAsync).toHaveBeenCalledWith(
      'club@1',
      { title: 'Robotics', body: 'Lab 3', data, sound: true },
      { type: 'date', timestamp: fireAt.getTime(), channelId: 'club' },
    );
  });

  it('lists the identifier and text of each pending notification', async () => {
    const { request } = buildNativeNotification({ title: 'Robotics', body: null });
    schedulerModule.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);

    expect(await nativeNotifications.listPendingNotifications()).toEqual([
      { identifier: 'club@1', title: 'Robotics', body: '' },
    ]);
  });

  it('cancels by identifier', async () => {
    await nativeNotifications.cancelNotification('club@1');

    expect(schedulerModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith('club@1');
  });

  it('dismisses delivered notifications', async () => {
    await nativeNotifications.dismissDeliveredNotifications();

    expect(presenterModule.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('creates a high-importance channel for each kind, on Android only', async () => {
    const expectedKinds = Platform.OS === 'android' ? notificationKindSchema.options : [];

    await nativeNotifications.configureChannels((kind) => `Name of ${kind}`);

    expect(channelModule.setNotificationChannelAsync.mock.calls).toEqual(
      expectedKinds.map((kind) => [kind, { name: `Name of ${kind}`, importance: AndroidImportance.HIGH }]),
    );
  });
});

describe('exact alarms', () => {
  it.each([
    [30, false],
    [31, Platform.OS === 'android'],
  ])('reports for OS version %i that the setting exists: %s', (version, isSettingExpected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    expect(nativeNotifications.hasExactAlarmSetting()).toBe(isSettingExpected);
  });

  if (Platform.OS === 'android') {
    it('opens the system page', async () => {
      await nativeNotifications.openExactAlarmSettings();

      expect(intentLauncherModule.startActivity).toHaveBeenCalledWith(
        'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
        expect.any(Object),
      );
    });
  }
});

describe('in the foreground', () => {
  it.each([
    ['Robotics', true],
    [null, false],
  ])('answers a notification titled %s with shouldShowBanner %s', async (title, shouldShowBanner) => {
    const behavior = new Promise((resolve) => {
      handlerModule.handleNotificationAsync.mockImplementationOnce((_, answer) => resolve(answer));
    });
    nativeNotifications.enableForegroundDisplay();

    handlerModule.emit('onHandleNotification', { id: '1', notification: buildNativeNotification({ title }) });

    expect(await behavior).toMatchObject({ shouldShowBanner });
  });

  it.each([
    ['push', 1],
    ['date', 0],
  ])('reports a %s trigger to the push listener %i times', (triggerType, expectedCallCount) => {
    const listener = jest.fn();
    nativeNotifications.addPushListener(listener);

    emitterModule.emit('onDidReceiveNotification', buildNativeNotification({}, triggerType));

    expect(listener).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('addTapListener', () => {
  it('reports the custom data of a tap', () => {
    const listener = jest.fn();
    nativeNotifications.addTapListener(listener);

    emitterModule.emit('onDidReceiveNotificationResponse', buildNativeResponse(data));

    expect(listener.mock.calls).toEqual([[data]]);
  });

  it('reports and clears the tap that launched the app', () => {
    const listener = jest.fn();
    emitterModule.getLastNotificationResponse.mockReturnValueOnce(buildNativeResponse(data));

    nativeNotifications.addTapListener(listener);

    expect(listener.mock.calls).toEqual([[data]]);
    expect(emitterModule.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('ignores a tap whose data names no item', () => {
    const listener = jest.fn();
    nativeNotifications.addTapListener(listener);

    emitterModule.emit('onDidReceiveNotificationResponse', buildNativeResponse({}));

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('push token', () => {
  it('returns the native token with its platform', async () => {
    pushTokenModule.getDevicePushTokenAsync.mockResolvedValueOnce('token-1');

    expect(await nativeNotifications.getPushToken()).toEqual({ token: 'token-1', platform: Platform.OS });
  });

  it('returns null in a build without push keys', async () => {
    pushTokenModule.getDevicePushTokenAsync.mockRejectedValueOnce(
      new Error('FirebaseApp is not initialized'),
    );

    expect(await nativeNotifications.getPushToken()).toBeNull();
  });

  it('reports a changed token', () => {
    const listener = jest.fn();
    nativeNotifications.addPushTokenListener(listener);

    pushTokenModule.emit('onDevicePushToken', { devicePushToken: 'token-2' });

    expect(listener).toHaveBeenCalledWith({ token: 'token-2', platform: Platform.OS });
  });
});
