// A job worker with the real push gateway, for a test to kill. It sends to the mock at MOCK_APNS_ORIGIN.
import { createDevServer } from '@bellpack/dev/createDevServer';

import { startWorker } from '../jobs/worker';
import { createPushGateway } from '../push/createPushGateway';
import { readPushConfig } from '../push/pushConfig';

const clock = { getNow: () => new Date(process.env.FIXED_NOW!) };
const apns = { ...readPushConfig(process.env).apns!, origin: process.env.MOCK_APNS_ORIGIN! };
const pushGateway = createPushGateway({ apns, fcm: null, timeoutMilliseconds: 600_000 }, clock);
const { context } = await createDevServer({ databaseUrl: process.env.DATABASE_URL!, clock });
startWorker({ ...context, pushGateway });
