import { describe, expect, it } from 'vitest';

import { selectLanguage } from './localizedText';

describe('selectLanguage', () => {
  it.each(['es', 'es-MX', 'ES_us', ' es;q=0.8'])('reads the primary subtag of "%s"', (languageTag) => {
    expect(selectLanguage([languageTag])).toBe('es');
  });

  it('skips unsupported languages', () => {
    expect(selectLanguage(['fr-FR', 'es-MX', 'en-US'])).toBe('es');
  });

  it('falls back to English', () => {
    expect(selectLanguage(['fr-FR'])).toBe('en');
  });
});
