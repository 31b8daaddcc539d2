// Run no other Metro during these tests: loading a Metro config clears NativeWind's shared cache.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  findTestLoginTexts,
  isNonProductionSource,
  listBundledSources,
  readBundleFiles,
} from './testing/bundleContents';
import { runProgram } from './testing/installedServer';
import { REPOSITORY_DIRECTORY } from './testing/replayDockerfile';

const API_URL = 'https://api.bellpack.example';
const MAX_BYTECODE_BYTES = 8_000_000;
const EXPORT_TIMEOUT_MILLISECONDS = 20 * 60_000;

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'bellpack-client-'));
const outputDirectory = path.join(temporaryDirectory, 'dist');

beforeAll(async () => {
  await runProgram('npm', ['run', 'build', '--', '--source-maps', '--output-dir', outputDirectory], {
    cwd: path.join(REPOSITORY_DIRECTORY, 'client'),
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: API_URL,
      // Metro's cache is under TMPDIR and keeps the inlined API_URL, which no other build may reuse.
      TMPDIR: temporaryDirectory,
    },
  });
}, EXPORT_TIMEOUT_MILLISECONDS);

afterAll(() => rm(temporaryDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const getBundleDirectory = () => path.join(outputDirectory, '_expo/static/js', platform);

  it('holds no development or test module', async () => {
    const sourcePaths = await listBundledSources(getBundleDirectory());

    expect(sourcePaths).toContain('/client/src/App.tsx');
    expect(sourcePaths.filter(isNonProductionSource)).toEqual([]);
  });

  it('holds no test login', async () => {
    expect(await findTestLoginTexts(getBundleDirectory())).toEqual([]);
  });

  it('holds the configured API address', async () => {
    const [bytecode] = await readBundleFiles(getBundleDirectory(), '.hbc');

    expect(bytecode.includes(API_URL)).toBe(true);
  });

  it(`has at most ${MAX_BYTECODE_BYTES} bytes of Hermes bytecode`, async () => {
    const bytecodeFiles = await readBundleFiles(getBundleDirectory(), '.hbc');

    expect(bytecodeFiles.length).toBe(1);
    expect(bytecodeFiles[0].length).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });
});
