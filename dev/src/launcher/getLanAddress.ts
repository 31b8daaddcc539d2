import { createRequire } from 'node:module';

// The package declares only a `require` entry point.
const { lanNetwork }: typeof import('lan-network') = createRequire(import.meta.url)('lan-network');

/** Returns the address at which a phone on the same network reaches this computer. */
export async function getLanAddress(): Promise<string> {
  return (await lanNetwork()).address;
}
