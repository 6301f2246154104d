import type { GainColour, Theme } from '@/constants/palettes';
import type { Period } from '@/core/funds/fund';
import type { WatchlistOrder } from '@/core/funds/watchlist';
import type { HoldingOrder } from '@/core/ledger/reports/holdingList';
import { deviceLanguage } from '@/lib/common/device/deviceLanguage';
import type { Language } from '@/locales/translator';
import { storedOnDevice } from '../common/storedOnDevice';

/** Null means that the user has not chosen, and gets what is usual for them. */
export interface Settings {
  theme: Theme;
  language: Language | null;
  gainColour: GainColour | null;
  hidesAmounts: boolean;
  homePeriod: Period;
  holdingOrder: HoldingOrder;
  watchlistOrder: WatchlistOrder;
}

export const useSettings = storedOnDevice<Settings>('settings', {
  theme: 'dark',
  language: null,
  gainColour: null,
  hidesAmounts: false,
  homePeriod: '3m',
  watchlistOrder: { by: 'added', isDescending: true },
  holdingOrder: { by: 'value', isDescending: true },
});

const DEVICE_LANGUAGE = deviceLanguage();

export function languageOf({ language }: Settings): Language {
  return language ?? DEVICE_LANGUAGE;
}

/** In China a rise is red. */
export function gainColourOf(settings: Settings): GainColour {
  return settings.gainColour ?? (languageOf(settings) === 'zh' ? 'red' : 'green');
}
