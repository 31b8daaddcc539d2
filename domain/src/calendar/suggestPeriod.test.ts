import { expect, it } from 'vitest';

import { buildPeriod } from '../testing/builders';
import { suggestPeriod } from './suggestPeriod';

const blocks = [buildPeriod('Block 1', '08:25', '09:55'), buildPeriod('Block 2', '10:05', '11:35')];

it('suggests firstLabel at 08:00 for an empty schedule', () => {
  expect(suggestPeriod([], 'Period 1')).toEqual(buildPeriod('Period 1', '08:00', '08:50'));
});

it('continues the numbering, length and passing time', () => {
  expect(suggestPeriod(blocks, 'Period 1')).toEqual(buildPeriod('Block 3', '11:45', '13:15'));
});

it('continues from the last class after a lunch', () => {
  const periods = [...blocks, buildPeriod('Lunch', '11:35', '12:05')];

  expect(suggestPeriod(periods, 'Period 1')).toEqual(buildPeriod('Block 3', '12:15', '13:45'));
});

it('ends before midnight', () => {
  expect(suggestPeriod([buildPeriod('1', '22:30', '23:30')], 'Period 1').end).toBe('23:59');
});
