const IRREGULAR_TEXT_PATTERN = /[^ -~]|^[ =']| $| {2}/;
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\p{Cs}]|(?!\s)\p{Cc}/gu;
const FULL_WIDTH_ALPHANUMERIC_PATTERN = /[０-９Ａ-Ｚａ-ｚ]/g;

/** Composes accents and removes control and zero-width characters. Line breaks stay. */
export function cleanMultilineText(text: string): string {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTER_PATTERN, '').trim();
}

export function cleanSingleLineText(text: string): string {
  return cleanMultilineText(text).replace(/\s+/g, ' ');
}

/** Also unwraps `="00123"` and `'00123`, which exports write to protect leading zeros. */
export function cleanCellText(text: string): string {
  if (!IRREGULAR_TEXT_PATTERN.test(text)) return text;
  return cleanSingleLineText(text)
    .replace(FULL_WIDTH_ALPHANUMERIC_PATTERN, (character) => character.normalize('NFKC'))
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=\d)/, '')
    .trim();
}

/** Returns `12` for `12.0`, which tools write for an integer in a floating-point column. */
export function removeZeroFraction(text: string): string {
  return text.replace(/^(\d+)\.0$/, '$1');
}

/** Ends a text longer than `maxLength` with an ellipsis, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1).replace(/\p{Cs}$/u, '')}…` : text;
}

export function removeLeadingZeros(text: string): string {
  return text.replace(/^0+(?=\d)/, '');
}

/** Returns the trimmed items of `text` that are not empty. */
export function splitList(text: string, separator: string | RegExp): string[] {
  return text
    .split(separator)
    .map((item) => item.trim())
    .filter((item) => item !== '');
}
