// iOS and Android break a word that is wider than its line. This module chooses the line breaks instead,
// so that each line can be rendered as single-line text, which is truncated and never broken.

export const MIN_FONT_SIZE = 10;
export const LETTER_SPACING_EM = -0.02;

/** Approximate advance widths of Inter SemiBold. The first match applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[ijlI .,:']/, widthEm: 0.28 },
  { pattern: /[frt1]/, widthEm: 0.4 },
  { pattern: /[mwMW]/, widthEm: 0.94 },
  { pattern: /[A-Z]/, widthEm: 0.73 },
];
const DEFAULT_CHARACTER_WIDTH_EM = 0.62;

interface TextBounds {
  width: number;
  maxLineCount: number;
  maxFontSize: number;
  /** Reduces the font size instead of wrapping, if the whole text fits at MIN_FONT_SIZE. */
  prefersOneLine?: boolean;
}

interface FittedLines {
  fontSize: number;
  /** The last line holds all remaining words, so it can exceed the width. */
  lines: string[];
}

function estimateWidthEm(text: string): number {
  return Array.from(text).reduce((totalWidth, character) => {
    const match = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
    return totalWidth + (match?.widthEm ?? DEFAULT_CHARACTER_WIDTH_EM) + LETTER_SPACING_EM;
  }, 0);
}

/** Reduces the font size until the longest word fits, down to MIN_FONT_SIZE, and wraps `text` at spaces. */
export function fitText(
  text: string,
  { width, maxLineCount, maxFontSize, prefersOneLine = false }: TextBounds,
): FittedLines {
  const isOneLine = maxLineCount === 1 || (prefersOneLine && estimateWidthEm(text) * MIN_FONT_SIZE <= width);
  const words = isOneLine ? [text] : text.trim().split(/\s+/);
  const fittingSize = width / Math.max(...words.map(estimateWidthEm));
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fittingSize));

  const lines = words.slice(0, 1);
  for (const word of words.slice(1)) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    const isTooWide = estimateWidthEm(extendedLine) * fontSize > width;
    if (isTooWide && lines.length < maxLineCount) lines.push(word);
    else lines[lines.length - 1] = extendedLine;
  }
  return { fontSize, lines };
}
