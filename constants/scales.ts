export const space = { hair: 2, xs: 4, s: 8, m: 12, gutter: 16, l: 20, section: 24, xl: 32 } as const;

export const radius = { tag: 6, inner: 9, control: 12, card: 16, feature: 20, sheet: 28, round: 999 } as const;

export const size = {
  border: 1,
  dot: 8,
  bar: 12,
  tile: 40,
  target: 44,
  control: 48,
  avatar: 56,
  portrait: 80,
  tabBar: 60,
  figureColumn: 64,
  row: 72,
  shortInput: 104,
  shortChart: 104,
  lowChart: 140,
  mediumChart: 168,
  chart: 200,
  /** The widest that the app gets, in a desktop browser or on a tablet. */
  column: 480,
} as const;

export const iconSize = { small: 14, medium: 18, large: 22, feature: 44 } as const;

export const textStyles = {
  figure: { fontSize: 42, lineHeight: 50, fontWeight: '700', letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  feature: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  row: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  reading: { fontSize: 16, lineHeight: 27, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  note: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  fine: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export const motion = {
  usualMs: 250,
  slowMs: 400,
  pressedScale: 0.98,
  pressedOpacity: 0.75,
  disabledOpacity: 0.45,
} as const;
