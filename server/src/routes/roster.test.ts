import { rosterEndpoints } from '@bellpack/domain/api/roster';
import { beforeEach, describe, expect, it } from 'vitest';

import { createRosterFixture, type RosterFixture } from '../testing/rosterFixture';
import { setUpTestServer } from '../testing/testServer';

const ENTRY_INPUT = { role: 'student', name: 'Lena Ortiz', studentNumber: '0012345', grade: 0, email: null };

const server = await setUpTestServer();
const otherSchool = await createRosterFixture(server);
let fixture: RosterFixture;

beforeEach(async () => {
  fixture = await createRosterFixture(server);
});

async function listNames(query: Record<string, unknown>) {
  const { items } = await fixture.admin.callEndpoint(rosterEndpoints.listRosterEntries, { query });
  return items.map(({ name }) => name);
}

function createEntry(overrides = {}) {
  return fixture.admin.callEndpoint(rosterEndpoints.createRosterEntry, {
    body: { ...ENTRY_INPUT, ...overrides },
  });
}

function callEntryEndpoint(name: keyof typeof rosterEndpoints, rosterEntryId: string, body?: object) {
  return fixture.admin.callEndpoint(rosterEndpoints[name], { params: { rosterEntryId }, body });
}

function updateEntry(rosterEntryId: string, overrides = {}) {
  return callEntryEndpoint('updateRosterEntry', rosterEntryId, { ...ENTRY_INPUT, version: 1, ...overrides });
}

describe('getRosterOverview', () => {
  it("counts only the school's records", async () => {
    expect(await fixture.admin.callEndpoint(rosterEndpoints.getRosterOverview)).toEqual({
      courseCount: 15,
      problemCourseCount: 0,
      studentCount: 4,
      teacherCount: 8,
      memberCount: 5,
    });
  });
});

describe('listRosterEntries', () => {
  it.each([
    [{ role: 'student' }, ['Ava Nguyen', 'Diego Torres', 'Jordan Lee', 'Lena Ortiz', 'Maya Torres']],
    [{ role: 'student', filter: 'unclaimed' }, ['Ava Nguyen', 'Diego Torres', 'Lena Ortiz']],
    [{ filter: 'withoutCourses' }, ['Lena Ortiz']],
    [{ grade: 0 }, ['Lena Ortiz']],
    [{ search: 'torres maya' }, ['Maya Torres']],
    [{ search: '0051906' }, ['Diego Torres']],
  ])('filters by %j', async (query, expectedNames) => {
    await createEntry();

    expect(await listNames(query)).toEqual(expectedNames);
  });

  it('omits the students of excludedCourseId', async () => {
    expect(await listNames({ role: 'student', excludedCourseId: fixture.getId('PE') })).toEqual([
      'Diego Torres',
    ]);
  });

  it('lists an inactive entry only under the inactive filter', async () => {
    await callEntryEndpoint('deactivateRosterEntry', fixture.getId('Ava Nguyen'));

    expect(await listNames({})).not.toContain('Ava Nguyen');
    expect(await listNames({ filter: 'inactive' })).toEqual(['Ava Nguyen']);
  });
});

describe('getRosterEntry', () => {
  it("returns a student's claim, parents and courses", async () => {
    expect(await callEntryEndpoint('getRosterEntry', fixture.getId('Maya Torres'))).toMatchObject({
      claimedBy: { id: fixture.school.student.membershipId, email: fixture.school.student.email },
      linkedParents: [{ name: 'Elena Torres' }],
      courses: expect.arrayContaining([expect.objectContaining({ title: 'Biology' })]),
    });
  });

  it('returns the courses that a teacher teaches', async () => {
    expect(await callEntryEndpoint('getRosterEntry', fixture.getId('Dr. Lindqvist'))).toMatchObject({
      courses: [{ title: 'Biology', meetings: [{ periodLabel: 'Period 2' }] }, { title: 'Chemistry' }],
    });
  });
});

