import { expect, it } from 'vitest';

import { sessions } from '../db/schema/accounts';
import { claimCodes, joinCodes, parentLinkCodes } from '../db/schema/memberships';
import { setUpTestServer } from '../testing/testServer';
import { deleteExpiredRecords } from './deleteExpiredRecords';

const server = await setUpTestServer();

function countRows() {
  return Promise.all(
    [sessions, claimCodes, parentLinkCodes, joinCodes].map((table) => server.db.$count(table)),
  );
}

it('keeps valid sessions and codes, and a recently expired join code', async () => {
  await server.createSchool();
  const initialRowCounts = await countRows();

  await deleteExpiredRecords(server.context);

  expect(await countRows()).toEqual(initialRowCounts);
});

it('deletes expired sessions and codes', async () => {
  await server.createSchool();
  server.clock.setNow('2030-01-01T00:00:00Z');

  await deleteExpiredRecords(server.context);

  expect(await countRows()).toEqual([0, 0, 0, 0]);
});
