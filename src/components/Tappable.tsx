import { useRef, useState, type KeyboardEvent, type ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { motion, size } from '@/theme/measures';
import { useLessMotion } from './motion';
import { useMeantPress } from './useMeantPress';
import { webOnly } from './webOnly';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** React would walk the whole tree to find that a repeated value changes nothing. */
function usePressed(): [boolean, (pressed: boolean) => void] {
  const [pressed, setPressed] = useState(false);
  const latest = useRef(false);
  const show = (now: boolean): void => {
    if (now !== latest.current) setPressed(now);
    latest.current = now;
  };
  return [pressed, show];
}

/** The base of every control: large enough for a thumb, and it shows the press. */
export function Tappable({ role = 'button', onPress, style, ...rest }: Props): ReactElement {
  const lessMotion = useLessMotion();
  const [pressed, showPressed] = usePressed();
  // A button that changes its name is another control. A checkbox only says how it stands.
  const press = useMeantPress(onPress, role === 'checkbox' ? '' : rest['aria-label']);

  // react-native-web answers the space bar only on buttons.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || role === 'button' || rest.disabled) return;
    event.preventDefault();
    if (!event.repeat) press();
  };

  return (
    <Pressable
      // VoiceOver has no trait for a tab.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      onPressIn={() => showPressed(true)}
      onPressOut={() => showPressed(false)}
      onPress={(event) => {
        // Its tick takes over from the pressed look, in the same frame.
        if (role === 'checkbox') showPressed(false);
        press(event);
      }}
      // Without this, VoiceOver's press would arrive as a touch.
      onAccessibilityTap={rest.disabled ? undefined : () => press()}
      style={[
        styles.target,
        style,
        pressed && styles.dimmed,
        pressed && !lessMotion && styles.pressed,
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
