import type { BuildOptions } from 'esbuild';

import { dependencies } from './package.json';

/** The domain workspace is inlined, and the packages under "dependencies" stay external. */
export const BUNDLE_OPTIONS: BuildOptions = {
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(dependencies),
};
