import { createContext, use } from 'react';
import { PALETTES, type Palette } from '@/constants/palettes';

/** Nearly every component reads it, and a context costs far less than a subscription to the settings for each. */
export const PaletteContext = createContext<Palette>(PALETTES.dark.green);

export function usePalette(): Palette {
  return use(PaletteContext);
}
