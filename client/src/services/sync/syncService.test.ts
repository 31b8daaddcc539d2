import { waitFor } from '@testing-library/react-native';

import {
  buildEntryCreation,
  enqueueMutation,
  getVisibleData,
  listEntryTitles,
  runBeforeResponse,
  startStudentPhone,
} from '../../testing/syncFixtures';

afterEach(() => jest.useRealTimers());

it('syncs on entering the foreground', async () => {
  const { phone, client } = await startStudentPhone();
  phone.enterBackground();
  await client.sendMutation(buildEntryCreation('Piano'));

  await phone.enterForeground();

  expect(listEntryTitles(getVisibleData(phone))).toEqual(['Piano']);
});

it('syncs on reconnecting', async () => {
  const { phone, client } = await startStudentPhone();
  phone.goOffline();
  await client.sendMutation(buildEntryCreation('Piano'));

  await phone.goOnline();

  expect(listEntryTitles(getVisibleData(phone))).toEqual(['Piano']);
});

it('runs one sync for concurrent calls', async () => {
  const { phone } = await startStudentPhone();
  phone.network.requests = [];

  await Promise.all([phone.runSync(), phone.runSync(), phone.runSync()]);

  expect(phone.network.requests.filter(({ path }) => path === '/v1/me')).toHaveLength(1);
});

it('sees a write that was made during the running sync', async () => {
  const { phone, client } = await startStudentPhone();
  const { sync } = phone.getServices();
  let secondSync: Promise<boolean> | undefined;
  runBeforeResponse(phone, '/personal-data', async () => {
    await client.sendMutation(buildEntryCreation('Piano'));
    secondSync = sync.runSync();
  });

  await sync.runSync();
  await secondSync;

  expect(listEntryTitles(getVisibleData(phone))).toEqual(['Piano']);
});

it('never undoes an edit that was made while an older document was in flight', async () => {
  const { phone, client } = await startStudentPhone();
  await client.sendMutation(buildEntryCreation('Chess'));
  const visibilityHistory = new Set<boolean>();
  runBeforeResponse(phone, '/personal-data', async () => {
    await enqueueMutation(phone, buildEntryCreation('Piano'));
    phone
      .getServices()
      .store.subscribe(() => visibilityHistory.add(listEntryTitles(getVisibleData(phone)).includes('Piano')));
  });

  await phone.runSync();

  expect([...visibilityHistory]).toEqual([true]);
});

it('retries a failed flush without another trigger', async () => {
  const { phone } = await startStudentPhone();
  phone.network.mode = 'unreachable';
  await enqueueMutation(phone, buildEntryCreation('Piano'));
  await phone.waitUntilIdle();

  phone.network.mode = 'online';

  await waitFor(() => expect(phone.getState().queuedMutations).toEqual([]), { timeout: 60_000 });
});

it('does not retry in the background', async () => {
  const { phone } = await startStudentPhone();
  jest.useFakeTimers();
  phone.network.mode = 'unreachable';
  await phone.runSync();
  phone.network.requests = [];

  phone.enterBackground();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(phone.network.requests).toEqual([]);
});
