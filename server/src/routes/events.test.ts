import { eventEndpoints } from '@bellpack/domain/api/events';
import { schoolEndpoints } from '@bellpack/domain/api/schools';
import { describe, expect, it } from 'vitest';

import { createAnnouncementFixture } from '../testing/announcementFixture';
import type { Actor } from '../testing/testClient';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();

const EVENT_INPUT = {
  title: 'Spring play',
  description: '',
  location: 'Auditorium',
  audienceRoles: ['student'],
  allDay: false,
  startsOn: '2027-03-12',
  endsOn: '2027-03-12',
  start: '19:00',
  end: '21:00',
};

async function createEventFixture() {
  const { school, admin, registerDevice } = await createAnnouncementFixture(server);
  const params = { eventId: school.ids['Band concert']! };
  return {
    school,
    admin,
    registerDevice,
    eventId: params.eventId,
    createEvent: (overrides: object = {}) =>
      admin.callEndpoint(eventEndpoints.createEvent, { body: { ...EVENT_INPUT, ...overrides } }),
    updateEvent: (overrides: object = {}) =>
      admin.callEndpoint(eventEndpoints.updateEvent, {
        params,
        body: { ...EVENT_INPUT, version: 1, ...overrides },
      }),
    deleteEvent: () => admin.callEndpoint(eventEndpoints.deleteEvent, { params }),
    async listTitles(query: Record<string, string> = {}) {
      return (await admin.callEndpoint(eventEndpoints.listEvents, { query })).items.map(({ title }) => title);
    },
  };
}

async function findSyncedEvent(actor: Actor, eventId: string) {
  return (await server.createClient(actor).getSchoolData()).events.find(({ id }) => id === eventId);
}

describe('createEvent', () => {
  it.each([
    ['2027-03-12', '2027-03-13T03:00:00.000Z'],
    ['2027-03-15', '2027-03-16T02:00:00.000Z'],
  ])("reads 19:00 on %s in the school's timezone", async (date, startsAt) => {
    const { school, createEvent } = await createEventFixture();

    const { id } = await createEvent({ startsOn: date, endsOn: date });

    expect(await findSyncedEvent(school.student, id)).toMatchObject({ startsAt });
  });

  it('accepts an earlier end time on a later date', async () => {
    const { school, createEvent } = await createEventFixture();

    const { id } = await createEvent({ endsOn: '2027-03-13', end: '07:00' });

    expect(await findSyncedEvent(school.student, id)).toMatchObject({ endsAt: '2027-03-13T15:00:00.000Z' });
  });

  it('hides the event from roles outside its audience', async () => {
    const { school, createEvent } = await createEventFixture();

    const { id } = await createEvent();

    expect(await findSyncedEvent(school.parent, id)).toBeUndefined();
  });

  it('records the action in the audit log', async () => {
    const { admin, createEvent } = await createEventFixture();

    await createEvent();

    const { items } = await admin.callEndpoint(schoolEndpoints.listAuditLog);
    expect(items[0]?.description).toBe('Created the event “Spring play”');
  });

  it.each([
    ['an empty audience', 'audienceRoles', { audienceRoles: [] }],
    ['an end time before the start', 'end', { end: '18:00' }],
    ['an end date before the start', 'endsOn', { allDay: true, endsOn: '2027-03-11' }],
    ['an instant after the year 2199', 'endsOn', { endsOn: '2199-12-31' }],
    [
      'a start that DST moves past the end',
      'start',
      { startsOn: '2027-03-14', endsOn: '2027-03-14', start: '02:30', end: '03:00' },
    ],
  ])('refuses %s', async (_, field, overrides) => {
    const { createEvent } = await createEventFixture();

    await expect(createEvent(overrides)).rejects.toMatchObject({ status: 422, field });
  });
});

describe('updateEvent', () => {
  it('converts a timed event to an all-day event', async () => {
    const { school, eventId, updateEvent } = await createEventFixture();
    const timing = { allDay: true, startsOn: '2027-03-12', endsOn: '2027-03-14' };

    await updateEvent(timing);

    expect(await findSyncedEvent(school.student, eventId)).toMatchObject(timing);
  });

  it('refuses an end before the start', async () => {
    const { updateEvent } = await createEventFixture();

    await expect(updateEvent({ end: '18:00' })).rejects.toMatchObject({ status: 422, field: 'end' });
  });

  it('refuses an outdated version', async () => {
    const { updateEvent } = await createEventFixture();
    await updateEvent();

    await expect(updateEvent()).rejects.toMatchObject({ code: 'version_conflict' });
  });
});

describe('deleteEvent', () => {
  it("removes members' reminders", async () => {
    const { school, eventId, deleteEvent } = await createEventFixture();
    const student = server.createClient(school.student);
    await student.sendMutation({ type: 'setEventReminder', eventId, remind: true });

    await deleteEvent();

    expect((await student.getPersonalData()).reminderEventIds).toEqual([]);
  });
});

it.each(['updateEvent', 'deleteEvent'] as const)('%s sends a sync push', async (actionName) => {
  const fixture = await createEventFixture();
  const pushToken = await fixture.registerDevice(fixture.school.student);

  await fixture[actionName]();
  await server.runDelayedJobs();

  expect(server.pushGateway.listPushes(pushToken)).toHaveLength(1);
});

describe('listEvents', () => {
  it('sorts timed and all-day events of every audience by start', async () => {
    const { createEvent, listTitles } = await createEventFixture();
    await createEvent({ title: 'Spirit day', allDay: true, startsOn: '2027-01-13', endsOn: '2027-01-13' });

    expect((await listTitles()).slice(0, 3)).toEqual(['Band concert', 'Spirit day', 'Staff meeting']);
  });

  it('counts an event in progress as upcoming', async () => {
    const { listTitles } = await createEventFixture();
    server.clock.setNow('2027-01-21T18:30-08:00');

    expect(await listTitles()).toEqual(['Book fair', 'College aid night', 'Picture retakes']);
  });

  it('lists past events newest first', async () => {
    const { listTitles } = await createEventFixture();
    server.clock.setNow('2027-01-14T12:00-08:00');

    expect(await listTitles({ timeframe: 'past' })).toEqual(['Staff meeting', 'Band concert']);
  });

  it('searches by location', async () => {
    const { listTitles } = await createEventFixture();

    expect(await listTitles({ search: 'LIBRARY' })).toEqual(['Staff meeting', 'Book fair']);
  });
});

describe('event access', () => {
  async function getStatus(actor: Actor, endpointName: keyof typeof eventEndpoints, eventId: string) {
    const endpoint = eventEndpoints[endpointName];
    const body = 'body' in endpoint ? { ...EVENT_INPUT, version: 1 } : undefined;
    return (await server.createClient(actor).sendRequest(endpoint, { params: { eventId }, body })).statusCode;
  }

  it.each(['listEvents', 'getEvent', 'createEvent', 'updateEvent', 'deleteEvent'] as const)(
    '%s refuses a teacher',
    async (endpointName) => {
      const { school, eventId } = await createEventFixture();

      expect(await getStatus(school.teacher, endpointName, eventId)).toBe(403);
    },
  );

  it.each(['getEvent', 'updateEvent', 'deleteEvent'] as const)(
    "%s does not find another school's event",
    async (endpointName) => {
      const { eventId } = await createEventFixture();
      const otherSchool = await server.createSchool('lakeview');

      expect(await getStatus(otherSchool.admin, endpointName, eventId)).toBe(404);
    },
  );
});
