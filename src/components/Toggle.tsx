import type { ReactElement } from 'react';
import { Animated, I18nManager, View } from 'react-native';
import { haptics } from '@/device/haptics';
import { themed } from '@/theme/colors';
import { radius, size } from '@/theme/measures';
import { Card, common, Row } from './layout';
import { useSpring } from './motion';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TRAVEL = size.switchTrack - size.switchThumb - 2 * size.switchInset;

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** Moves only when `value` does, so it never shows "on" while a permission is still in question. */
export function Toggle({ label, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  // Transforms are not mirrored with the layout.
  const translateX = useSpring(value ? (I18nManager.isRTL ? -TRAVEL : TRAVEL) : 0);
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

export function ToggleCard({ hint, ...toggle }: Props & { hint: string }): ReactElement {
  return (
    <Card gap="xs">
      <Row>
        <Text variant="strong" style={common.fill}>
          {toggle.label}
        </Text>
        <Toggle {...toggle} />
      </Row>
      <Text variant="small" tone="secondary">
        {hint}
      </Text>
    </Card>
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
