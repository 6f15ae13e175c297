import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { copy } from '@/copy';
import { noteTouch } from '@/state/view/pickedDay';
import { themed } from '@/theme/colors';
import { space } from '@/theme/measures';
import { IconButton } from './Button';
import { useKeyboardRoom } from './keyboard';
import { common } from './layout';
import { Scroll, ToastRoomContext, useCoveredBottom } from './Scroll';
import { ToastHost } from './ToastHost';
import { BusyContext } from './useMeantPress';
import { webOnly } from './webOnly';

interface Props {
  children: ReactNode;
  /** Stays above the content, where no keyboard can cover it. */
  top?: ReactNode;
  /** Stays below the content. */
  footer?: ReactNode;
  sheet?: ReactNode;
  gutter?: number;
  /** While it is, no control answers a press. */
  busy?: boolean;
}

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton label={copy.back} icon="chevron-back" onPress={navigation.goBack} />;
}

/** Sees every touch, scrolling too, and takes none. */
function watchTouch(): boolean {
  noteTouch();
  return false;
}

/** The frame of every screen: safe areas, the keyboard, toasts and sheets. */
export function Frame({
  children,
  top,
  footer,
  sheet,
  gutter = space.gutter,
  busy = false,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const covered = useCoveredBottom();
  const keyboard = useKeyboardRoom();
  const [toastRoom, setToastRoom] = useState(0);
  const sides = { paddingHorizontal: gutter };

  return (
    <View
      role="main"
      style={[styles.page, { paddingTop: insets.top }]}
      onStartShouldSetResponderCapture={watchTouch}
    >
      <BusyContext value={busy}>
        <View
          testID="frame"
          style={[common.fill, { paddingBottom: keyboard }]}
          aria-hidden={!!sheet}
          {...webOnly({ inert: !!sheet })}
        >
          {top && <View style={[styles.top, sides]}>{top}</View>}
          <View style={common.fill}>
            <ToastRoomContext value={toastRoom}>{children}</ToastRoomContext>
            {focused && (
              <ToastHost
                below={footer ? 0 : covered}
                onRoom={(room) => setToastRoom((most) => Math.max(most, room))}
              />
            )}
          </View>
          {footer && (
            <View style={[styles.footer, sides, { paddingBottom: insets.bottom + space.wide }]}>
              {footer}
            </View>
          )}
        </View>
        {sheet}
      </BusyContext>
    </View>
  );
}

/** A frame around a column that scrolls. */
export function Screen({ children, ...frame }: Props): ReactElement {
  return (
    <Frame {...frame}>
      <Scroll gutter={frame.gutter}>{children}</Scroll>
    </Frame>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  top: { paddingTop: space.md, paddingBottom: space.xs },
  footer: { paddingTop: space.sm },
}));
