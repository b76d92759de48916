import type en from './en';

export type English = typeof en;

export type Translation = Record<string, Record<string, string>>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}
