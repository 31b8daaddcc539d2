/** Resolves on the first SIGINT or SIGTERM. The listeners stay, so a repeated signal does not interrupt the shutdown. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve());
    process.on('SIGTERM', () => resolve());
  });
}
