// `npm run dev`: the API with its stand-ins, Expo for the phone, and the browser preview.
import { systemClock } from '@bellpack/domain/time/clock';
import type { ServiceContext } from '@bellpack/server/context';
import { migrateDatabase } from '@bellpack/server/db/migrateDatabase';
import { schools } from '@bellpack/server/db/schema/schools';
import { startWorker } from '@bellpack/server/jobs/worker';
import { waitForShutdownSignal } from '@bellpack/server/shutdownSignal';
import QRCode from 'qrcode';

import { createDevServer } from './createDevServer';
import { getDevDatabaseUrl } from './databases';
import { describeSampleSchool } from './launcher/describeSampleSchool';
import { startExpo } from './launcher/expoProcess';
import { getLanAddress } from './launcher/getLanAddress';
import { isPortInUse } from './launcher/isPortInUse';
import { describeDatabaseFailure, prepareDevDatabase } from './launcher/prepareDevDatabase';
import { waitForParentExit } from './launcher/waitForParentExit';
import { SAMPLE_PASSWORD } from './seed/sampleSchool';
import { SCHOOL_DEFINITIONS, seedSchool } from './seed/seedSchool';

const API_PORT = 3000;
const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;

const definitions = Object.values(SCHOOL_DEFINITIONS);

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function printInstructions(context: ServiceContext, lanAddress: string): Promise<void> {
  const phoneUrl = `exp://${lanAddress}:${PHONE_PORT}`;
  console.log(`\n${await QRCode.toString(phoneUrl, { type: 'terminal', small: true })}`);
  console.log(`Phone (Expo Go):  ${phoneUrl}`);
  console.log(`Browser preview:  http://localhost:${PREVIEW_PORT}`);
  console.log(
    `API:              http://localhost:${API_PORT} (http://${lanAddress}:${API_PORT} from the phone)`,
  );
  for (const definition of definitions) console.log(`\n${await describeSampleSchool(context, definition)}`);
  console.log(
    `\nEvery login's password is ${SAMPLE_PASSWORD}. Mail is printed here. Press Ctrl+C to stop.\n`,
  );
}

const databaseUrl = getDevDatabaseUrl();
await prepareDevDatabase(databaseUrl).catch((error: unknown) =>
  exitWithError(describeDatabaseFailure(error)),
);
for (const port of [API_PORT, PHONE_PORT, PREVIEW_PORT]) {
  if (await isPortInUse(port)) exitWithError(`Port ${port} is in use. Stop the process that listens on it.`);
}

const server = await createDevServer({
  databaseUrl,
  clock: systemClock,
  onMail: ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`),
});
await migrateDatabase(server.context.pool);
if ((await server.context.db.$count(schools)) === 0) {
  for (const definition of definitions) await seedSchool(server.context, definition);
}
const shutdownSignal = Promise.race([waitForShutdownSignal(), waitForParentExit()]);
const worker = startWorker(server.context);
await server.app.listen({ host: '0.0.0.0', port: API_PORT });

// The projects start one after the other, because loading either Metro config clears NativeWind's shared cache.
const lanAddress = await getLanAddress();
const expoProcesses = [
  await startExpo(new URL('../../client', import.meta.url), PHONE_PORT, `http://${lanAddress}:${API_PORT}`),
  await startExpo(new URL('../preview', import.meta.url), PREVIEW_PORT, `http://127.0.0.1:${API_PORT}`),
];
await printInstructions(server.context, lanAddress);

process.exitCode = await Promise.race([
  shutdownSignal.then(() => 0),
  ...expoProcesses.map((expo) => expo.exitPromise.then(() => 1)),
]);
await Promise.all([worker.stop(), ...expoProcesses.map((expo) => expo.stopProcess())]);
await server.close();
