import { DEFAULT_LANGUAGE, type Language } from '@bellpack/domain/localization/localizedText';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { I18nextProvider } from 'react-i18next';

import { getI18nInstance } from '../locales/i18n';

const LanguageContext = createContext<Language>(DEFAULT_LANGUAGE);

interface LanguageProviderProps {
  language: Language;
  children: ReactNode;
}

export function LanguageProvider({ language, children }: LanguageProviderProps): ReactElement {
  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={getI18nInstance(language)}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}
