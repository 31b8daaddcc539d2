import { TEST_NOW } from '@bellpack/dev/seed/sampleSchool';

import { CACHE_FILE_NAME } from '../../storage/cacheDatabase';
import {
  buildEntryCreation,
  enqueueMutation,
  getVisibleData,
  listEntryTitles,
  startStudentPhone,
  stubResponses,
} from '../../testing/syncFixtures';
import { addMembership, createSchool } from '../../testing/testServer';
import { NetworkError } from '../api/errors';
import { selectActiveSchool } from '../store/selectors';

const NEXT_DAY = '2027-01-13T16:00:00Z';

describe('an unchanged school', () => {
  it('is answered with 304 for both documents, also after a restart', async () => {
    const { phone } = await startStudentPhone();
    phone.network.requests = [];

    await phone.restartServices();

    expect(phone.network.requests.map(({ status }) => status)).toEqual([200, 304, 304]);
  });

  it('keeps the identity of the snapshots', async () => {
    const { phone } = await startStudentPhone();
    const { schools } = phone.getState();

    await phone.runSync();

    expect(phone.getState().schools).toBe(schools);
  });

  it('gets a new updatedAt', async () => {
    const { phone } = await startStudentPhone();
    phone.setNow(NEXT_DAY);

    await phone.runSync();

    expect(phone.getState().cachedSchools[0]?.updatedAt).toEqual(new Date(NEXT_DAY));
  });
});

describe('without the API', () => {
  it.each(['unreachable', 'captivePortal'] as const)(
    'starts from the cache in network mode %s',
    async (mode) => {
      const { phone } = await startStudentPhone();
      const { schools } = phone.getState();
      phone.network.mode = mode;
      phone.setNow(NEXT_DAY);

      await phone.restartServices();

      expect(phone.getState()).toMatchObject({
        schools,
        sessionStatus: 'active',
        cachedSchools: [{ updatedAt: new Date(TEST_NOW) }],
        syncError: expect.any(NetworkError),
      });
    },
  );

  it('reports a NetworkError when a request times out', async () => {
    const { phone } = await startStudentPhone();
    phone.network.mode = 'hanging';
    phone.network.interceptor = (_request, sendRequest) => {
      const response = sendRequest();
      phone.network.expireTimeouts();
      return response;
    };

    await phone.runSync();

    expect(phone.getState()).toMatchObject({ isSyncing: false, syncError: expect.any(NetworkError) });
  });
});

describe('two schools', () => {
  async function startPhoneInTwoSchools() {
    const { phone, student } = await startStudentPhone();
    const { schoolId } = await createSchool('lakeview');
    await addMembership(student, { schoolId, roles: ['student'] });
    return { phone, firstSchoolId: student.schoolId, secondSchoolId: schoolId };
  }

  it('downloads the second school although the first one fails', async () => {
    const { phone, firstSchoolId } = await startPhoneInTwoSchools();
    stubResponses(phone, `${firstSchoolId}/school-data`, 500, { code: 'internal_error', message: 'Failed' });

    await phone.runSync();

    expect(phone.getState().schools).toHaveLength(2);
  });

  it('keeps the active school through a restart', async () => {
    const { phone, secondSchoolId } = await startPhoneInTwoSchools();
    phone.getServices().preferences.switchSchool(secondSchoolId);

    await phone.restartServices();

    expect(selectActiveSchool(phone.getState())?.membership.schoolId).toBe(secondSchoolId);
  });
});

describe('storage faults', () => {
  afterEach(() => jest.restoreAllMocks());

  it('keeps the queue if the cache is corrupt', async () => {
    const { phone, client } = await startStudentPhone();
    phone.goOffline();
    await enqueueMutation(phone, buildEntryCreation('Piano'));
    phone.sqlite.files.get(CACHE_FILE_NAME)!.fill(0xff);

    await phone.restartServices();
    await phone.goOnline();

    expect(listEntryTitles(await client.getPersonalData())).toEqual(['Piano']);
  });

  it('rebuilds a corrupt cache for the next offline start', async () => {
    const { phone } = await startStudentPhone();
    const { schools } = phone.getState();
    phone.sqlite.files.get(CACHE_FILE_NAME)!.fill(0xff);

    await phone.restartServices();
    phone.goOffline();
    await phone.restartServices();

    expect(phone.getState().schools).toEqual(schools);
  });

  it('shows fresh data that a full disk could not cache', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { phone, client } = await startStudentPhone();
    await client.sendMutation(buildEntryCreation('Piano'));
    phone.sqlite.isDiskFull = true;

    await phone.runSync();

    expect(listEntryTitles(getVisibleData(phone))).toEqual(['Piano']);
  });
});
