import { idCardEndpoints } from '@bellpack/domain/api/idCards';
import { beforeEach, expect, it } from 'vitest';

import { rosterEntries } from '../../db/schema/roster';
import { createIdCardFixture, type IdCardFixture } from '../../testing/idCardFixture';
import { updateRosterRow } from '../../testing/rosterFixture';
import { setUpTestServer } from '../../testing/testServer';

const BULK_INPUT = { roles: ['student', 'teacher'], validThrough: '2027-12-17', shouldRenewExpired: true };

const server = await setUpTestServer();
let fixture: IdCardFixture;

beforeEach(async () => {
  fixture = await createIdCardFixture(server);
});

function issueAllCards(overrides = {}, admin = fixture.admin) {
  return admin.callEndpoint(idCardEndpoints.issueAllIdCards, { body: { ...BULK_INPUT, ...overrides } });
}

it('issues a card to each entry without one', async () => {
  await fixture.callCardEndpoint('deleteIdCard');

  const result = await issueAllCards();

  expect(result).toEqual({ issuedCount: 8, renewedCount: 0, duplicateCount: 0 });
  expect(await fixture.getStudentCard()).toMatchObject({
    barcodeValue: '0048213',
    validThrough: '2027-12-17',
  });
});

it('returns the counts of its preview', async () => {
  const preview = await fixture.admin.callEndpoint(idCardEndpoints.previewBulkIssue, { body: BULK_INPUT });

  expect(await issueAllCards()).toEqual(preview);
});

it('issues cards only to the selected roles', async () => {
  expect(await issueAllCards({ roles: ['student'] })).toMatchObject({ issuedCount: 0 });
});

it('issues no card in another school', async () => {
  const otherSchool = await createIdCardFixture(server);

  await issueAllCards();

  expect(await issueAllCards({}, otherSchool.admin)).toMatchObject({ issuedCount: 7 });
});

it('skips an inactive entry', async () => {
  await updateRosterRow(server, fixture.teacherWithoutCardId, { active: false });

  expect(await issueAllCards()).toMatchObject({ issuedCount: 6 });
});

it("skips a teacher whose staff number is on a student's card", async () => {
  await updateRosterRow(server, fixture.teacherWithoutCardId, { studentNumber: '0048213' });

  expect(await issueAllCards()).toMatchObject({ issuedCount: 6, duplicateCount: 1 });
});

it('leaves a valid card unchanged', async () => {
  const previousCard = await fixture.getStudentCard();

  await issueAllCards();

  expect(await fixture.getStudentCard()).toEqual(previousCard);
});

it.each([
  [true, '2027-12-17'],
  [false, '2027-01-12'],
])(
  'with shouldRenewExpired %s, leaves an expired card valid through %s',
  async (shouldRenewExpired, validThrough) => {
    await fixture.expireStudentCard();

    await issueAllCards({ shouldRenewExpired });

    expect(await fixture.getStudentCard()).toMatchObject({ validThrough });
  },
);

it('does not renew a card that is both expired and revoked', async () => {
  await fixture.expireStudentCard();
  await fixture.callCardEndpoint('revokeIdCard');

  await issueAllCards();

  expect(await fixture.getStudentCard()).toMatchObject({ status: 'revoked', validThrough: '2027-01-12' });
});

it('issues 2,000 cards in one request', async () => {
  const entry = { schoolId: fixture.school.schoolId, role: 'student', name: 'Sam Reyes' } as const;
  await server.db
    .insert(rosterEntries)
    .values(Array.from({ length: 2000 }, (_, index) => ({ ...entry, studentNumber: `S${index}` })));

  expect(await issueAllCards({ roles: ['student'] })).toMatchObject({ issuedCount: 2000 });
});
