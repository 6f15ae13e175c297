import type { ReactElement } from 'react';
import { Animated, I18nManager, View, type StyleProp, type ViewStyle } from 'react-native';
import { themed } from '@/theme/colors';
import { radius, size } from '@/theme/measures';
import { Stack } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  most: number;
  /** The filled part, from 0 to 1, where it moves by itself. */
  animated?: Animated.Value;
  style?: StyleProp<ViewStyle>;
}

export function Meter({ label, value, most, animated, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Stack
      accessible
      gap="sm"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={most}
      aria-valuenow={value}
      style={style}
    >
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <View style={styles.track}>
        <Animated.View
          style={[styles.bar, { transform: [{ scaleX: animated ?? value / most }] }]}
        />
      </View>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.hairline },
  bar: {
    height: size.thin,
    transformOrigin: I18nManager.isRTL ? 'right' : 'left',
    backgroundColor: colors.accent,
  },
}));