describe('createRosterEntry', () => {
  it('refuses a duplicate studentNumber and names its holder', async () => {
    await expect(createEntry({ studentNumber: '0048213' })).rejects.toMatchObject({
      code: 'already_exists',
      field: 'studentNumber',
      message: 'Maya Torres already has this number.',
    });
  });

  it('treats a number without its leading zeros as different', async () => {
    await expect(createEntry({ studentNumber: '48213' })).resolves.toHaveProperty('id');
  });

  it('accepts several entries without a number', async () => {
    await createEntry({ studentNumber: null });

    await expect(createEntry({ studentNumber: null })).resolves.toHaveProperty('id');
  });

  it('refuses one of two concurrent requests with the same number', async () => {
    const results = await Promise.allSettled([createEntry(), createEntry()]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'already_exists' } },
    ]);
  });
});

describe('updateRosterEntry', () => {
  it("changes the name on the holder's ID card", async () => {
    await updateEntry(fixture.getId('Maya Torres'), { name: 'Maya Torres-Vega', studentNumber: '0048213' });

    expect((await fixture.student.getPersonalData()).idCard?.holderName).toBe('Maya Torres-Vega');
  });

  it("refuses another entry's studentNumber", async () => {
    await expect(
      updateEntry(fixture.getId('Ava Nguyen'), { studentNumber: '0048213' }),
    ).rejects.toMatchObject({
      code: 'already_exists',
      field: 'studentNumber',
    });
  });

  it('refuses a stale version', async () => {
    await updateEntry(fixture.getId('Ava Nguyen'));

    await expect(updateEntry(fixture.getId('Ava Nguyen'))).rejects.toMatchObject({
      code: 'version_conflict',
    });
  });
});

describe('a deactivated entry', () => {
  beforeEach(() => callEntryEndpoint('deactivateRosterEntry', fixture.getId('Maya Torres')));

  it('has a revoked ID card', async () => {
    expect((await fixture.student.getPersonalData()).idCard).toMatchObject({
      status: 'revoked',
      barcodeValue: null,
    });
  });

  it('has no courses in its personal data', async () => {
    expect((await fixture.student.getPersonalData()).courses).toEqual([]);
  });

  it('regains its courses but not its card when reactivated', async () => {
    await callEntryEndpoint('reactivateRosterEntry', fixture.getId('Maya Torres'));

    const { courses, idCard } = await fixture.student.getPersonalData();
    expect(courses).toHaveLength(9);
    expect(idCard?.status).toBe('revoked');
  });

  it('can be deleted while claimed, which keeps the membership', async () => {
    await callEntryEndpoint('deleteRosterEntry', fixture.getId('Maya Torres'));

    expect((await fixture.student.getAccount()).memberships).toMatchObject([
      { rosterEntryId: null, studentNumber: null },
    ]);
  });
});

describe('deleteRosterEntry', () => {
  it('refuses an active entry that is in use, and says what uses it', async () => {
    await expect(callEntryEndpoint('deleteRosterEntry', fixture.getId('Maya Torres'))).rejects.toMatchObject({
      code: 'in_use',
      message: expect.stringContaining('9 courses, an account, and 1 linked parent'),
    });
  });

  it('deletes an unused entry', async () => {
    const { id } = await createEntry();

    await callEntryEndpoint('deleteRosterEntry', id);

    expect(await listNames({ search: 'lena' })).toEqual([]);
  });
});

it.each([
  'getRosterEntry',
  'updateRosterEntry',
  'deactivateRosterEntry',
  'reactivateRosterEntry',
  'deleteRosterEntry',
  'issueRosterCode',
] as const)("%s refuses another school's entry", async (name) => {
  const body = { ...ENTRY_INPUT, version: 1, kind: 'claim' };

  await expect(callEntryEndpoint(name, otherSchool.getId('Ava Nguyen'), body)).rejects.toMatchObject({
    code: 'not_found',
  });
});

it('records each roster write in the audit log', async () => {
  const { id } = await createEntry();
  await updateEntry(id);
  await callEntryEndpoint('deactivateRosterEntry', id);
  await callEntryEndpoint('reactivateRosterEntry', id);
  await callEntryEndpoint('deleteRosterEntry', id);

  expect(await fixture.listAuditDescriptions()).toEqual([
    'Added Lena Ortiz to the roster',
    'Edited the school record of Lena Ortiz',
    'Deactivated Lena Ortiz',
    'Reactivated Lena Ortiz',
    'Deleted Lena Ortiz from the roster',
  ]);
});
