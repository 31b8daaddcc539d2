import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { describe, expect, it } from 'vitest';

import { createCalendarFixture } from '../../testing/calendarFixture';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';
const THURSDAY = '2027-01-14';
const SHIFT = { kind: 'close', shiftsRotation: true };
const TWO_HOUR_DELAY = { kind: 'delay', bellScheduleId: null, delayMinutes: 120 };
const announcement = { title: 'Snow', body: 'Roads are icy.' };

async function sendClosure({ admin, listDays }, date, change, overrides = {}) {
  const body = {
    date,
    change,
    note: 'Snow day',
    announcement,
    expectedDays: await listDays(date),
    ...overrides,
  };
  await admin.callEndpoint(calendarEndpoints.closeOrDelaySchool, { body });
}

describe('closing school', () => {
  it('closes the day, announces it and queues a sync push', async () => {
    const fixture = await createCalendarFixture(server);
    await server.runDelayedJobs();

    await sendClosure(fixture, TUESDAY, SHIFT);

    expect(await fixture.resolveDay(TUESDAY)).toMatchObject({ status: 'closed', note: 'Snow day' });
    expect((await fixture.student.getSchoolData()).announcements[0]).toMatchObject(announcement);
    expect(await fixture.hasQueuedSyncPush()).toBe(true);
  });

  it.each([
    { shiftsRotation: true, dayType: 'B day' },
    { shiftsRotation: false, dayType: 'A day' },
  ])(
    'makes the late-start Wednesday $dayType if shiftsRotation is $shiftsRotation',
    async ({ shiftsRotation, dayType }) => {
      const fixture = await createCalendarFixture(server);

      await sendClosure(fixture, TUESDAY, { kind: 'close', shiftsRotation });

      expect(await fixture.resolveDay(WEDNESDAY)).toMatchObject({
        dayType,
        bellSchedule: { name: 'Late start' },
      });
    },
  );

  it("pushes the announcement and a silent sync request to a student's phone", async () => {
    const fixture = await createCalendarFixture(server);
    await server.runDelayedJobs();
    const pushToken = await fixture.student.registerDevice();

    await sendClosure(fixture, TUESDAY, SHIFT);
    await server.runDelayedJobs();

    const alerts = server.pushGateway.listPushes(pushToken).map(({ message }) => message.alert);
    expect(alerts).toEqual(expect.arrayContaining([expect.objectContaining(announcement), null]));
  });

  it('carries the missed day type over two snow days', async () => {
    const fixture = await createCalendarFixture(server);
    await sendClosure(fixture, TUESDAY, SHIFT);

    await sendClosure(fixture, WEDNESDAY, SHIFT);

    expect((await fixture.resolveDay(THURSDAY)).dayType).toBe('B day');
  });

  it('shifts and announces once when two admins close the same day', async () => {
    const fixture = await createCalendarFixture(server);
    const overrides = { expectedDays: await fixture.listDays(TUESDAY) };

    await Promise.allSettled([
      sendClosure(fixture, TUESDAY, SHIFT, overrides),
      sendClosure(fixture, TUESDAY, SHIFT, overrides),
    ]);

    const { announcements } = await fixture.student.getSchoolData();
    expect(announcements.filter(({ title }) => title === 'Snow')).toHaveLength(1);
    expect((await fixture.resolveDay(WEDNESDAY)).dayType).toBe('B day');
  });

  it('refuses a date without school', async () => {
    const fixture = await createCalendarFixture(server);

    await expect(sendClosure(fixture, '2027-01-16', SHIFT)).rejects.toMatchObject({
      code: 'invalid_state',
      field: 'date',
    });
  });

  it('leaves the day open if the announcement cannot be stored', async () => {
    const fixture = await createCalendarFixture(server);
    await server.context.pool.query("alter table announcements add check (title <> 'Unstorable')");

    await expect(
      sendClosure(fixture, TUESDAY, SHIFT, { announcement: { ...announcement, title: 'Unstorable' } }),
    ).rejects.toThrow();

    expect((await fixture.resolveDay(TUESDAY)).status).toBe('open');
  });
});

describe('delaying the start', () => {
  it('sets the chosen bells and keeps the day type', async () => {
    const fixture = await createCalendarFixture(server);

    await sendClosure(fixture, TUESDAY, {
      ...TWO_HOUR_DELAY,
      bellScheduleId: fixture.school.ids['Late start'],
    });

    expect(await fixture.resolveDay(TUESDAY)).toMatchObject({
      dayType: 'B day',
      bellSchedule: { name: 'Late start' },
    });
  });

  it('creates a schedule that starts later and ends on time if none is chosen', async () => {
    const fixture = await createCalendarFixture(server, 'lakeview');

    await sendClosure(fixture, TUESDAY, TWO_HOUR_DELAY);

    const { periods } = (await fixture.resolveDay(TUESDAY)).bellSchedule;
    expect([periods[0].start, periods.at(-1).end]).toEqual(['10:10', '14:55']);
  });

  it('reuses the created schedule for the same delay', async () => {
    const fixture = await createCalendarFixture(server, 'lakeview');
    await sendClosure(fixture, TUESDAY, TWO_HOUR_DELAY);

    await sendClosure(fixture, THURSDAY, TWO_HOUR_DELAY);

    expect((await fixture.resolveDay(THURSDAY)).bellSchedule.name).toBe('120-minute delay');
  });

  it('creates another schedule for a day with other bells', async () => {
    const fixture = await createCalendarFixture(server, 'lakeview');
    await sendClosure(fixture, TUESDAY, TWO_HOUR_DELAY);

    await sendClosure(fixture, '2027-01-15', TWO_HOUR_DELAY);

    expect((await fixture.resolveDay('2027-01-15')).bellSchedule.name).toBe('120-minute delay (2)');
  });

  it('refuses a delay that is longer than the day', async () => {
    const fixture = await createCalendarFixture(server);
    await fixture.editDays(TUESDAY, { bellScheduleId: fixture.school.ids['Half day'] });

    await expect(
      sendClosure(fixture, TUESDAY, { ...TWO_HOUR_DELAY, delayMinutes: 240 }),
    ).rejects.toMatchObject({ field: 'change.delayMinutes' });
  });
});
