import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { GainColour, Theme } from '@/constants/palettes';
import { deviceLanguage } from '@/lib/deviceLanguage';
import { storeStorage } from '@/lib/deviceStorage';
import type { Language } from '@/locales/translator';

/** Null means that the user has not chosen, and gets what is usual for them. */
export interface Settings {
  theme: Theme;
  language: Language | null;
  gainColour: GainColour | null;
}

export const useSettings = create<Settings>()(
  persist((): Settings => ({ theme: 'dark', language: null, gainColour: null }), {
    name: 'settings',
    version: 1,
    storage: createJSONStorage(() => storeStorage),
    skipHydration: true,
  }),
);

const DEVICE_LANGUAGE = deviceLanguage();

export function languageOf({ language }: Settings): Language {
  return language ?? DEVICE_LANGUAGE;
}

/** In China a rise is red. */
export function gainColourOf(settings: Settings): GainColour {
  return settings.gainColour ?? (languageOf(settings) === 'zh' ? 'red' : 'green');
}
