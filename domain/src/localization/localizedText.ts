import { z } from 'zod';

export const languageSchema = z.enum(['en', 'es']);
export type Language = z.infer<typeof languageSchema>;

export const DEFAULT_LANGUAGE: Language = 'en';

/** User-facing text in every supported language. */
export type LocalizedText = Record<Language, string>;

/** Returns the first supported language of `languageTags` (such as `es-MX`), or DEFAULT_LANGUAGE. */
export function selectLanguage(languageTags: readonly string[]): Language {
  for (const languageTag of languageTags) {
    const primarySubtag = languageTag.trim().toLowerCase().split(/[-_;]/)[0];
    const language = languageSchema.options.find((option) => option === primarySubtag);
    if (language) return language;
  }
  return DEFAULT_LANGUAGE;
}
