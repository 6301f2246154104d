import { getLocales } from 'expo-localization';
import type { Language } from '@/locales/translator';

export function deviceLanguage(): Language {
  return getLocales()[0]?.languageCode === 'zh' ? 'zh' : 'en';
}
