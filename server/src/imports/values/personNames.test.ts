import { expect, it } from 'vitest';

import { formatPersonName, splitTeacherNames } from './personNames';

it.each([
  ['Ruiz, Ana', 'Ana Ruiz'],
  ['De Leon,Ana Maria', 'Ana Maria De Leon'],
  ['Lee, Jr., Sam', 'Sam Lee Jr.'],
  ['Sam Lee, Jr.', 'Sam Lee, Jr.'],
])('formats %s as %s', (text, expectedName) => {
  expect(formatPersonName(text)).toBe(expectedName);
});

it('splits co-teachers', () => {
  expect(splitTeacherNames('Cho, Ben; Ruiz, Ana')).toEqual(['Ben Cho', 'Ana Ruiz']);
});

it('does not swap two full names that a comma separates', () => {
  expect(splitTeacherNames('Ben Cho, Ana Ruiz')).toEqual(['Ben Cho, Ana Ruiz']);
});
