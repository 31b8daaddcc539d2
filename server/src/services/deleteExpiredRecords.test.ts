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

it('deletes a job after its last attempt, and not before', async () => {
  const { pool } = server.context;
  await pool.query(`
    select graphile_worker.add_job('sendFeedback', job_key => key) from unnest('{failed,pending}'::text[]) as key;
    select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs where key = 'failed'))`);

  await deleteExpiredRecords(server.context);

  const { rows } = await pool.query(
    `select key from graphile_worker.jobs where task_identifier = 'sendFeedback'`,
  );
  expect(rows).toEqual([{ key: 'pending' }]);
});
