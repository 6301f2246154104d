export type Theme = 'dark' | 'light';
export type GainColour = 'green' | 'red';

/** The colours that text and icons may take. Each keeps a contrast of 4.5 on every ground, and on its own tint. */
export const TONES = [
  'main',
  'supporting',
  'faint',
  'accent',
  'gain',
  'loss',
  'good',
  'danger',
  'warning',
  'information',
  'paid',
] as const;

export type Tone = (typeof TONES)[number];

export interface Palette extends Record<Tone, string> {
  theme: Theme;
  page: string;
  card: string;
  panel: string;
  hairline: string;
  brand: string;
  brandDeep: string;
  onBrand: string;
  /** The ground for a tag, tile or notice in each tone. */
  tints: Record<Tone, string>;
  /** A chart's line in each tone. */
  strokes: Record<Tone, string>;
}

const BRAND = { brand: '#14B8A6', brandDeep: '#0D9488', onBrand: '#000000' };

const THEMES: Record<Theme, Omit<Palette, 'gain' | 'loss' | 'tints' | 'strokes'>> = {
  dark: {
    theme: 'dark',
    ...BRAND,
    page: '#000000',
    card: '#1A1A1A',
    panel: '#242424',
    hairline: '#2A2A2A',
    main: '#FFFFFF',
    supporting: '#A0A0A0',
    faint: '#949494',
    accent: '#14B8A6',
    good: '#10B981',
    danger: '#F87171',
    warning: '#F59E0B',
    information: '#60A5FA',
    paid: '#A78BFA',
  },
  light: {
    theme: 'light',
    ...BRAND,
    page: '#F3F4F6',
    card: '#FFFFFF',
    panel: '#FFFFFF',
    hairline: '#E5E7EB',
    main: '#1A1A1A',
    supporting: '#4B5563',
    faint: '#555D6A',
    accent: '#0B645D',
    good: '#03674A',
    danger: '#AC1818',
    warning: '#8F400E',
    information: '#1D4BCE',
    paid: '#6D28D9',
  },
};

/** A line needs a contrast of only 3, and the light theme's text colours are too deep to tell two lines apart. */
const LIGHT_STROKES = { accent: '#0D9488', warning: '#D97706', information: '#2563EB', paid: '#A855F7' };

function coloursOf(theme: Theme, gainColour: GainColour): Omit<Palette, 'tints' | 'strokes'> {
  const { good, danger } = THEMES[theme];
  return {
    ...THEMES[theme],
    ...(gainColour === 'green' ? { gain: good, loss: danger } : { gain: danger, loss: good }),
  };
}

function paletteOf(theme: Theme, gainColour: GainColour): Palette {
  // Both themes tint with the bright hues, since the light theme's deep ones turn muddy.
  const bright = coloursOf('dark', gainColour);
  const tints = Object.fromEntries(TONES.map((tone) => [tone, tint(bright[tone])])) as Palette['tints'];
  const colours = coloursOf(theme, gainColour);
  return { ...colours, tints, strokes: theme === 'light' ? { ...colours, ...LIGHT_STROKES } : colours };
}

export const PALETTES: Record<Theme, Record<GainColour, Palette>> = {
  dark: { green: paletteOf('dark', 'green'), red: paletteOf('dark', 'red') },
  light: { green: paletteOf('light', 'green'), red: paletteOf('light', 'red') },
};

/** One for each fund of a mix. */
export const SLICE_COLOURS = [
  '#14B8A6',
  '#60A5FA',
  '#F59E0B',
  '#A78BFA',
  '#F472B6',
  '#84CC16',
  '#FB923C',
  '#22D3EE',
  '#94A3B8',
  '#E879F9',
];

/** The colour at 15%. */
export function tint(colour: string): string {
  return `${colour}26`;
}
