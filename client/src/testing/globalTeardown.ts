import { once } from 'node:events';

export default async function stopTestServer(): Promise<void> {
  const serverProcess = globalThis.testServerProcess;
  if (serverProcess?.kill()) await once(serverProcess, 'exit');
}
