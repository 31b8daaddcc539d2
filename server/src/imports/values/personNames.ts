import { splitList } from './cleanText';

const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|ph\.?d|ed\.?d)\.?$/i;

/** Converts "Last, First" to "First Last". Other names, "Sam Lee, Jr." included, stay as written. */
export function formatPersonName(text: string): string {
  if (!text.includes(',')) return text;
  const parts = splitList(text, ',');
  const suffixes = parts.filter((part) => SUFFIX_PATTERN.test(part));
  const [lastName, firstName, ...otherParts] = parts.filter((part) => !SUFFIX_PATTERN.test(part));
  if (firstName === undefined || otherParts.length > 0) return text;
  return [firstName, lastName, ...suffixes].join(' ');
}

/** "Ann Okafor, Bo Li" and "De Leon, Ana Maria" have the same shape, so both stay as written. */
export function splitTeacherNames(text: string): string[] {
  if (/^(tb[ad]|n\/a|none|-+)$/i.test(text)) return [];
  return splitList(text, /[;/&|]| and /).map((name) =>
    /\S \S+, ?\S+ [^\s.]{2}/.test(name) ? name : formatPersonName(name),
  );
}
