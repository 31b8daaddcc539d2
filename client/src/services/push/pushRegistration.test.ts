import { deviceEndpoints } from '@bellpack/domain/api/devices';
import { Platform } from 'react-native';

import { createPushPhone, startPushPhone, waitForPushRegistration } from '../../testing/pushFixtures';
import type { TestPhone } from '../../testing/testPhone';
import { createClient, createUser } from '../../testing/testServer';

/** Returns the method and body of each successful request to the device endpoint. */
function listDeviceRequests(phone: TestPhone) {
  return phone.network.requests
    .filter(({ path, status }) => path === deviceEndpoints.registerDevice.path && status === 200)
    .map(({ method, config }) => ({ method, ...JSON.parse(config.data ?? '{}') }));
}

async function signInNewUser(phone: TestPhone) {
  const user = await createUser();
  await phone
    .getServices()
    .session.startSession({ token: user.token, account: await createClient(user).getAccount() });
  await waitForPushRegistration(phone);
}

it('registers the native token at launch', async () => {
  const { phone, pushToken } = await startPushPhone(await createUser());

  expect(listDeviceRequests(phone)).toEqual([
    { method: 'PUT', pushToken, platform: Platform.OS, language: 'en' },
  ]);
});

it('does not repeat an unchanged registration after a sync', async () => {
  const { phone } = await startPushPhone(await createUser());

  await phone.runSync();
  await waitForPushRegistration(phone);

  expect(listDeviceRequests(phone)).toHaveLength(1);
});

it('registers again for a new session', async () => {
  const { phone, pushToken } = await startPushPhone(await createUser());
  await phone.getServices().session.signOut();

  await signInNewUser(phone);

  expect(listDeviceRequests(phone)).toMatchObject([{ pushToken }, { pushToken }]);
});

it('registers a token that the OS replaces', async () => {
  const { phone, pushToken } = await startPushPhone(await createUser());

  phone.notifications.changePushToken({ token: `${pushToken}-new`, platform: phone.deviceInfo.platform });
  await waitForPushRegistration(phone);

  expect(listDeviceRequests(phone).at(-1)).toMatchObject({ pushToken: `${pushToken}-new` });
});

it('registers a change of language', async () => {
  const { phone } = await startPushPhone(await createUser());

  await phone.getServices().sync.enqueueAccountMutation({ type: 'setLanguage', language: 'es' });
  await waitForPushRegistration(phone);

  expect(listDeviceRequests(phone).at(-1)).toMatchObject({ language: 'es' });
});

it('registers after an offline launch once the phone reconnects', async () => {
  const { phone } = createPushPhone(await createUser());
  phone.goOffline();
  phone.startServices();
  await waitForPushRegistration(phone);

  await phone.goOnline();
  await waitForPushRegistration(phone);

  expect(listDeviceRequests(phone)).toHaveLength(1);
});

it.each([
  ['permission', { permission: 'denied' }],
  ['a native token', { pushToken: null }],
])('sends no request without %s', async (_, notificationState) => {
  const { phone } = createPushPhone(await createUser());
  Object.assign(phone.notifications.state, notificationState);

  phone.startServices();
  await waitForPushRegistration(phone);

  expect(listDeviceRequests(phone)).toEqual([]);
});

it('registers when the user grants the permission', async () => {
  const { phone } = createPushPhone(await createUser());
  phone.notifications.state.permission = 'undetermined';
  phone.startServices();
  await waitForPushRegistration(phone);

  await phone.getServices().notificationPermission.enableNotifications();
  await waitForPushRegistration(phone);

  expect(listDeviceRequests(phone)).toMatchObject([{ method: 'PUT' }]);
});

it('unregisters at the next launch after the user revokes the permission', async () => {
  const { phone } = await startPushPhone(await createUser());

  phone.notifications.state.permission = 'denied';
  await phone.restartServices();
  await waitForPushRegistration(phone);

  expect(listDeviceRequests(phone)).toMatchObject([{ method: 'PUT' }, { method: 'DELETE' }]);
});
