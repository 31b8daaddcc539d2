// Bundles the server and the operator commands into dist/.
import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import { BUNDLE_OPTIONS } from './bundleOptions';

await rm('dist', { recursive: true, force: true });
await build({
  ...BUNDLE_OPTIONS,
  entryPoints: { main: 'src/main.ts', cli: 'src/cli/main.ts' },
  outdir: 'dist',
  logLevel: 'info',
});
