// Exports the iOS and Android bundles. Arguments are passed on to `expo export`.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

import { HAS_HERMES_COMPILER } from './hermesCompiler.mjs';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const exportArguments = [
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  ...process.argv.slice(2),
];
if (!HAS_HERMES_COMPILER) {
  console.warn(
    `No Hermes compiler exists for ${process.platform}-${process.arch}; exporting JavaScript instead of bytecode.`,
  );
  exportArguments.push('--no-bytecode');
}
process.exitCode =
  spawnSync(process.execPath, [expoCliPath, ...exportArguments], { stdio: 'inherit' }).status ?? 1;
