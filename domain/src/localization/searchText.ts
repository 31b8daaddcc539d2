/** Removes case, diacritics and surrounding whitespace from `text`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Returns true if each word of `query` occurs in one of `fields`, ignoring case and diacritics. */
export function matchesSearchQuery(query: string, fields: readonly string[]): boolean {
  const searchableText = normalizeSearchText(fields.join(' '));
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => searchableText.includes(word));
}
