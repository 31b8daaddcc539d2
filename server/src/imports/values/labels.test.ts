import { expect, it } from 'vitest';

import { createLabelMatcher, createLabelNormalizer } from './labels';

it.each([
  ['day', 'A', 'a day'],
  ['day', 'Day B', 'B'],
  ['period', '2nd Period', 'Per. 2'],
  ['group', 'Lunch A', 'A lunch'],
] as const)('returns the first spelling of the %s %j for %j', (kind, firstText, secondText) => {
  expect([firstText, secondText].map(createLabelNormalizer(kind, []))).toEqual([firstText, firstText]);
});

it.each([
  ['day', 'A', 'A*'],
  ['period', 'Period 1', 'Block 1'],
  ['group', 'Lunch 6', 'Grade 6'],
] as const)('distinguishes the %s %j from %j', (kind, firstText, secondText) => {
  expect([firstText, secondText].map(createLabelNormalizer(kind, []))).toEqual([firstText, secondText]);
});

it('matches 1 to Period 1 beside Block 1', () => {
  expect(createLabelMatcher('period', ['Block 1', 'Period 1'])('1')).toBe('Period 1');
});
