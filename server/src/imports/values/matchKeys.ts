// Two spellings of one value have the same key.
import { normalizeSearchText } from '@bellpack/domain/localization/searchText';

/** Ignores case, accents and the style of apostrophes and dashes. Other punctuation counts: `C++` is not `C#`. */
export function buildTextKey(text: string): string {
  return normalizeSearchText(text)
    .replace(/[‘’]/g, "'")
    .replace(/\p{Pd}/gu, '-')
    .replace(/\.$/, '');
}

/** Splits `text` into lowercase words and numbers, without accents or punctuation. */
export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
}

/** Also ignores spaces and all punctuation. */
export function buildCompactKey(text: string): string {
  return splitWords(text).join('');
}
