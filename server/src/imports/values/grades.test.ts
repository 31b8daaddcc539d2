import { expect, it } from 'vitest';

import { parseGrade } from './grades';

it.each([
  ['09', 9],
  ['9th', 9],
  ['Grade 9', 9],
  ['9.0', 9],
  ['9.º', 9],
  ['Ninth', 9],
  ['Freshman', 9],
  ['K', 0],
  ['KG', 0],
  ['00', 0],
  ['Kínder', 0],
  ['Pre-K', -1],
  ['TK', -1],
  ['-1', -1],
])('reads %s as %i', (text, grade) => {
  expect(parseGrade(text)).toBe(grade);
});

it.each(['14', '2029', '09,10', '9.5', 'A-', 'UG', '-'])('rejects %s', (text) => {
  expect(parseGrade(text)).toBeUndefined();
});
