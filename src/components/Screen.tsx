import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { copy } from '@/copy';
import { themed } from '@/theme/colors';
import { size, space } from '@/theme/measures';
import { IconButton } from './Button';
import { common } from './layout';
import { ToastHost } from './ToastHost';
import { webOnly } from './webOnly';

interface Props {
  children: ReactNode;
  /** Stays above the content, where no keyboard can cover it. */
  top?: ReactNode;
  /** Stays below the content. */
  footer?: ReactNode;
  sheet?: ReactNode;
  /** The child is a list that scrolls by itself, and takes `useScrollProps()`. */
  list?: boolean;
  gutter?: number;
  scroll?: Pick<ScrollViewProps, 'onLayout'> & { ref: Ref<ScrollView> };
}

function useInTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** How much of the bottom edge the home bar and the floating tab bar cover. */
export function useCoveredBottom(): number {
  const inTabs = useInTabs();
  return useSafeAreaInsets().bottom + space.block + (inTabs ? size.tabBar + space.md : 0);
}

type ScrollProps = Pick<
  ScrollViewProps,
  'keyboardShouldPersistTaps' | 'automaticallyAdjustKeyboardInsets'
> & { contentContainerStyle: ViewStyle };

export function useScrollProps(gutter: number = space.gutter): ScrollProps {
  return {
    keyboardShouldPersistTaps: 'handled',
    // iOS: makes room for the keyboard, and scrolls the focused field clear of it.
    automaticallyAdjustKeyboardInsets: true,
    contentContainerStyle: {
      paddingHorizontal: gutter,
      paddingTop: space.block,
      paddingBottom: useCoveredBottom(),
    },
  };
}

export function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton label={copy.back} icon="chevron-back" onPress={navigation.goBack} />;
}

/** The frame of every screen: safe areas, scrolling, the keyboard, toasts and sheets. */
export function Screen(props: Props): ReactElement {
  const { children, top, footer, sheet, list, gutter = space.gutter, scroll } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const inTabs = useInTabs();
  const clearance = useCoveredBottom();
  const { contentContainerStyle, ...scrollProps } = useScrollProps(gutter);
  const sides = { paddingHorizontal: gutter };

  return (
    <View role="main" style={[styles.page, { paddingTop: insets.top }]}>
      <KeyboardAvoidingView
        // Android is edge to edge, so its keyboard does not resize the window.
        behavior={Platform.OS === 'android' ? 'padding' : undefined}
        style={common.fill}
        aria-hidden={!!sheet}
        {...webOnly({ inert: !!sheet })}
      >
        {top && <View style={[styles.top, sides]}>{top}</View>}
        {list ? (
          children
        ) : (
          <ScrollView
            {...scrollProps}
            {...scroll}
            {...webOnly({ tabIndex: 0 })}
            contentContainerStyle={[contentContainerStyle, styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View style={[styles.footer, sides, { paddingBottom: insets.bottom + space.wide }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      {sheet}
      {focused && <ToastHost bottom={inTabs ? clearance : undefined} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  top: { paddingTop: space.md, paddingBottom: space.xs },
  content: { flexGrow: 1, gap: space.block },
  footer: { paddingTop: space.sm },
}));
