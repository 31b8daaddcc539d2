import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TestProject } from 'vitest/node';

import { replayDockerfile } from './replayDockerfile';

declare module 'vitest' {
  interface ProvidedContext {
    serverDirectory: string;
  }
}

/** Vitest's global setup. Installs the server outside the checkout, where no other node_modules is in reach. */
export default async function installServer(project: TestProject) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'bellpack-server-'));
  const removeInstallation = () => rm(outputDirectory, { recursive: true });
  try {
    project.provide('serverDirectory', await replayDockerfile(outputDirectory));
  } catch (error) {
    await removeInstallation();
    throw error;
  }
  return removeInstallation;
}
