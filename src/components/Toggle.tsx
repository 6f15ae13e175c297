import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { haptics } from '@/device/haptics';
import { themed } from '@/theme/colors';
import { radius, size } from '@/theme/measures';
import { useSpring } from './motion';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Moves only when `value` does, so it never shows "on" while a permission is still in question. */
export function Toggle({ label, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const translateX = useSpring(value ? 20 : 0);
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={styles.target}
      onPress={() => {
        haptics.chose();
        onChange(!value);
      }}
    >
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  target: { justifyContent: 'center' },
  track: {
    width: size.switchTrack,
    padding: size.switchInset,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  on: { backgroundColor: colors.accent },
  thumb: {
    width: size.switchThumb,
    height: size.switchThumb,
    borderRadius: radius.pill,
    backgroundColor: colors.onAccent,
  },
}));
