import { authEndpoints } from '@bellpack/domain/api/auth';
import { waitFor } from '@testing-library/react-native';

import { CACHE_FILE_NAME } from '../../storage/cacheDatabase';
import {
  buildEntryCreation,
  enqueueMutation,
  getVisibleData,
  listEntryTitles,
  runBeforeResponse,
  signInAs,
  startStudentPhone,
} from '../../testing/syncFixtures';
import { startHeadlessPhone } from '../../testing/testPhone';
import { selectAppStage } from '../store/selectors';

describe('an expired session with an unsent edit', () => {
  async function startExpiredPhone() {
    const fixture = await startStudentPhone();
    await fixture.client.callEndpoint(authEndpoints.signOut);
    await enqueueMutation(fixture.phone, buildEntryCreation('Piano'));
    await fixture.phone.waitUntilIdle();
    return fixture;
  }

  it('returns to sign-in', async () => {
    const { phone } = await startExpiredPhone();

    expect(phone.getState().sessionStatus).toBe('expired');
    expect(selectAppStage(phone.getState())).toBe('signedOut');
  });

  it('sends the edit when the same user signs in after a restart', async () => {
    const { phone, student } = await startExpiredPhone();
    await phone.restartServices();

    await signInAs(phone, student);

    expect(phone.getState().queuedMutations).toEqual([]);
    expect(listEntryTitles(getVisibleData(phone))).toEqual(['Piano']);
  });

  it('clears the cache and queue when a different user signs in', async () => {
    const { phone, school } = await startExpiredPhone();
    phone.goOffline();

    await signInAs(phone, school.classmate);
    await phone.restartServices();

    expect(phone.getState()).toMatchObject({ cachedSchools: [], queuedMutations: [] });
  });

  it('drops the edit for a different user even if the cache was lost', async () => {
    const { phone, school } = await startExpiredPhone();
    phone.sqlite.files.delete(CACHE_FILE_NAME);
    await phone.restartServices();

    await signInAs(phone, school.classmate);

    expect(getVisibleData(phone).entries).toEqual([]);
  });

  it('ignores a late 401 for the previous token', async () => {
    const { phone, student } = await startExpiredPhone();
    await signInAs(phone, student);

    await phone.getServices().session.expireSession(student.token);

    expect(phone.getState().sessionStatus).toBe('active');
  });
});

describe('signOut', () => {
  it('deletes the cache and queue while offline', async () => {
    const { phone } = await startStudentPhone();
    phone.goOffline();
    await enqueueMutation(phone, buildEntryCreation('Piano'));

    await phone.getServices().session.signOut();
    await phone.restartServices();

    expect(phone.getState()).toMatchObject({
      sessionStatus: 'signedOut',
      account: null,
      cachedSchools: [],
      queuedMutations: [],
    });
  });

  it("ends the server's session after a restart and a reconnect", async () => {
    const { phone, client } = await startStudentPhone();
    phone.goOffline();
    await phone.getServices().session.signOut();
    await phone.restartServices();

    await phone.goOnline();

    await waitFor(() => expect(client.getAccount()).rejects.toMatchObject({ code: 'unauthenticated' }), {
      timeout: 60_000,
    });
  });

  it('does not wait for a hanging sync', async () => {
    const { phone } = await startStudentPhone();
    phone.network.mode = 'hanging';
    await phone.restartServices();

    await phone.getServices().session.signOut();

    expect(phone.getState().sessionStatus).toBe('signedOut');
  });

  it('stores nothing from a sync that was in flight', async () => {
    const { phone } = await startStudentPhone();
    runBeforeResponse(phone, '/personal-data', () => void phone.getServices().session.signOut());

    await phone.runSync();

    expect(phone.sqlite.files.get(CACHE_FILE_NAME)).toBeUndefined();
  });
});

it('returns to sign-in if the keychain holds an invalid token from a previous installation', async () => {
  const phone = await startHeadlessPhone({ token: 'previous-installation' });

  expect(selectAppStage(phone.getState())).toBe('signedOut');
});
