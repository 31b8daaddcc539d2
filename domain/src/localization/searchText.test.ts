import { describe, expect, it } from 'vitest';

import { matchesSearchQuery } from './searchText';

describe('matchesSearchQuery', () => {
  it('ignores case and diacritics', () => {
    expect(matchesSearchQuery('NUNEZ', ['José Núñez'])).toBe(true);
  });

  it('matches words in any order across fields', () => {
    expect(matchesSearchQuery('arts jazz', ['Jazz Band', 'Arts'])).toBe(true);
  });

  it('requires every word', () => {
    expect(matchesSearchQuery('jazz choir', ['Jazz Band'])).toBe(false);
  });

  it('matches everything with a blank query', () => {
    expect(matchesSearchQuery('  ', ['Jazz Band'])).toBe(true);
  });
});
