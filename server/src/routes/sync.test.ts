import { gunzipSync } from 'node:zlib';

import { syncEndpoints } from '@bellpack/domain/api/sync';
import { describe, expect, it } from 'vitest';

import { incrementSchoolRevision } from '../services/schools/revisions';
import { setUpTestServer } from '../testing/testServer';

const server = await setUpTestServer();
const school = await server.createSchool();
const student = server.createClient(school.student);
const parent = server.createClient(school.parent);

/** Fetches `endpoint`, runs `action`, and returns the status of a second request with the first one's ETag. */
async function getConditionalStatus(endpoint, action) {
  const { headers } = await student.sendRequest(endpoint);
  await action();
  const response = await student.sendRequest(endpoint, { headers: { 'if-none-match': headers.etag } });
  return response.statusCode;
}

describe.each([syncEndpoints.getSchoolData, syncEndpoints.getPersonalData])('$path', (endpoint) => {
  it('responds 304 while nothing has changed', async () => {
    expect(await getConditionalStatus(endpoint, () => undefined)).toBe(304);
  });

  it('responds 200 after the school revision changes', async () => {
    expect(
      await getConditionalStatus(endpoint, () => incrementSchoolRevision(server.context, school.schoolId)),
    ).toBe(200);
  });

  it('responds 304 after midnight in UTC', async () => {
    expect(await getConditionalStatus(endpoint, () => server.clock.setNow('2027-01-13T07:58:00Z'))).toBe(304);
  });

  it("responds 200 after midnight in the school's timezone", async () => {
    expect(await getConditionalStatus(endpoint, () => server.clock.setNow('2027-01-13T08:00:00Z'))).toBe(200);
  });

  it('is compressed for a client that accepts gzip', async () => {
    const response = await student.sendRequest(endpoint, { headers: { 'accept-encoding': 'gzip' } });

    expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toEqual(
      await student.callEndpoint(endpoint),
    );
  });
});

describe('school data', () => {
  it("holds only the events for the member's roles", async () => {
    const listTitles = async (client) => (await client.getSchoolData()).events.map((event) => event.title);

    expect(await listTitles(student)).toEqual([
      'Band concert',
      'Basketball vs. Northgate',
      'Book fair',
      'Picture retakes',
    ]);
    expect(await listTitles(parent)).toContain('College aid night');
  });

  it("holds only the announcements for the member's roles, newest first", async () => {
    const { announcements } = await student.getSchoolData();

    expect(announcements.map(({ title }) => title)).toEqual([
      'North lot closed this week',
      'Course requests are open',
    ]);
  });

  it("stays valid after a member's own mutation", async () => {
    const joinClub = () =>
      student.sendMutation({ type: 'setClubMembership', clubId: school.ids.Ceramics, isMember: true });

    expect(await getConditionalStatus(syncEndpoints.getSchoolData, joinClub)).toBe(304);
  });
});

describe('personal data', () => {
  it("holds a student's courses with their meetings and teachers", async () => {
    const { courses } = await student.getPersonalData();

    expect(courses.find(({ title }) => title === 'World History')).toMatchObject({
      room: '214',
      teacherNames: ['Ms. Okafor'],
      meetings: [{ dayType: 'B day', periodLabel: 'Period 2' }],
    });
  });

  it('holds the courses that a teacher teaches', async () => {
    const { courses } = await server.createClient(school.teacher).getPersonalData();

    expect(courses.map(({ title }) => title)).toEqual(['Civics', 'Economics', 'Geography', 'World History']);
  });

  it("gives a parent each child's name, grade and courses, and nothing else", async () => {
    const { linkedStudents } = await parent.getPersonalData();

    expect(linkedStudents).toEqual([
      {
        rosterEntryId: school.ids['Diego Torres'],
        name: 'Diego Torres',
        grade: 9,
        courses: expect.any(Array),
      },
      {
        rosterEntryId: school.ids['Maya Torres'],
        name: 'Maya Torres',
        grade: 10,
        courses: expect.any(Array),
      },
    ]);
  });

  it('changes for a student when a linked parent changes their display name', async () => {
    const body = {
      mutationId: crypto.randomUUID(),
      mutation: { type: 'setDisplayName', displayName: 'Elena T.' },
    };
    const renameParent = () => parent.callEndpoint(syncEndpoints.applyAccountMutation, { body });

    expect(await getConditionalStatus(syncEndpoints.getPersonalData, renameParent)).toBe(200);
  });
});

describe('calendar range', () => {
  it('serves dates before the sync window', async () => {
    const query = { startsOn: '2026-11-26', endsOn: '2026-11-26' };

    const { calendarDays } = await student.callEndpoint(syncEndpoints.getCalendarRange, { query });

    expect(calendarDays).toMatchObject([
      { noSchool: true, note: 'Thanksgiving Day', source: 'holiday_feed' },
    ]);
  });

  it('refuses a range of several years', async () => {
    const query = { startsOn: '2020-01-01', endsOn: '2030-01-01' };

    await expect(student.callEndpoint(syncEndpoints.getCalendarRange, { query })).rejects.toMatchObject({
      status: 422,
    });
  });
});
