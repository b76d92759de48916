// Hermes has no Intl.PluralRules; without it i18next would apply English plural rules.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '@/domain/settings';

import type { Translation } from './translation';

interface Locale {
  /** The language's name in that language. */
  name: string;
  loadModule(): { default: Translation };
}

/* eslint-disable @typescript-eslint/no-require-imports -- require defers evaluation until use. */
export const LOCALES: Record<Language, Locale> = {
  cs: { name: 'Čeština', loadModule: () => require('./en') },
  da: { name: 'Dansk', loadModule: () => require('./en') },
  de: { name: 'Deutsch', loadModule: () => require('./en') },
  en: { name: 'English', loadModule: () => require('./en') },
  es: { name: 'Español', loadModule: () => require('./en') },
  fr: { name: 'Français', loadModule: () => require('./en') },
  it: { name: 'Italiano', loadModule: () => require('./en') },
  hu: { name: 'Magyar', loadModule: () => require('./en') },
  nl: { name: 'Nederlands', loadModule: () => require('./en') },
  nb: { name: 'Norsk bokmål', loadModule: () => require('./en') },
  pl: { name: 'Polski', loadModule: () => require('./en') },
  pt: { name: 'Português', loadModule: () => require('./en') },
  fi: { name: 'Suomi', loadModule: () => require('./en') },
  sv: { name: 'Svenska', loadModule: () => require('./en') },
  el: { name: 'Ελληνικά', loadModule: () => require('./en') },
  ko: { name: '한국어', loadModule: () => require('./en') },
};
/* eslint-enable @typescript-eslint/no-require-imports */

export function activateLanguage(i18n: I18n, language: Language): void {
  if (i18n.language === language) return;
  i18n.addResourceBundle(language, 'translation', LOCALES[language].loadModule().default);
  void i18n.changeLanguage(language);
}

/** Returns an instance with no language; call activateLanguage before translating. */
export function createI18n(): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: {},
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
