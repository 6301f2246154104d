import type { Language } from '@/locales/translator';

/** In a browser, expo-localization also starts up the number formats, which takes a twentieth of a cold start. */
export function deviceLanguage(): Language {
  return navigator.language.startsWith('zh') ? 'zh' : 'en';
}
