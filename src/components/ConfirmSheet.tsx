import { useEffect, useRef, type ReactElement } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { lendFocus } from '@/device/focus';
import { themed } from '@/theme/colors';
import { radius, size, space } from '@/theme/measures';
import { Button } from './Button';
import { common } from './layout';
import { useSpring } from './motion';
import { Text } from './Text';
import { useMeantPress } from './useMeantPress';
import { webOnly } from './webOnly';

export interface Question {
  title: string;
  body: string;
  confirm: string;
}

interface Props extends Question {
  dismiss: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Drawn inside its screen, not as a native modal, so that both can close at the same moment. */
export function ConfirmSheet(props: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useSpring(0, 80, { carriesControls: true });
  const pressScrim = useMeantPress(props.onDismiss);
  const question = useRef<View>(null);
  useEffect(() => (question.current ? lendFocus(question.current) : undefined), []);

  return (
    <View role="dialog" aria-modal aria-label={props.title} style={styles.scrim}>
      <Pressable aria-hidden tabIndex={-1} style={common.fill} onPress={pressScrim} />
      <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]}>
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.wide }]}
        >
          <View style={styles.handle} />
          <View ref={question} accessible {...webOnly({ tabIndex: -1 })} style={styles.question}>
            <Text variant="sheet" heading={1}>
              {props.title}
            </Text>
            <Text tone="secondary">{props.body}</Text>
          </View>
          <Button kind="destructive" label={props.confirm} onPress={props.onConfirm} />
          <Button label={props.dismiss} onPress={props.onDismiss} />
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '88%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.gutter, paddingTop: space.md },
  question: { gap: space.md, outlineWidth: 0, outlineStyle: 'solid' },
  handle: {
    alignSelf: 'center',
    width: size.target,
    height: size.thin,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
}));
