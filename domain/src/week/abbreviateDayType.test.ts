import { expect, it } from 'vitest';

import { abbreviateDayType } from './abbreviateDayType';

it.each([
  { dayTypes: ['A day', 'B day'], expected: ['A', 'B'] },
  { dayTypes: ['Day 1', 'Day 10', 'Finals'], expected: ['1', '10', 'Fin'] },
  { dayTypes: ['Gold', 'Green'], expected: ['Gold', 'Gre'] },
  { dayTypes: ['Regular day'], expected: ['Reg'] },
  { dayTypes: ['Week A 1', 'Week A 2', 'Week B 1', 'Week B 2'], expected: ['A1', 'A2', 'B1', 'B2'] },
])('abbreviates $dayTypes as $expected', ({ dayTypes, expected }) => {
  expect(dayTypes.map((dayType) => abbreviateDayType(dayType, dayTypes))).toEqual(expected);
});
