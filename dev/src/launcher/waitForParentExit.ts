import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MILLISECONDS = 500;

/** A signal sent only to npm ends the script's shell and does not reach this process, which then has a new parent. */
export async function waitForParentExit(): Promise<void> {
  const parentProcessId = process.ppid;
  while (process.ppid === parentProcessId) await setTimeout(POLL_INTERVAL_MILLISECONDS, null, { ref: false });
}
