import { createInstance, type i18n } from 'i18next';

import { type Language, LANGUAGES } from '../../contracts/common';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the first of the device's `languageTags` that the app supports, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  // `gsw` is Swiss German, whose speakers read German.
  const codes = languageTags.map((tag) => tag.split('-')[0]?.replace('gsw', 'de'));
  return codes.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';
}

export function createI18n(language: Language): i18n {
  // Hermes lacks Intl.PluralRules. For a language code without a region, i18next then applies
  // the one/other rule, which is correct for English and German.
  const instance = createInstance({
    lng: language,
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    showSupportNotice: false,
    // Values end in native text views, never in HTML.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
}
