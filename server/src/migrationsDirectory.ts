import { fileURLToPath } from 'node:url';

// This module is directly under src/ so that the relative path also holds in the bundle under dist/.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
