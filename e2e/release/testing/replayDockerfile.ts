import { exec } from 'node:child_process';
import { cp, mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

/** As in .dockerignore. */
const IGNORED_NAMES = ['node_modules', 'dist', '.env'];
const NPM_ENVIRONMENT = { npm_config_prefer_offline: 'true', npm_config_audit: 'false' };

interface Stage {
  /** Stands for `/` in the stage's file system. */
  rootDirectory: string;
  workingDirectory: string;
  environment: NodeJS.ProcessEnv;
}

function createStage(outputDirectory: string, stageName = 'final'): Stage {
  const rootDirectory = path.join(outputDirectory, stageName);
  return {
    rootDirectory,
    workingDirectory: rootDirectory,
    environment: { ...process.env, ...NPM_ENVIRONMENT },
  };
}

async function copyFiles(outputDirectory: string, { workingDirectory }: Stage, words: string[]) {
  const sourceStageName = /^--from=(\w+)$/.exec(words[0])?.[1];
  const sourceDirectory = sourceStageName
    ? path.join(outputDirectory, sourceStageName)
    : REPOSITORY_DIRECTORY;
  const destination = words.at(-1)!;
  for (const source of words.slice(sourceStageName ? 1 : 0, -1)) {
    const fileName = destination.endsWith('/') ? path.basename(source) : '';
    await cp(path.join(sourceDirectory, source), path.join(workingDirectory, destination, fileName), {
      recursive: true,
      filter: (filePath) => sourceStageName !== undefined || !IGNORED_NAMES.includes(path.basename(filePath)),
    });
  }
}

async function runCommands({ workingDirectory, environment }: Stage, words: string[]) {
  for (const command of words.join(' ').split(' && ')) {
    // Outside a container, this would clear the developer's own cache.
    if (command.startsWith('npm cache clean')) continue;
    if (!/^npm (ci|run) /.test(command))
      throw new Error(`RUN must be "npm ci" or "npm run", received "${command}"`);
    await promisify(exec)(command, { cwd: workingDirectory, env: environment });
  }
}

/**
 * Runs the file and npm instructions of server/Dockerfile under `outputDirectory`, without a container
 * engine. Returns the last stage's working directory.
 */
export async function replayDockerfile(outputDirectory: string) {
  const dockerfile = await readFile(path.join(REPOSITORY_DIRECTORY, 'server/Dockerfile'), 'utf8');
  let stage = createStage(outputDirectory);

  for (const [instruction, ...words] of dockerfile.split('\n').map((line) => line.split(' '))) {
    switch (instruction) {
      case 'FROM':
        stage = createStage(outputDirectory, words[2]);
        break;
      case 'ENV':
        Object.assign(stage.environment, Object.fromEntries(words.map((word) => word.split('='))));
        break;
      case 'WORKDIR':
        stage.workingDirectory = path.join(stage.rootDirectory, words[0]);
        await mkdir(stage.workingDirectory, { recursive: true });
        break;
      case 'COPY':
        await copyFiles(outputDirectory, stage, words);
        break;
      case 'RUN':
        await runCommands(stage, words);
        break;
    }
  }
  return stage.workingDirectory;
}
