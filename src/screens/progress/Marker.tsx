import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { DayStatus } from '@/domain/schedule';
import { useColors } from '@/theme/colors';
import { size } from '@/theme/measures';

/** The four differ in shape, so that none depends on colour. */
export const Marker = memo(function Marker({ status }: { status: DayStatus }): ReactElement {
  const { accent, outline } = useColors();
  return (
    <Svg aria-hidden width={size.marker} height={size.marker} viewBox="0 0 12 12">
      {status === 'unscheduled' ? (
        <Path d="M2.5 6h7" stroke={outline} strokeWidth={1.5} strokeLinecap="round" />
      ) : (
        <Circle
          cx={6}
          cy={6}
          r={5.25}
          strokeWidth={1.5}
          stroke={status === 'none' ? outline : accent}
          fill={status === 'full' ? accent : 'none'}
        />
      )}
      {status === 'partial' && <Path d="M6 1a5 5 0 0 0 0 10z" fill={accent} />}
    </Svg>
  );
});
