import { randomUUID } from 'node:crypto';

import { StorageError } from '../../storage/storageError';
import {
  buildEntryCreation,
  buildEntryUpdate,
  enqueueMutation,
  getVisibleData,
  listEntryTitles,
  startStudentPhone,
  stubResponses,
} from '../../testing/syncFixtures';
import { startHeadlessPhone } from '../../testing/testPhone';
import { selectUnsentMutations } from '../store/selectors';

const entryId = randomUUID();

it('confirms an edit while a sync is hanging', async () => {
  const { phone } = await startStudentPhone();
  phone.network.mode = 'hanging';
  void phone.getServices().sync.runSync();

  await enqueueMutation(phone, buildEntryCreation('Piano'));

  expect(listEntryTitles(getVisibleData(phone))).toEqual(['Piano']);
});

it('replays offline edits in order after a restart', async () => {
  const { phone, client } = await startStudentPhone();
  phone.goOffline();
  await enqueueMutation(phone, buildEntryCreation('Piano', entryId));
  await enqueueMutation(phone, buildEntryUpdate(entryId, { title: 'Violin' }));

  await phone.restartServices();
  await phone.goOnline();

  expect(listEntryTitles(await client.getPersonalData())).toEqual(['Violin']);
});

it('shows an acknowledged edit after an offline restart', async () => {
  const { phone } = await startStudentPhone();
  await enqueueMutation(phone, buildEntryCreation('Piano'));
  await phone.waitUntilIdle();

  phone.goOffline();
  await phone.restartServices();

  expect(phone.getState().queuedMutations).toEqual([]);
  expect(listEntryTitles(getVisibleData(phone))).toEqual(['Piano']);
});

it('sends an account mutation', async () => {
  const { phone, client } = await startStudentPhone();

  await phone.getServices().sync.enqueueAccountMutation({ type: 'setTheme', theme: 'dark' });
  await phone.waitUntilIdle();

  expect((await client.getAccount()).user.theme).toBe('dark');
});

it('rejects an edit on a full disk, and neither shows nor sends it', async () => {
  const { phone, client } = await startStudentPhone();
  phone.sqlite.isDiskFull = true;

  await expect(enqueueMutation(phone, buildEntryCreation('Piano'))).rejects.toBeInstanceOf(StorageError);

  await phone.waitUntilIdle();
  expect(getVisibleData(phone).entries).toEqual([]);
  expect((await client.getPersonalData()).entries).toEqual([]);
});

it.each([
  [200, '<html>Sign in to Wi-Fi</html>'],
  [403, '<html>Blocked by the district filter</html>'],
  [502, '<html>Bad Gateway</html>'],
  [429, { code: 'rate_limited', message: 'Try again later' }],
  [500, { code: 'internal_error', message: 'Try again' }],
])('keeps a mutation after status %d with body %j', async (status, body) => {
  const { phone } = await startStudentPhone();
  stubResponses(phone, '/mutations', status, body);

  await enqueueMutation(phone, buildEntryCreation('Piano'));
  await phone.waitUntilIdle();

  expect(selectUnsentMutations(phone.getState())).toHaveLength(1);
});

describe('a permanent refusal', () => {
  const unknownClubJoin = { type: 'setClubMembership', clubId: randomUUID(), isMember: true } as const;

  it('undoes the edit and does not block later ones', async () => {
    const { phone, client } = await startStudentPhone();

    await enqueueMutation(phone, unknownClubJoin);
    await enqueueMutation(phone, buildEntryCreation('Piano'));
    await phone.waitUntilIdle();

    expect(getVisibleData(phone)).toEqual(await client.getPersonalData());
    expect(listEntryTitles(getVisibleData(phone))).toEqual(['Piano']);
  });

  it('keeps its message through a restart until it has been shown', async () => {
    const { phone } = await startStudentPhone();
    await enqueueMutation(phone, unknownClubJoin);
    await phone.waitUntilIdle();

    phone.goOffline();
    await phone.restartServices();

    expect(phone.getState().queuedMutations).toMatchObject([{ refusalMessage: expect.any(String) }]);
  });
});

describe('two phones', () => {
  async function startTwoPhones() {
    const { phone, student, client } = await startStudentPhone();
    await enqueueMutation(phone, buildEntryCreation('Piano', entryId));
    await phone.waitUntilIdle();
    return { client, firstPhone: phone, secondPhone: await startHeadlessPhone(student) };
  }

  it('keep both changes to different fields', async () => {
    const { firstPhone, secondPhone } = await startTwoPhones();
    firstPhone.goOffline();
    await enqueueMutation(firstPhone, buildEntryUpdate(entryId, { room: '12' }));
    await enqueueMutation(secondPhone, buildEntryUpdate(entryId, { color: 'teal' }));
    await secondPhone.waitUntilIdle();

    await firstPhone.goOnline();
    await secondPhone.runSync();

    expect(getVisibleData(firstPhone).entries).toMatchObject([{ fields: { room: '12', color: 'teal' } }]);
    expect(getVisibleData(secondPhone)).toEqual(getVisibleData(firstPhone));
  });

  it('do not overwrite a later change by resending after a lost response', async () => {
    const { firstPhone, secondPhone } = await startTwoPhones();
    firstPhone.network.mode = 'droppingResponses';
    await enqueueMutation(firstPhone, buildEntryUpdate(entryId, { title: 'Violin' }));
    await firstPhone.waitUntilIdle();
    await enqueueMutation(secondPhone, buildEntryUpdate(entryId, { title: 'Cello' }));
    await secondPhone.waitUntilIdle();

    await firstPhone.goOnline();

    expect(listEntryTitles(getVisibleData(firstPhone))).toEqual(['Cello']);
  });
});
