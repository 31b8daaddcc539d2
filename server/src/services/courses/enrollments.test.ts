import { enrollmentEndpoints, type EnrollmentDates } from '@bellpack/domain/api/enrollments';
import { beforeEach, describe, expect, it } from 'vitest';

import { createRosterFixture, type RosterFixture } from '../../testing/rosterFixture';
import { setUpTestServer } from '../../testing/testServer';

const UNBOUNDED_DATES: EnrollmentDates = { startsOn: null, endsOn: null };
const FEBRUARY_DATES: EnrollmentDates = { startsOn: '2027-02-01', endsOn: '2027-02-28' };

const server = await setUpTestServer();
const otherSchool = await createRosterFixture(server);
let fixture: RosterFixture;

beforeEach(async () => {
  fixture = await createRosterFixture(server);
});

function buildParams(courseTitle: string, { getId } = fixture) {
  return { courseId: getId(courseTitle), rosterEntryId: getId('Maya Torres') };
}

async function listEnrollments(courseTitle: string, search = '') {
  const request = { params: buildParams(courseTitle), query: { search } };
  return (await fixture.admin.callEndpoint(enrollmentEndpoints.listEnrollments, request)).items;
}

function addEnrollments(courseTitle: string, rosterEntryIds: string[], dates = UNBOUNDED_DATES) {
  return fixture.admin.callEndpoint(enrollmentEndpoints.addEnrollments, {
    params: buildParams(courseTitle),
    body: { rosterEntryIds, ...dates },
  });
}

function updateEnrollment(courseTitle: string, dates: EnrollmentDates) {
  return fixture.admin.callEndpoint(enrollmentEndpoints.updateEnrollment, {
    params: buildParams(courseTitle),
    body: { ...dates, expectedDates: UNBOUNDED_DATES },
  });
}

function removeEnrollment(courseTitle: string) {
  return fixture.admin.callEndpoint(enrollmentEndpoints.removeEnrollment, {
    params: buildParams(courseTitle),
  });
}

async function findStudentCourse(courseTitle: string) {
  return (await fixture.student.getPersonalData()).courses.find(({ title }) => title === courseTitle);
}

describe('listEnrollments', () => {
  it('searches by student number', async () => {
    expect(await listEnrollments('Algebra II', '0048377')).toMatchObject([{ name: 'Jordan Lee' }]);
  });
});

describe('addEnrollments', () => {
  it('enrolls several students with the given dates', async () => {
    await addEnrollments('French', ['Maya Torres', 'Ava Nguyen'].map(fixture.getId), FEBRUARY_DATES);

    expect(await listEnrollments('French')).toMatchObject([
      { name: 'Ava Nguyen', ...FEBRUARY_DATES },
      { name: 'Diego Torres', ...UNBOUNDED_DATES },
      { name: 'Maya Torres', ...FEBRUARY_DATES },
    ]);
  });

  it('keeps the dates of a student who is already enrolled', async () => {
    await addEnrollments('French', [fixture.getId('Diego Torres')], FEBRUARY_DATES);

    expect(await listEnrollments('French')).toMatchObject([UNBOUNDED_DATES]);
  });

  it('refuses an endsOn before startsOn', async () => {
    const dates = { startsOn: '2027-02-02', endsOn: '2027-02-01' };

    await expect(addEnrollments('French', [fixture.getId('Maya Torres')], dates)).rejects.toMatchObject({
      status: 422,
      field: 'endsOn',
    });
  });

  it('refuses a teacher', async () => {
    await expect(addEnrollments('French', [fixture.getId('Mr. Patel')])).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it("enrolls nobody if one id is another school's", async () => {
    const rosterEntryIds = [fixture.getId('Maya Torres'), otherSchool.getId('Ava Nguyen')];

    await expect(addEnrollments('French', rosterEntryIds)).rejects.toMatchObject({ code: 'not_found' });

    expect(await findStudentCourse('French')).toBeUndefined();
  });
});

describe('updateEnrollment', () => {
  it("changes the dates in the student's personal data", async () => {
    await updateEnrollment('Biology', { startsOn: null, endsOn: '2027-01-22' });

    expect(await findStudentCourse('Biology')).toMatchObject({
      enrollmentStartsOn: null,
      enrollmentEndsOn: '2027-01-22',
    });
  });

  it('refuses stale expectedDates', async () => {
    await updateEnrollment('Biology', FEBRUARY_DATES);

    await expect(updateEnrollment('Biology', UNBOUNDED_DATES)).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });
});

describe('removeEnrollment', () => {
  it('removes only the given student', async () => {
    await removeEnrollment('Biology');

    expect(await listEnrollments('Biology')).toMatchObject([{ name: 'Ava Nguyen' }]);
  });
});

it.each(Object.entries(enrollmentEndpoints))(
  "%s refuses another school's course",
  async (_name, endpoint) => {
    const request = {
      params: buildParams('Biology', otherSchool),
      body: {
        ...UNBOUNDED_DATES,
        expectedDates: UNBOUNDED_DATES,
        rosterEntryIds: [fixture.getId('Jordan Lee')],
      },
    };

    await expect(fixture.admin.callEndpoint(endpoint, request)).rejects.toMatchObject({ code: 'not_found' });
  },
);

it('records each enrollment write in the audit log', async () => {
  await addEnrollments('French', ['Maya Torres', 'Diego Torres'].map(fixture.getId));
  await updateEnrollment('French', FEBRUARY_DATES);
  await removeEnrollment('French');

  expect(await fixture.listAuditDescriptions()).toEqual([
    'Enrolled 1 student in “French”',
    'Changed the dates of Maya Torres in “French”',
    'Removed Maya Torres from “French”',
  ]);
});
