import { fitText, MIN_FONT_SIZE } from './fitText';

const BOUNDS = { width: 58, maxLineCount: 2, maxFontSize: 12 };

it('keeps short words on one line', () => {
  expect(fitText('Math 7', BOUNDS)).toEqual({ fontSize: 12, lines: ['Math 7'] });
});

it('wraps between words', () => {
  expect(fitText('World History', BOUNDS).lines).toEqual(['World', 'History']);
});

it('puts all remaining words on the last line', () => {
  expect(fitText('United States History', BOUNDS).lines).toEqual(['United', 'States History']);
});

it('reduces the font size instead of breaking a long word', () => {
  expect(fitText('Entrepreneurship', BOUNDS)).toEqual({
    fontSize: MIN_FONT_SIZE,
    lines: ['Entrepreneurship'],
  });
});

it('reduces the font size instead of wrapping if prefersOneLine is set', () => {
  expect(fitText('Regular day', { ...BOUNDS, width: 65, prefersOneLine: true }).lines).toEqual([
    'Regular day',
  ]);
});
