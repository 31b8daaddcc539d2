import { calendarEndpoints } from '@bellpack/domain/api/calendar';
import { expect, it } from 'vitest';

import { createCalendarFixture } from '../../testing/calendarFixture';
import { setUpTestServer } from '../../testing/testServer';

const server = await setUpTestServer();
const { createTerm, deleteTerm, listTerms, updateTerm } = calendarEndpoints;
const summer = { name: 'Summer', startsOn: '2027-07-06', endsOn: '2027-07-30' };

it('opens the weekdays of a new term', async () => {
  const { admin, resolveDay } = await createCalendarFixture(server);

  await admin.callEndpoint(createTerm, { body: summer });

  expect((await resolveDay('2027-07-07')).status).toBe('open');
});

it('refuses a term that ends before it starts', async () => {
  const { admin } = await createCalendarFixture(server);

  await expect(
    admin.callEndpoint(createTerm, { body: { ...summer, endsOn: '2027-07-01' } }),
  ).rejects.toMatchObject({ status: 422, field: 'endsOn' });
});

it('refuses a second edit of the same version', async () => {
  const { admin, school } = await createCalendarFixture(server);
  const request = { params: { termId: school.ids['Semester 2'] }, body: { ...summer, version: 1 } };
  await admin.callEndpoint(updateTerm, request);

  await expect(admin.callEndpoint(updateTerm, request)).rejects.toMatchObject({ code: 'version_conflict' });
});

it('deletes a term that no course uses', async () => {
  const { admin } = await createCalendarFixture(server);
  const { id: termId } = await admin.callEndpoint(createTerm, { body: summer });

  await admin.callEndpoint(deleteTerm, { params: { termId } });

  expect((await admin.callEndpoint(listTerms)).terms.map(({ name }) => name)).toEqual([
    'Semester 1',
    'Semester 2',
  ]);
});

it('names the course that prevents a deletion', async () => {
  const { admin, school } = await createCalendarFixture(server);

  await expect(
    admin.callEndpoint(deleteTerm, { params: { termId: school.ids['Semester 1'] } }),
  ).rejects.toThrow('1 course uses it (Health).');
});
