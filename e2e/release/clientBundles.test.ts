// Run no other Metro during these tests: loading a Metro config clears NativeWind's shared cache.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { HAS_HERMES_COMPILER } from '../../client/scripts/hermesCompiler.mjs';
import {
  findTestLoginTexts,
  isNonProductionSource,
  listBundledSources,
  readBundleFiles,
} from './testing/bundleContents';
import { runProgram } from './testing/installedServer';
import { REPOSITORY_DIRECTORY } from './testing/replayDockerfile';

const API_URL = 'https://api.bellpack.example';
const MAX_BUNDLE_BYTES = 8_000_000;
const BUNDLE_EXTENSION = HAS_HERMES_COMPILER ? '.hbc' : '.js';
const EXPORT_TIMEOUT_MILLISECONDS = 20 * 60_000;

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'bellpack-client-'));
const outputDirectory = path.join(temporaryDirectory, 'dist');

beforeAll(async () => {
  await runProgram('npm', ['run', 'build', '--', '--output-dir', outputDirectory], {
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
    const [bundle] = await readBundleFiles(getBundleDirectory(), BUNDLE_EXTENSION);

    expect(bundle.includes(API_URL)).toBe(true);
  });

  it(`has at most ${MAX_BUNDLE_BYTES} bytes`, async () => {
    const bundles = await readBundleFiles(getBundleDirectory(), BUNDLE_EXTENSION);

    expect(bundles.length).toBe(1);
    expect(bundles[0].length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});
