import { PALETTES, type Palette } from '@/constants/palettes';
import { gainColourOf, useSettings } from '@/stores/user/settings';

export function usePalette(): Palette {
  return useSettings((settings) => PALETTES[settings.theme][gainColourOf(settings)]);
}
