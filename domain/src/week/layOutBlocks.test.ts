import fc from 'fast-check';
import { expect, it } from 'vitest';

import { PROPERTY_TEST_OPTIONS, timeRangeArbitrary } from '../testing/arbitraries';
import { compareTimeRanges, doTimeRangesOverlap } from '../time/wallClockTime';
import { layOutBlocks } from './layOutBlocks';

const blocksArbitrary = fc.array(timeRangeArbitrary, { maxLength: 30, size: 'max' });

function describeLayout(...ranges: [start: string, end: string][]) {
  return layOutBlocks(ranges.map(([start, end]) => ({ start, end }))).map(
    ({ subcolumnIndex, subcolumnCount }) => `${subcolumnIndex + 1} of ${subcolumnCount}`,
  );
}

it('gives adjacent blocks the full width', () => {
  expect(describeLayout(['09:00', '10:00'], ['10:00', '11:00'])).toEqual(['1 of 1', '1 of 1']);
});

it('divides only the overlapping blocks', () => {
  expect(describeLayout(['09:00', '10:00'], ['09:30', '10:30'], ['11:00', '12:00'])).toEqual([
    '1 of 2',
    '2 of 2',
    '1 of 1',
  ]);
});

it('reuses a subcolumn whose block has ended', () => {
  expect(describeLayout(['09:00', '12:00'], ['09:30', '10:00'], ['10:00', '11:00'])).toEqual([
    '1 of 2',
    '2 of 2',
    '2 of 2',
  ]);
});

it('lays out each block exactly once', () => {
  fc.assert(
    fc.property(blocksArbitrary, (blocks) => {
      expect(layOutBlocks(blocks).map(({ block }) => block)).toEqual([...blocks].sort(compareTimeRanges));
    }),
    PROPERTY_TEST_OPTIONS,
  );
});

it('puts overlapping blocks in different subcolumns of equal width', () => {
  fc.assert(
    fc.property(blocksArbitrary, (blocks) => {
      const layouts = layOutBlocks(blocks);

      for (const layout of layouts) {
        const overlappingLayouts = layouts.filter(
          (other) => other !== layout && doTimeRangesOverlap(layout.block, other.block),
        );
        for (const other of overlappingLayouts) {
          expect(other.subcolumnCount).toBe(layout.subcolumnCount);
          expect(other.subcolumnIndex).not.toBe(layout.subcolumnIndex);
        }
      }
    }),
    PROPERTY_TEST_OPTIONS,
  );
});
