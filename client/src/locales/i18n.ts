// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';

import type { Language } from '@bellpack/domain/localization/localizedText';
import { createInstance, type FlatNamespace, type i18n, type ParseKeys, type TFunction } from 'i18next';

import { englishResources } from './englishResources';
import { spanishResources } from './spanishResources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

type AllNamespaces = ['common', ...FlatNamespace[]];

/** A key with its namespace, such as `clubs:title`. */
export type TranslationKey = ParseKeys<AllNamespaces>;
export type Translator = TFunction<AllNamespaces>;

function createI18nInstance(language: Language, resources: typeof englishResources): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: resources },
    ns: Object.keys(resources),
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

// One instance for each language, so that the current language is a prop and not global state.
const instances: Record<Language, i18n> = {
  en: createI18nInstance('en', englishResources),
  es: createI18nInstance('es', spanishResources),
};

export function getI18nInstance(language: Language): i18n {
  return instances[language];
}

/** Returns a `t` function for every namespace. It also works outside React. */
export function getTranslator(language: Language): Translator {
  return instances[language].t;
}
