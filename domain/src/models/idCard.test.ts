import { describe, expect, it } from 'vitest';

import { resolveBarcodeValue, suggestValidThrough } from './idCard';

describe('resolveBarcodeValue', () => {
  it.each([
    ['LIB-77', '0012345', 'LIB-77'],
    [null, '0012345', '0012345'],
    [null, null, null],
    [null, 'Ñ-123', null],
    [null, '1'.repeat(33), null],
  ])('resolves customValue %s and studentNumber %s to %s', (customValue, studentNumber, expectedValue) => {
    expect(resolveBarcodeValue(customValue, studentNumber)).toBe(expectedValue);
  });
});

describe('suggestValidThrough', () => {
  const terms = [
    { startsOn: '2027-01-25', endsOn: '2027-06-11' },
    { startsOn: '2026-08-17', endsOn: '2027-01-22' },
  ];

  it('returns the end of the last term', () => {
    expect(suggestValidThrough(terms, '2027-01-12')).toBe('2027-06-11');
  });

  it('returns a date a year later once all terms have ended', () => {
    expect(suggestValidThrough(terms, '2028-08-01')).toBe('2029-08-01');
  });
});
