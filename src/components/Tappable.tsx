import type { KeyboardEvent, ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion, size } from '@/theme/measures';
import { useStillness } from './motion';
import { webOnly } from './webOnly';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and it shows the press. */
export function Tappable({ role = 'button', onPress, style, ...rest }: Props): ReactElement {
  const still = useStillness();

  // react-native-web answers the space bar only on buttons.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };

  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !still && styles.pressed,
      ]}
      // A phone holds the pressed look for a moment by itself.
      {...webOnly({ onKeyDown, delayPressOut: motion.pressHold })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target },
  dimmed: { opacity: 0.75 },
  pressed: { transform: [{ scale: motion.shrinkTo }] },
});
