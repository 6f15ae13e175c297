export const space = {
  hair: 1,
  tiny: 2,
  xs: 4,
  sm: 8,
  md: 12,
  inner: 14,
  block: 16,
  gutter: 20,
  wide: 24,
} as const;

export const radius = { tile: 14, choice: 18, card: 22, sheet: 28, dock: 32, pill: 999 } as const;

export const size = {
  target: 44,
  primaryButton: 56,
  segmented: 48,
  stepRow: 60,
  stepDot: 22,
  stepTile: 42,
  tick: 28,
  marker: 12,
  markerInset: 6,
  thumbnail: 84,
  tabBar: 66,
  /** The tab bar's dot, a sheet's handle and the progress bar. */
  thin: 4,
  switchTrack: 50,
  switchThumb: 24,
  switchInset: 3,
  noteField: 140,
  pickerList: 340,
  entryDot: 5,
  photoPreview: 300,
  /** Widths of text: a step's tag, a fact's label and the screen that its table needs, and the most for a hint and a headline. */
  line: { tag: 60, factLabel: 72, factTable: 350, hint: 260, headline: 300 },
  /** Keeps a phone's proportions on a tablet and in a desktop browser. */
  page: 560,
} as const;

export const iconSize = { fine: 14, small: 16, button: 18, plain: 20, tab: 22, large: 24 } as const;

export const stroke = { hairline: 1, control: 1.5, inset: 2 } as const;

export const motion = {
  shrinkTo: 0.98,
  pressHold: 60,
  spring: { damping: 22, stiffness: 140, mass: 1 },
  quick: 120,
} as const;

export const cardShadow = (color: string): string => `0px 9px 20px ${color}`;
