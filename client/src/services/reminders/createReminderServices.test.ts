import {
  createPermittedPhone,
  listDeliveredTitles,
  listPendingByTitle,
  startLakeviewServices,
} from '../../testing/reminderFixtures';
import { buildEntryCreation, enqueueMutation, stubResponses } from '../../testing/syncFixtures';
import type { TestPhone } from '../../testing/testPhone';
import { createClient, createSchool } from '../../testing/testServer';

const TWO_WEEKS_LATER = '2027-01-19T09:50-05:00';

function countPending(phone: TestPhone) {
  return phone.notifications.getPendingNotifications().length;
}

describe('a refill runs', () => {
  it('on an offline launch', async () => {
    const { phone } = await startLakeviewServices();
    phone.goOffline();
    phone.setNow(TWO_WEEKS_LATER);

    await phone.restartServices();

    expect(countPending(phone)).toBe(60);
  });

  it('on a return to the foreground, without waiting for the network', async () => {
    const { phone } = await startLakeviewServices();
    phone.enterBackground();
    phone.network.mode = 'hanging';
    phone.setNow(TWO_WEEKS_LATER);

    await phone.enterForeground();

    expect(countPending(phone)).toBe(60);
  });

  it('after an offline edit', async () => {
    const { phone } = await startLakeviewServices();
    phone.goOffline();

    await enqueueMutation(phone, buildEntryCreation('Piano'));
    await phone.waitUntilIdle();

    expect(listPendingByTitle(phone, 'Piano')[0]?.fireAt).toEqual(new Date('2027-01-05T15:55-05:00'));
  });

  it('after a sync that changed nothing', async () => {
    const { phone } = await startLakeviewServices();
    phone.setNow(TWO_WEEKS_LATER);

    await phone.runSync();

    expect(countPending(phone)).toBe(60);
  });

  it('with new server data after a push', async () => {
    const { phone, school } = await startLakeviewServices();
    await createClient(school.student).sendMutation(buildEntryCreation('Piano'));

    phone.notifications.receivePush();
    await phone.waitUntilIdle();

    expect(listPendingByTitle(phone, 'Piano')).not.toEqual([]);
  });

  it('after the user allows notifications in the system settings', async () => {
    const phone = createPermittedPhone((await createSchool('lakeview')).student);
    phone.notifications.state.permission = 'denied';
    phone.startServices();
    await phone.waitUntilIdle();
    phone.enterBackground();

    phone.notifications.state.permission = 'granted';
    await phone.enterForeground();

    expect(countPending(phone)).toBe(60);
  });
});

describe('a headless background task', () => {
  it('syncs before it refills', async () => {
    const { phone, school } = await startLakeviewServices();
    phone.enterBackground();
    await phone.stopServices();
    await createClient(school.student).sendMutation(buildEntryCreation('Piano'));

    phone.startServices();
    await phone.backgroundTasks.runTask();

    expect(listPendingByTitle(phone, 'Piano')).not.toEqual([]);
  });

  it('refills from the cache while offline', async () => {
    const { phone } = await startLakeviewServices();
    phone.enterBackground();
    phone.goOffline();
    phone.setNow(TWO_WEEKS_LATER);

    await phone.backgroundTasks.runTask();

    expect(countPending(phone)).toBe(60);
  });
});

describe('the end of a session', () => {
  it('cancels pending reminders on sign-out', async () => {
    const { phone } = await startLakeviewServices();

    await phone.getServices().session.signOut();
    await phone.waitUntilIdle();

    expect(countPending(phone)).toBe(0);
  });

  it('dismisses delivered reminders on sign-out', async () => {
    const { phone } = await startLakeviewServices();
    phone.setNow('2027-01-05T10:00-05:00');

    await phone.getServices().session.signOut();

    expect(listDeliveredTitles(phone)).toEqual([]);
  });

  it('keeps reminders if the session only expired', async () => {
    const { phone } = await startLakeviewServices();
    stubResponses(phone, '/v1/me', 401, { code: 'unauthenticated', message: 'Sign in again.' });

    await phone.runSync();
    await phone.restartServices();

    expect(phone.getState().sessionStatus).toBe('expired');
    expect(countPending(phone)).toBe(60);
  });
});
