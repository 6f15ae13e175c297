import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useToast, type ToastMessage } from '@/state/toast';
import { themed } from '@/theme/colors';
import { motion, radius, size, space } from '@/theme/measures';
import { useStillness } from './motion';
import { Text } from './Text';

function Bubble({ text, detail }: ToastMessage): ReactElement {
  return (
    <View role="alert" style={useStyles().bubble}>
      <Text variant="control" tone="page">
        {text}
      </Text>
      {detail && (
        <Text variant="small" tone="page">
          {detail}
        </Text>
      )}
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1, text2 }) => (text1 ? <Bubble text={text1} detail={text2} /> : null),
};

interface Props {
  /** Shows it this far from the bottom. Without it, it shows at the top, clear of any keyboard. */
  bottom?: number;
}

function Showing({ message, bottom }: Props & { message: ToastMessage }): ReactElement {
  const insets = useSafeAreaInsets();
  const still = useStillness();

  useEffect(() => {
    Toast.show({ text1: message.text, text2: message.detail, autoHide: false });
    AccessibilityInfo.announceForAccessibility([message.text, message.detail].join(' '));
  }, [message]);

  return (
    <View style={useStyles().layer}>
      <Toast
        config={config}
        swipeable={false}
        position={bottom ? 'bottom' : 'top'}
        bottomOffset={bottom}
        topOffset={insets.top + size.target + space.wide}
        animationConfig={{ type: 'timing', duration: still ? 0 : motion.quick }}
      />
    </View>
  );
}

/** Mounted by the screen in front, because an iOS modal would hide a host beneath it. */
export function ToastHost({ bottom }: Props): ReactElement | null {
  const message = useToast((state) => state.message);
  return message && <Showing message={message} bottom={bottom} />;
}

const useStyles = themed((colors) => ({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bubble: {
    pointerEvents: 'none',
    alignSelf: 'stretch',
    gap: space.xs,
    marginHorizontal: space.gutter,
    paddingHorizontal: space.block,
    paddingVertical: space.md,
    borderRadius: radius.choice,
    backgroundColor: colors.text,
  },
}));
