import { seedEmptySchool } from '@bellpack/dev/seed/seedEmptySchool';
import { bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import { buildPeriod } from '@bellpack/domain/testing/builders';
import { describe, expect, it } from 'vitest';

import { createCalendarFixture } from '../../testing/calendarFixture';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
const {
  createBellSchedule,
  deleteBellSchedule,
  listBellSchedules,
  setDefaultBellSchedule,
  updateBellSchedule,
} = bellScheduleEndpoints;
const periods = [buildPeriod('Period 1', '08:00', '08:50'), buildPeriod('Period 2', '09:00', '09:50')];

describe('creating a bell schedule', () => {
  it('makes only the first one the default', async () => {
    const admin = server.createClient(await seedEmptySchool(server.context));

    await admin.callEndpoint(createBellSchedule, { body: { name: 'Regular', periods } });
    await admin.callEndpoint(createBellSchedule, { body: { name: 'Assembly', periods } });

    expect((await admin.callEndpoint(listBellSchedules)).bellSchedules).toMatchObject([
      { name: 'Regular', isDefault: true },
      { name: 'Assembly', isDefault: false },
    ]);
  });

  it('sorts the periods by start', async () => {
    const admin = server.createClient(await seedEmptySchool(server.context));

    await admin.callEndpoint(createBellSchedule, {
      body: { name: 'Regular', periods: periods.toReversed() },
    });

    expect((await admin.getSchoolData()).bellSchedules[0].periods).toEqual(periods);
  });

  it('refuses a name that differs from another only in case', async () => {
    const { admin } = await createCalendarFixture(server);

    await expect(
      admin.callEndpoint(createBellSchedule, { body: { name: 'REGULAR', periods } }),
    ).rejects.toMatchObject({ code: 'already_exists', field: 'name' });
  });
});

describe('updating a bell schedule', () => {
  const body = { name: 'Regular', periods, version: 1 };

  it("changes a student's bells and queues a sync push", async () => {
    const { admin, school, resolveDay, hasQueuedSyncPush } = await createCalendarFixture(server);
    await server.runDelayedJobs();

    await admin.callEndpoint(updateBellSchedule, { params: { bellScheduleId: school.ids.Regular }, body });

    expect((await resolveDay('2027-01-12')).bellSchedule.periods).toEqual(periods);
    expect(await hasQueuedSyncPush()).toBe(true);
  });

  it('accepts only one of two concurrent edits of the same version', async () => {
    const { admin, school } = await createCalendarFixture(server);
    const sendUpdate = () =>
      admin.sendRequest(updateBellSchedule, { params: { bellScheduleId: school.ids.Regular }, body });

    const responses = await Promise.all([sendUpdate(), sendUpdate()]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it("does not find another school's schedule", async () => {
    const { admin } = await createCalendarFixture(server);
    const params = { bellScheduleId: (await server.createSchool()).ids.Regular };

    await expect(admin.callEndpoint(updateBellSchedule, { params, body })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

it('applies a new default to the days without special bells', async () => {
  const { admin, school, resolveDay } = await createCalendarFixture(server);

  await admin.callEndpoint(setDefaultBellSchedule, { params: { bellScheduleId: school.ids['Half day'] } });

  expect((await resolveDay('2027-01-12')).bellSchedule.name).toBe('Half day');
  expect((await resolveDay('2027-01-13')).bellSchedule.name).toBe('Late start');
});

describe('deleting a bell schedule', () => {
  it('removes an unused one', async () => {
    const { admin, school } = await createCalendarFixture(server);

    await admin.callEndpoint(deleteBellSchedule, { params: { bellScheduleId: school.ids['Half day'] } });

    expect((await admin.getSchoolData()).bellSchedules).toHaveLength(2);
  });

  it('names the calendar day that uses it', async () => {
    const { admin, school, editDays } = await createCalendarFixture(server);
    const bellScheduleId = school.ids['Half day'];
    await editDays('2027-01-15', { bellScheduleId });

    await expect(
      admin.callEndpoint(deleteBellSchedule, { params: { bellScheduleId } }),
    ).rejects.toMatchObject({
      code: 'in_use',
      message: '“Half day” can’t be deleted yet. 1 calendar day uses it: Jan 15, 2027.',
    });
  });

  it('refuses the default', async () => {
    const { admin, school } = await createCalendarFixture(server);

    await expect(
      admin.callEndpoint(deleteBellSchedule, { params: { bellScheduleId: school.ids.Regular } }),
    ).rejects.toThrow('It is the school’s default.');
  });

  it('names the courses whose period no other schedule has', async () => {
    const { admin, school } = await createCalendarFixture(server);
    await admin.callEndpoint(updateBellSchedule, {
      params: { bellScheduleId: school.ids['Late start'] },
      body: { name: 'Late start', periods, version: 1 },
    });

    await expect(
      admin.callEndpoint(deleteBellSchedule, { params: { bellScheduleId: school.ids.Regular } }),
    ).rejects.toThrow('6 courses use it (Chemistry; English; Geography; …).');
  });
});
