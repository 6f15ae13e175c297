import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { DayStatus } from '@/domain/history';
import { themed, useColors, type Tone } from '@/theme/colors';
import { radius, size } from '@/theme/measures';

// Paths in a box of 12. A hole begins where the disc began.
const DISC = 'm6 0a6 6 0 1 1 0 12a6 6 0 1 1 0 -12z';
const HALF_HOLE = 'm0 1.5a4.5 4.5 0 0 1 0 9z';
const HOLE = 'm0 1.5a4.5 4.5 0 1 1 0 9a4.5 4.5 0 1 1 0 -9z';
const DASH = 'm2.5 5.25h7a0.75 0.75 0 0 1 0 1.5h-7a0.75 0.75 0 0 1 0 -1.5z';

/** The four differ in shape, so that none depends on colour. */
const LOOKS: Record<DayStatus, { path: string; tone: Tone }> = {
  full: { path: DISC, tone: 'accent' },
  partial: { path: DISC + HALF_HOLE, tone: 'accent' },
  none: { path: DISC + HOLE, tone: 'outline' },
  unscheduled: { path: DASH, tone: 'outline' },
};

export function Marker({ status }: { status: DayStatus }): ReactElement {
  const { path, tone } = LOOKS[status];
  return (
    <Svg aria-hidden width={size.marker} height={size.marker} viewBox="0 0 12 12">
      <Path d={path} fill={useColors()[tone]} fillRule="evenodd" />
    </Svg>
  );
}

/** Says that a day has a note or a photo. */
export function EntryDot(): ReactElement {
  return <View style={useStyles().dot} />;
}

const useStyles = themed((colors) => ({
  dot: {
    width: size.entryDot,
    height: size.entryDot,
    borderRadius: radius.pill,
    backgroundColor: colors.notice,
  },
}));
