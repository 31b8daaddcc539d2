import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Returns a PostgreSQL URL whose loopback port was just opened and closed again, so nothing listens on it. */
export async function buildUnreachableDatabaseUrl() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return `postgres://127.0.0.1:${port}/bellpack`;
}
