import { MAX_BARCODE_LENGTH } from '@bellpack/domain/models/idCard';
import fc from 'fast-check';

import { decodeBars } from '../../testing/decodeBarcode';
import { computeBarcodeLayout } from './barcodeLayout';

const PROPERTY_OPTIONS = { seed: 128, numRuns: 300 };
const LONGEST_VALUE = 'w'.repeat(MAX_BARCODE_LENGTH);

// Runs of digits make the encoder switch between Code 128's code sets.
const valueArbitrary = fc
  .array(fc.oneof(fc.stringMatching(/^[ -~]{1,6}$/), fc.stringMatching(/^\d{1,9}$/)), { minLength: 1 })
  .map((parts) => parts.join('').slice(0, MAX_BARCODE_LENGTH).trim())
  .filter((value) => value !== '');
const pixelRatioArbitrary = fc.constantFrom(1.5, 2, 2.625, 3, 3.5);

it('draws bars that an independent decoder reads as the value', async () => {
  await fc.assert(
    fc.asyncProperty(valueArbitrary, pixelRatioArbitrary, async (value, pixelRatio) => {
      const layout = computeBarcodeLayout(value, 326, pixelRatio);

      expect(await decodeBars(layout, pixelRatio)).toBe(value);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each(['0012345', '12345'])('encodes %s with exactly its leading zeros', async (value) => {
  expect(await decodeBars(computeBarcodeLayout(value, 326, 3), 3)).toBe(value);
});

it('aligns each bar with device pixels', () => {
  fc.assert(
    fc.property(valueArbitrary, pixelRatioArbitrary, (value, pixelRatio) => {
      const { bars } = computeBarcodeLayout(value, 326, pixelRatio);

      const pixelCounts = bars.flatMap(({ offset, width }) => [offset * pixelRatio, width * pixelRatio]);
      expect(pixelCounts.filter((count) => Math.abs(count - Math.round(count)) > 1e-6)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

it('leaves ten modules of white space on each side', () => {
  const moduleWidth = 2;

  const { bars, length } = computeBarcodeLayout('0048213', 220, 1);

  expect(length).toBe(220);
  expect(bars[0]!.offset).toBe(10 * moduleWidth);
  expect(bars.at(-1)!.offset + bars.at(-1)!.width).toBe(length - 10 * moduleWidth);
});

it.each([
  [326, false],
  [760, true],
])('reports the longest value in %i points as isScannable %s', (availableLength, isScannable) => {
  expect(computeBarcodeLayout(LONGEST_VALUE, availableLength, 3)).toMatchObject({ isScannable });
});

it('returns no bars if a module would be narrower than a pixel', () => {
  expect(computeBarcodeLayout(LONGEST_VALUE, 256, 1).bars).toEqual([]);
});
