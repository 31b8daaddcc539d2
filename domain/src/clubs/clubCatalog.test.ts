import { describe, expect, it } from 'vitest';

import { buildClub } from '../testing/builders';
import { filterClubs, getCategoryColor, listCategories } from './clubCatalog';

const robotics = buildClub({ name: 'Robotics Club', category: 'STEM' });
const spanish = buildClub({ name: 'Club de Español', category: 'Culture', contactName: 'Sra. Núñez' });
const math = buildClub({ name: 'Math League', category: 'STEM' });
const clubs = [robotics, spanish, math];

describe('listCategories', () => {
  it('returns each category once, sorted', () => {
    expect(listCategories(clubs)).toEqual(['Culture', 'STEM']);
  });
});

describe('getCategoryColor', () => {
  it('gives two categories different colors', () => {
    expect(getCategoryColor(['Arts', 'STEM'], 'Arts')).not.toBe(getCategoryColor(['Arts', 'STEM'], 'STEM'));
  });

  it('returns gray for an unlisted category', () => {
    expect(getCategoryColor(['Arts'], 'Games')).toBe('gray');
  });
});

describe('filterClubs', () => {
  it.each(['ESPANOL', 'nunez', 'culture'])('finds a club by %s', (search) => {
    expect(filterClubs(clubs, { search, category: null })).toEqual([spanish]);
  });

  it('applies the search and the category together', () => {
    expect(filterClubs(clubs, { search: 'club', category: 'STEM' })).toEqual([robotics]);
  });
});
