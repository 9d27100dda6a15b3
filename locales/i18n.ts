// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { ENGLISH_NAMESPACES } from '@/locales/en/namespaces';
import { SPANISH_NAMESPACES } from '@/locales/es/namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_NAMESPACES;
  }
}

const RESOURCES = { en: ENGLISH_NAMESPACES, es: SPANISH_NAMESPACES };

/** The first of the phone's preferred languages that the app has. */
export function selectLanguage(languageCodes: readonly (string | null)[]): string {
  return languageCodes.find((code) => code !== null && code in RESOURCES) ?? 'en';
}

export function createI18n(language: string): ReturnType<typeof createInstance> {
  const i18n = createInstance();
  void i18n.init({
    resources: RESOURCES,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // Text components never interpret markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
