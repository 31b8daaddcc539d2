import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect, inject, it } from 'vitest';

import { findTestLoginTexts, isNonProductionSource, listBundledSources } from './testing/bundleContents';

const serverDirectory = inject('serverDirectory');
const bundleDirectory = path.join(serverDirectory, 'dist');

it('holds no development or test module', async () => {
  const sourcePaths = await listBundledSources(bundleDirectory);

  expect(sourcePaths).toContain('../src/main.ts');
  expect(sourcePaths.filter(isNonProductionSource)).toEqual([]);
});

it('holds no test login', async () => {
  expect(await findTestLoginTexts(bundleDirectory)).toEqual([]);
});

it('is installed without development and client dependencies', () => {
  const packageNames = [
    'fastify',
    '@bellpack/dev',
    'smtp-server',
    'esbuild',
    'tsx',
    'vitest',
    'react-native',
  ];

  const installedNames = packageNames.filter((name) =>
    existsSync(path.join(serverDirectory, '../node_modules', name)),
  );

  expect(installedNames).toEqual(['fastify']);
});
