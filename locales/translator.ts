import { createInstance, type i18n } from 'i18next';
import { formatWhole } from '@/core/common/format';
import { en } from './en';
import { zh } from './zh';

export type Translations = typeof en;

/** Each in its own language, so that it can be found from the other. */
export const LANGUAGE_NAMES = { en: 'English', zh: '简体中文' } as const;

export type Language = keyof typeof LANGUAGE_NAMES;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    // A module runs when it is first used, so the start does not pay for the other language.
    resources: { [language]: { translation: language === 'zh' ? zh : en } },
    initAsync: false,
    // Nothing is ever rendered as HTML, so escaping would only garble names.
    interpolation: { escapeValue: false },
  });
  translator.services.formatter?.add('whole', formatWhole);
  return translator;
}
