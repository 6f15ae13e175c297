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
  /** Reports how much it hides above that. */
  onRoom: (room: number) => void;
}

/** The content ends at its top edge but keeps its size, so that no row moves as it comes or goes. */
function Strip({ message, below, onRoom }: Props & { message: ToastMessage }): ReactElement {
  const styles = useStyles();
  const lessMotion = useLessMotion();
  const [height, setHeight] = useState<number>(size.target);
  useAnnouncement([message.text, message.detail].filter(Boolean).join(' '), true);

  useEffect(() => {
    Keyboard.dismiss();
    Toast.show({ autoHide: false });
  }, [message]);

  useEffect(() => onRoom(height + space.sm), [height, onRoom]);

  const bubble = (
    <Bubble message={message} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />
  );
  return (
    <View style={[styles.strip, { height: space.sm + height + below }]}>
      <Toast
        config={{ success: () => bubble }}
        swipeable={false}
        topOffset={space.sm}
        animationConfig={{ type: 'timing', duration: lessMotion ? 0 : motion.quick }}
      />
    </View>
  );
}

/** Mounted by the screen in front. The message and its lifetime are the store's. */
export function ToastHost(props: Props): ReactElement | null {
  const message = useToast((state) => (state.forNextScreen ? null : state.message));
  const [left] = useState(message);
  useEffect(() => arriveAtScreen(left), [left]);
  return message && message !== left ? <Strip message={message} {...props} /> : null;
}

const useStyles = themed((colors) => ({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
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
