import { describe, expect, it } from 'vitest';

import { splitWebLinks } from './splitWebLinks';

describe('splitWebLinks', () => {
  it.each([
    ['Sign up at https://school.example/forms?id=7.', ['https://school.example/forms?id=7']],
    ['(http://a.example), then\nhttps://b.example/', ['http://a.example', 'https://b.example/']],
    ['Call tel:555-0100 or open bellpack://join', []],
    ['https://', []],
  ])('finds the links of %j', (text, expectedLinks) => {
    const links = splitWebLinks(text).filter((segment) => segment.isLink);

    expect(links.map((link) => link.text)).toEqual(expectedLinks);
  });

  it('keeps every character', () => {
    const text = 'See https://school.example, or ask us.';

    const parts = splitWebLinks(text).map((segment) => segment.text);

    expect(parts.join('')).toBe(text);
  });
});
