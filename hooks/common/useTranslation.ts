import type { TFunction } from 'i18next';
import { createContext, use } from 'react';
import type { Language } from '@/locales/translator';

export interface Translation {
  t: TFunction;
  language: Language;
}

/** Nearly every component reads it, and a context costs far less than a subscription to the translator for each. */
export const TranslationContext = createContext<Translation | null>(null);

export function useTranslation(): Translation {
  const translation = use(TranslationContext);
  if (!translation) throw new Error('Text can be translated only inside the AppShell.');
  return translation;
}
