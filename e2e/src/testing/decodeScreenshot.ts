import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Without `wasmBinary`, zxing-wasm downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: Uint8Array.from(readFileSync(wasmPath)).buffer } });

/** Returns the text and orientation, in degrees, of each Code 128 barcode in a screenshot of `page`. */
export async function decodeScreenshot(page: Page): Promise<{ text: string; orientation: number }[]> {
  const results = await readBarcodes(await page.screenshot(), { formats: ['Code128'], tryInvert: false });
  return results.map(({ text, orientation }) => ({ text, orientation }));
}
