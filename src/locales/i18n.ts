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
  cs: { name: 'Čeština', loadModule: () => require('./cs') },
  da: { name: 'Dansk', loadModule: () => require('./da') },
  de: { name: 'Deutsch', loadModule: () => require('./de') },
  en: { name: 'English', loadModule: () => require('./en') },
  es: { name: 'Español', loadModule: () => require('./es') },
  fr: { name: 'Français', loadModule: () => require('./fr') },
  it: { name: 'Italiano', loadModule: () => require('./it') },
  hu: { name: 'Magyar', loadModule: () => require('./hu') },
  nl: { name: 'Nederlands', loadModule: () => require('./nl') },
  nb: { name: 'Norsk bokmål', loadModule: () => require('./nb') },
  pl: { name: 'Polski', loadModule: () => require('./pl') },
  pt: { name: 'Português', loadModule: () => require('./pt') },
  fi: { name: 'Suomi', loadModule: () => require('./fi') },
  sv: { name: 'Svenska', loadModule: () => require('./sv') },
  el: { name: 'Ελληνικά', loadModule: () => require('./el') },
  ko: { name: '한국어', loadModule: () => require('./ko') },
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
