import { en } from './en';
import { fr } from './fr';

/** English defines the keys. A key that French lacks is a type error. */
export const TRANSLATIONS = { en, fr } satisfies Record<string, typeof en>;

export type Language = keyof typeof TRANSLATIONS;

export function isLanguage(code: string | null): code is Language {
  return code !== null && code in TRANSLATIONS;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
