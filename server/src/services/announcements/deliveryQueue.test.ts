import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { createDevServer } from '@bellpack/dev/createDevServer';
import { startMockApnsServer } from '@bellpack/dev/fakes/mockApnsServer';
import { seedParentDevices } from '@bellpack/dev/seed/seedParentDevices';
import { addSeconds } from 'date-fns/addSeconds';
import { parseCrontab } from 'graphile-worker';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { CRONTAB } from '../../jobs/jobHandlers';
import { createPushGateway } from '../../push/createPushGateway';
import type { ApnsConfig } from '../../push/pushConfig';
import {
  createAnnouncementFixture,
  SCHEDULE_INPUT,
  SCHEDULED_INSTANT,
} from '../../testing/announcementFixture';
import { setUpTestServer } from '../../testing/testServer';
import { deliverAnnouncements } from './deliverAnnouncements';
import { DELIVERY_BATCH_SIZE, LEASE_SECONDS } from './deliveryQueue';

const DEVICE_COUNT = DELIVERY_BATCH_SIZE * 6;
const WORKER_PATH = fileURLToPath(new URL('../../testing/pushWorkerProcess.ts', import.meta.url));

const server = await setUpTestServer();
const { school, createAnnouncement, getReport, findInboxItems } = await createAnnouncementFixture(server);
const pushTokens = await seedParentDevices(server.context, {
  schoolId: school.schoolId,
  platform: 'ios',
  deviceCount: DEVICE_COUNT,
});

function spawnWorkerProcess(config: ApnsConfig) {
  return spawn(process.execPath, ['--import', 'tsx', WORKER_PATH], {
    stdio: 'inherit',
    env: {
      ...process.env,
      DATABASE_URL: server.databaseUrl,
      FIXED_NOW: server.clock.getNow().toISOString(),
      MOCK_APNS_ORIGIN: config.origin,
      APNS_TEAM_ID: config.teamId,
      APNS_KEY_ID: config.keyId,
      APNS_PRIVATE_KEY: config.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      APNS_BUNDLE_ID: config.bundleId,
    },
  });
}

it('runs deliverAnnouncements from the crontab', () => {
  expect(parseCrontab(CRONTAB).map(({ task }) => task)).toContain('deliverAnnouncements');
});

describe('after an instance is killed mid-send', async () => {
  const apns = await startMockApnsServer(server.clock);
  const pushGateway = createPushGateway(
    { apns: apns.config, fcm: null, timeoutMilliseconds: 60_000 },
    server.clock,
  );
  let announcementId: string;

  beforeAll(async () => {
    // One request never completes, so its batch is still leased and unrecorded at the SIGKILL.
    apns.faultByToken.set(pushTokens[0]!, 'timeout');
    announcementId = await createAnnouncement();
    const workerProcess = spawnWorkerProcess(apns.config);
    const workerExit = once(workerProcess, 'exit');
    await vi
      .waitUntil(async () => (await getReport(announcementId)).deviceCounts.pending === DELIVERY_BATCH_SIZE, {
        timeout: 90_000,
      })
      .finally(() => workerProcess.kill('SIGKILL'));
    await workerExit;

    apns.faultByToken.clear();
    server.clock.setNow(addSeconds(server.clock.getNow(), LEASE_SECONDS));
    await deliverAnnouncements({ ...server.context, pushGateway });
  });
  afterAll(() => Promise.all([pushGateway.close(), apns.close()]));

  it('every device has the push', () => {
    expect(new Set(apns.acceptedMessages.map(({ token }) => token))).toEqual(new Set(pushTokens));
  });

  it('only the interrupted batch was sent again', () => {
    expect(apns.acceptedMessages.length).toBeLessThan(DEVICE_COUNT + DELIVERY_BATCH_SIZE);
  });

  it('a resent push has the collapse id of the first, so the device shows one', () => {
    expect(new Set(apns.acceptedMessages.map(({ headers }) => headers['apns-collapse-id'])).size).toBe(1);
  });

  it('every delivery is recorded once', async () => {
    expect(await getReport(announcementId)).toMatchObject({
      state: 'sent',
      deviceCounts: { delivered: DEVICE_COUNT, pending: 0 },
    });
  });

  it('the inbox has the item once', async () => {
    expect(await findInboxItems(school.parent, announcementId)).toHaveLength(1);
  });
});

describe('when two instances find the same scheduled announcement', async () => {
  const secondServer = await createDevServer({ databaseUrl: server.databaseUrl, clock: server.clock });
  let announcementId: string;

  beforeAll(async () => {
    announcementId = await createAnnouncement(SCHEDULE_INPUT);
    server.clock.setNow(SCHEDULED_INSTANT);
    await Promise.all([deliverAnnouncements(server.context), deliverAnnouncements(secondServer.context)]);
  });
  afterAll(() => secondServer.close());

  it('each device gets one push', () => {
    const pushes = [...server.pushGateway.listPushes(), ...secondServer.pushGateway.listPushes()];

    expect(pushes.map(({ token }) => token).toSorted()).toEqual(pushTokens.toSorted());
  });

  it('the inbox has the item once', async () => {
    expect(await findInboxItems(school.parent, announcementId)).toHaveLength(1);
  });
});
