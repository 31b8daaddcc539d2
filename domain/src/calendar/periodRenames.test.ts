import { expect, it } from 'vitest';

import { buildPeriod } from '../testing/builders';
import { detectPeriodRenames } from './periodRenames';

const savedPeriods = [
  buildPeriod('1', '09:00', '09:50'),
  buildPeriod('2', '10:00', '10:50', 'Lunch A'),
  buildPeriod('2', '10:30', '11:20', 'Lunch B'),
];

/** Applies each of `patches` to the saved period with the same index. */
function detectAfterPatches(...patches) {
  const editedPeriods = savedPeriods.map((savedPeriod, index) => ({
    ...savedPeriod,
    ...patches[index],
    savedPeriod,
  }));
  return detectPeriodRenames(editedPeriods, savedPeriods);
}

it('detects a new label', () => {
  expect(detectAfterPatches({ label: 'First' })).toEqual([
    { field: 'label', oldName: '1', newName: 'First' },
  ]);
});

it('detects a new period group', () => {
  expect(detectAfterPatches({}, { periodGroup: 'Early' })).toEqual([
    { field: 'periodGroup', oldName: 'Lunch A', newName: 'Early' },
  ]);
});

it('reports a label that occurs twice once', () => {
  expect(detectAfterPatches({}, { label: 'Second' }, { label: 'Second' })).toHaveLength(1);
});

it('ignores a label that another period still has', () => {
  expect(detectAfterPatches({}, { label: 'Second' })).toEqual([]);
});

it('ignores swapped labels', () => {
  expect(detectAfterPatches({ label: '2' }, { label: '1' }, { label: '1' })).toEqual([]);
});
