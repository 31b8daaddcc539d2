// Bundles the server and the operator commands into dist/. The domain workspace is inlined, and the
// packages under "dependencies" stay external.
import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import { dependencies } from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: { main: 'src/main.ts', cli: 'src/cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(dependencies),
  logLevel: 'info',
});
