import { authEndpoints } from '@bellpack/domain/api/auth';
import { expect, it, onTestFinished } from 'vitest';

import { setUpTestServer } from '../testing/testServer';
import { enqueueJob } from './enqueueJob';
import { startWorker } from './worker';

const server = await setUpTestServer();

it('sends mail while the push service does not respond', async () => {
  const { schoolId, admin } = await server.createSchool();
  for (let jobIndex = 0; jobIndex < 20; jobIndex++)
    await enqueueJob(server.context, 'sendSyncPush', { schoolId });
  await server
    .createClient()
    .callEndpoint(authEndpoints.requestPasswordReset, { body: { email: admin.email } });
  let resolvePushResults;
  const pushResults = new Promise((resolve) => (resolvePushResults = resolve));

  const worker = startWorker({
    ...server.context,
    pushGateway: { ...server.pushGateway, send: () => pushResults },
  });
  onTestFinished(async () => {
    resolvePushResults([]);
    await worker.stop();
  });

  await expect.poll(() => server.smtpSink.listMail(admin.email)).toHaveLength(1);
});
