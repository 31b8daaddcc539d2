import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { buildFill, listDayTypes } from '@bellpack/domain/testing/calendarSources';
import { describe, expect, it } from 'vitest';

import { createCalendarFixture } from '../../testing/calendarFixture';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
const HOLIDAY = '2027-01-18';
const SATURDAY = '2027-01-16';

describe('editing days', () => {
  it("changes a student's day and queues a sync push", async () => {
    const { editDays, resolveDay, hasQueuedSyncPush } = await createCalendarFixture(server);
    await server.runDelayedJobs();

    await editDays('2027-01-14', { noSchool: true, note: 'Conferences' });

    expect(await resolveDay('2027-01-14')).toMatchObject({ status: 'closed', note: 'Conferences' });
    expect(await hasQueuedSyncPush()).toBe(true);
  });

  it('leaves the weekend and holiday of a range closed', async () => {
    const { editDays, listDays } = await createCalendarFixture(server);

    await editDays('2027-01-15', { endsOn: '2027-01-19', note: 'Spirit week' });

    expect(await listDays(SATURDAY, '2027-01-19')).toMatchObject([
      { date: HOLIDAY, noSchool: true },
      { note: 'Spirit week' },
    ]);
  });

  it.each([
    ['has a row', '2027-01-14'],
    ['had no row', SATURDAY],
  ])('refuses a stale edit of a date that %s', async (_, date) => {
    const { admin, editDays, listDays } = await createCalendarFixture(server);
    const body = { startsOn: date, endsOn: date, noSchool: true, expectedDays: await listDays(date) };
    await editDays(date, { note: 'Make-up day' });

    await expect(admin.callEndpoint(calendarEndpoints.editCalendarDays, { body })).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });

  it("refuses another school's bell schedule", async () => {
    const { editDays } = await createCalendarFixture(server);
    const bellScheduleId = (await server.createSchool()).ids.Regular;

    await expect(editDays('2027-01-14', { bellScheduleId })).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses an unknown day type', async () => {
    const { editDays } = await createCalendarFixture(server);

    await expect(editDays('2027-01-14', { dayType: 'C day' })).rejects.toMatchObject({ code: 'not_found' });
  });

  it('refuses a range without a school day', async () => {
    const { editDays } = await createCalendarFixture(server);

    await expect(editDays(SATURDAY, { endsOn: HOLIDAY })).rejects.toMatchObject({ code: 'invalid_state' });
  });

  it.each(['2027-01-01', '2030-01-01'])('refuses a range from 2027-01-16 to %s', async (endsOn) => {
    const { admin } = await createCalendarFixture(server);
    const body = { startsOn: SATURDAY, endsOn, noSchool: true, expectedDays: [] };

    await expect(admin.callEndpoint(calendarEndpoints.editCalendarDays, { body })).rejects.toMatchObject({
      status: 422,
      field: 'endsOn',
    });
  });
});

describe('clearing days', () => {
  it('removes a break and restores the feed holiday inside it', async () => {
    const { admin, editDays, listDays } = await createCalendarFixture(server);
    await editDays(HOLIDAY, { endsOn: '2027-01-20', noSchool: true, note: 'Break' });
    const body = {
      startsOn: HOLIDAY,
      endsOn: '2027-01-20',
      expectedDays: await listDays(HOLIDAY, '2027-01-20'),
    };

    await admin.callEndpoint(calendarEndpoints.clearCalendarDays, { body });

    expect(await listDays(HOLIDAY, '2027-01-20')).toMatchObject([{ date: HOLIDAY, source: 'holiday_feed' }]);
  });
});

describe('filling', () => {
  const fill = buildFill(['B day', 'A day'], { endsOn: '2027-01-19' });

  it('writes the rotation around the days off', async () => {
    const { admin, listDays } = await createCalendarFixture(server);
    const expectedDays = await listDays(fill.startsOn, fill.endsOn);

    await admin.callEndpoint(calendarEndpoints.fillCalendar, { body: { ...fill, expectedDays } });

    expect(listDayTypes(await listDays('2027-01-14', fill.endsOn))).toEqual([
      'A day',
      'B day',
      null,
      'A day',
    ]);
  });

  it('is refused if a day changed after the preview', async () => {
    const { admin, editDays, listDays } = await createCalendarFixture(server);
    const body = { ...fill, expectedDays: await listDays(fill.startsOn, fill.endsOn) };
    await editDays('2027-01-14', { noSchool: true });

    await expect(admin.callEndpoint(calendarEndpoints.fillCalendar, { body })).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });
});

describe('listing feed holidays', () => {
  it('returns the upcoming ones inside the terms', async () => {
    const { admin } = await createCalendarFixture(server);

    const { holidays } = await admin.callEndpoint(calendarEndpoints.listFeedHolidays);

    expect(holidays.map(({ date }) => date)).toEqual([HOLIDAY, '2027-02-15', '2027-05-31', '2027-06-18']);
  });

  it('includes a reopened holiday', async () => {
    const { admin, editDays } = await createCalendarFixture(server);
    await editDays(HOLIDAY, { noSchool: false });

    const { holidays } = await admin.callEndpoint(calendarEndpoints.listFeedHolidays);

    expect(holidays[0]).toMatchObject({
      name: 'Martin Luther King Jr. Day',
      calendarDay: { noSchool: false },
    });
  });
});
