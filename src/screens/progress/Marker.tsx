import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { DayStatus } from '@/domain/schedule';
import { useColors, type Tone } from '@/theme/colors';
import { size } from '@/theme/measures';

const DISC = 'M6 0A6 6 0 1 1 6 12A6 6 0 1 1 6 0Z';
const HALF_HOLE = 'M6 1.5A4.5 4.5 0 0 1 6 10.5Z';
const HOLE = 'M6 1.5A4.5 4.5 0 1 1 6 10.5A4.5 4.5 0 1 1 6 1.5Z';
const DASH = 'M2.5 5.25H9.5A0.75 0.75 0 0 1 9.5 6.75H2.5A0.75 0.75 0 0 1 2.5 5.25Z';

/** The four differ in shape, so that none depends on colour. Each is one path, which is cheap. */
const MARKS: Record<DayStatus, { path: string; tone: Tone }> = {
  full: { path: DISC, tone: 'accent' },
  partial: { path: DISC + HALF_HOLE, tone: 'accent' },
  none: { path: DISC + HOLE, tone: 'outline' },
  unscheduled: { path: DASH, tone: 'outline' },
};

export const Marker = memo(function Marker({ status }: { status: DayStatus }): ReactElement {
  const { path, tone } = MARKS[status];
  return (
    <Svg aria-hidden width={size.marker} height={size.marker} viewBox="0 0 12 12">
      <Path d={path} fill={useColors()[tone]} fillRule="evenodd" />
    </Svg>
  );
});
