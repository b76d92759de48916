import type en from './en';

type English = typeof en;
type PluralStem<Key> = Key extends `${infer Stem}_other` ? Stem : never;

type Group<Keys extends PropertyKey> = Record<Exclude<Keys, `${string}_one`>, string> &
  Partial<Record<`${PluralStem<Keys>}_${'zero' | 'one' | 'few' | 'many'}`, string>>;

/** Every key of English. Which plural forms a language needs is checked by locales.test.ts. */
export type Translation = { [Name in keyof English]: Group<keyof English[Name]> };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}
