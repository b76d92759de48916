import { type Language, LANGUAGES } from '@/domain/settings';

import en from './en';
import { LOCALES } from './i18n';

const PLURAL_SUFFIX = /_(zero|one|few|many|other)$/;
const NativePluralRules = Intl.PluralRules;

function flattenTranslation(translation: object): Record<string, string> {
  return Object.fromEntries(
    Object.entries(translation).flatMap(([group, texts]) =>
      Object.entries<string>(texts).map(([key, text]) => [`${group}.${key}`, text]),
    ),
  );
}

function getPlaceholders(text: string): string[] {
  return (text.match(/{{.*?}}/g) ?? []).sort();
}

/** Returns "other" and every form that a whole number selects. */
function getPluralForms(language: Language): string[] {
  const rules = new NativePluralRules(language);
  return [...new Set(['other', ...Array.from({ length: 200 }, (_, count) => rules.select(count))])];
}

/** Loads the modules afresh with no built-in Intl.PluralRules, as on Hermes. */
function createHermesI18n(language: Language) {
  jest.resetModules();
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { createI18n, activateLanguage } = jest.requireActual<typeof import('./i18n')>('./i18n');
  const i18n = createI18n();
  activateLanguage(i18n, language);
  return i18n;
}

const englishTexts = flattenTranslation(en);

afterEach(() => Object.assign(Intl, { PluralRules: NativePluralRules }));

describe.each(LANGUAGES)('%s', (language) => {
  const texts = flattenTranslation(LOCALES[language].loadModule().default);

  it('has exactly the keys of English, with the plural forms of the language', () => {
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? getPluralForms(language).map((form) => key.replace(PLURAL_SUFFIX, `_${form}`))
        : key,
    );
    // i18next accepts an optional _zero form in every language.
    expect(
      Object.keys(texts)
        .filter((key) => !key.endsWith('_zero'))
        .sort(),
    ).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the placeholders of English and no empty text', () => {
    const invalidKeys = Object.entries(texts).filter(([key, text]) => {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
      return (
        text.trim() === '' || getPlaceholders(text).join() !== getPlaceholders(englishText).join()
      );
    });
    expect(invalidKeys).toEqual([]);
  });

  it('registers its dayjs locale', () => {
    createHermesI18n(language);
    expect(jest.requireActual('dayjs')().locale(language).locale()).toBe(language);
  });
});

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s leaves no sentence in English',
  (language) => {
    const entries = Object.entries(flattenTranslation(LOCALES[language].loadModule().default));
    expect(
      entries.filter(([key, text]) => text === englishTexts[key] && /\w+ [a-z]{3,} \w+/.test(text)),
    ).toEqual([]);
  },
);

it.each([
  ['pl', ['1 mecz', '2 mecze', '5 meczów', '12 meczów', '22 mecze']],
  ['cs', ['1 zápas', '2 zápasy', '5 zápasů', '12 zápasů', '22 zápasů']],
] as const)(
  'selects %s plurals without the built-in Intl.PluralRules',
  (language, expectedTexts) => {
    const i18n = createHermesI18n(language);
    expect(Intl.PluralRules).not.toBe(NativePluralRules);
    expect([1, 2, 5, 12, 22].map((count) => i18n.t('common.matchCount', { count }))).toEqual(
      expectedTexts,
    );
  },
);

it('evaluates only the active language', () => {
  const evaluatedLanguages: Language[] = [];
  for (const language of LANGUAGES) {
    jest.doMock(`./${language}`, () => {
      evaluatedLanguages.push(language);
      return jest.requireActual(`./${language}`);
    });
  }
  createHermesI18n('de');
  expect(evaluatedLanguages).toEqual(['de']);
});
