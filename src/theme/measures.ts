export const space = { xs: 4, sm: 8, md: 12, block: 16, gutter: 20, wide: 24 } as const;

export const radius = { tile: 14, choice: 18, card: 22, sheet: 28, pill: 999 } as const;

export const size = {
  target: 44,
  primaryButton: 56,
  segmented: 48,
  stepRow: 60,
  stepDot: 22,
  stepTile: 42,
  tick: 28,
  marker: 12,
  thumbnail: 84,
  tabBar: 66,
  /** Keeps a phone's proportions on a tablet and in a desktop browser. */
  page: 560,
} as const;

export const motion = {
  pressScale: 0.98,
  spring: { damping: 22, stiffness: 140, mass: 1 },
  quick: 120,
  toast: 5000,
} as const;

export const cardShadow = (color: string): string => `0px 9px 20px ${color}`;
