// Hermes has no Intl.PluralRules; without the polyfill, French treats zero as plural.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import en from './en.json';
import fr from './fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language, so it is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
};

function isLanguage(value: string | undefined): value is Language {
  return LANGUAGES.some(language => language === value);
}

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  return languageTags.map(tag => tag.split('-')[0]).find(isLanguage) ?? 'en';
}

/** The instance is usable on return, because the resources are bundled. */
export function createI18n(language: Language): I18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, fr: { translation: fr } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
