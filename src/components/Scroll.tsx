import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/theme/measures';
import { webOnly } from './webOnly';

/** How much of the bottom edge the home bar and the floating tab bar cover. */
export function useCoveredBottom(): number {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + space.block + (inTabs ? size.tabBar + space.md : 0);
}

/** Lets the end of a list scroll clear of a toast. It stays when the toast goes, or the list would jump. */
export const ToastRoomContext = createContext(0);

type ScrollProps = Pick<
  ScrollViewProps,
  'keyboardShouldPersistTaps' | 'automaticallyAdjustKeyboardInsets'
> & { contentContainerStyle: ViewStyle };

/** For a list that scrolls by itself. */
export function useScrollProps(gutter: number = space.gutter): ScrollProps {
  return {
    keyboardShouldPersistTaps: 'handled',
    // iOS: makes room for the keyboard, and scrolls the focused field clear of it.
    automaticallyAdjustKeyboardInsets: true,
    contentContainerStyle: {
      paddingHorizontal: gutter,
      paddingTop: space.block,
      paddingBottom: useCoveredBottom() + useContext(ToastRoomContext),
    },
  };
}

/** Scrolls to a view. Of several that ask at once the first wins, and only it is answered `true`. */
export const ScrollToContext = createContext<(view: View) => boolean>(() => false);

interface Props extends Pick<ScrollViewProps, 'children' | 'onLayout' | 'onContentSizeChange'> {
  scrollRef?: RefObject<ScrollView | null>;
  gutter?: number;
  minHeight?: number;
}

/** A screen's content, in a column that scrolls. */
export function Scroll({ children, scrollRef, gutter, minHeight, ...rest }: Props): ReactElement {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(gutter);
  const ownRef = useRef<ScrollView>(null);
  const scroll = scrollRef ?? ownRef;
  const content = useRef<View>(null);
  const asked = useRef(false);

  const scrollTo = (view: View): boolean => {
    if (asked.current || !content.current) return false;
    asked.current = true;
    queueMicrotask(() => (asked.current = false));
    view.measureLayout(content.current, (_x, y) =>
      scroll.current?.scrollTo({ y: Math.max(0, y - space.block), animated: false }),
    );
    return true;
  };

  return (
    <ScrollView
      ref={scroll}
      {...scrollProps}
      {...rest}
      {...webOnly({ tabIndex: 0 })}
      contentContainerStyle={styles.tall}
    >
      <View
        ref={content}
        collapsable={false}
        style={[contentContainerStyle, styles.tall, styles.column, { minHeight }]}
      >
        <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ tall: { flexGrow: 1 }, column: { gap: space.block } });
