import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { DayStatus } from '@/domain/schedule';
import { useColors } from '@/theme/colors';

// Relative paths in a box of `size.marker`. A hole begins where the disc began.
const DISC = 'm6 0a6 6 0 1 1 0 12a6 6 0 1 1 0 -12z';
const HALF_HOLE = 'm0 1.5a4.5 4.5 0 0 1 0 9z';
const HOLE = 'm0 1.5a4.5 4.5 0 1 1 0 9a4.5 4.5 0 1 1 0 -9z';
const DASH = 'm2.5 5.25h7a0.75 0.75 0 0 1 0 1.5h-7a0.75 0.75 0 0 1 0 -1.5z';

const TONES = ['accent', 'outline'] as const;

/** The four differ in shape, so that none depends on colour. */
const LOOKS: Record<DayStatus, { path: string; tone: (typeof TONES)[number] }> = {
  full: { path: DISC, tone: 'accent' },
  partial: { path: DISC + HALF_HOLE, tone: 'accent' },
  none: { path: DISC + HOLE, tone: 'outline' },
  unscheduled: { path: DASH, tone: 'outline' },
};

/** A marker, by its top left corner. */
export interface Mark {
  status: DayStatus;
  x: number;
  y: number;
}

interface Props {
  marks: readonly Mark[];
  /** The parent's size. The drawing stretches to fill it, which takes up any rounding. */
  width: number;
  height: number;
}

/** Draws markers as one path for each colour, so that a full month costs as little as an empty one. */
export function Marks({ marks, width, height }: Props): ReactElement {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
    >
      {TONES.map((tone) => {
        const path = marks
          .filter(({ status }) => LOOKS[status].tone === tone)
          .map(({ status, x, y }) => `M${x} ${y}${LOOKS[status].path}`)
          .join('');
        return path ? <Path key={tone} d={path} fill={colors[tone]} fillRule="evenodd" /> : null;
      })}
    </Svg>
  );
}
