import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';
import Toast from 'react-native-toast-message';
import { arriveAtScreen, clearToast, useToast, type ToastMessage } from '@/state/core/toast';
import { themed } from '@/theme/colors';
import { motion, radius, size, space } from '@/theme/measures';
import { useAnnouncement } from './announce';
import { Stack } from './layout';
import { useLessMotion } from './motion';
import { Tappable } from './Tappable';
import { Text } from './Text';

type BubbleProps = Pick<ViewProps, 'onLayout'> & { message: ToastMessage };

function Bubble({ message: { text, detail, action }, onLayout }: BubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bubble} onLayout={onLayout}>
      <Stack role="alert" gap="xs" style={styles.words}>
        <Text variant="control" tone="page">
          {text}
        </Text>
        {detail && (
          <Text variant="small" tone="page">
            {detail}
          </Text>
        )}
      </Stack>
      {action && (
        <Tappable
          aria-label={action.label}
          style={styles.action}
          onPress={() => {
            clearToast();
            action.onPress();
          }}
        >
          <Text variant="control" tone="wash">
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

interface Props {
  /** The room to leave under it, for the bars. */
  below: number;
}

/** It takes its room from the foot of the content, so it covers nothing and moves no row. */
function Strip({ message, below }: Props & { message: ToastMessage }): ReactElement {
  const styles = useStyles();
  const lessMotion = useLessMotion();
  const [height, setHeight] = useState<number>(size.target);
  useAnnouncement([message.text, message.detail].filter(Boolean).join(' '), true);

  useEffect(() => {
    Keyboard.dismiss();
    Toast.show({ autoHide: false });
  }, [message]);

  const bubble = (
    <Bubble message={message} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />
  );
  return (
    <View style={[styles.strip, { height, marginBottom: below }]}>
      <Toast
        config={{ success: () => bubble }}
        swipeable={false}
        topOffset={0}
        animationConfig={{ type: 'timing', duration: lessMotion ? 0 : motion.quick }}
      />
    </View>
  );
}

/** Mounted by the screen in front. The message and its lifetime are the store's. */
export function ToastHost({ below }: Props): ReactElement | null {
  const message = useToast((state) => (state.forNextScreen ? null : state.message));
  const [left] = useState(message);
  useEffect(() => arriveAtScreen(left), [left]);
  return message && message !== left ? <Strip message={message} below={below} /> : null;
}

const useStyles = themed((colors) => ({
  strip: { marginTop: space.sm, overflow: 'hidden' },
  bubble: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.gutter,
    borderRadius: radius.choice,
    backgroundColor: colors.text,
  },
  words: { flex: 1, paddingHorizontal: space.block, paddingVertical: space.md },
  action: { justifyContent: 'center', paddingHorizontal: space.block },
}));
