import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { common } from '@/components/layout';
import { motion, radius } from '@/theme/measures';

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;
const SPRING = motion.spring;

/** Pinch or double-tap to zoom, then drag to pan. The picture never leaves its frame. */
export function Zoomable({
  height,
  children,
}: {
  height: number;
  children: ReactNode;
}): ReactElement {
  const [width, setWidth] = useState(0);
  // Panning is off until then, so that a swipe on the picture scrolls the screen.
  const [zoomed, setZoomed] = useState(false);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const within = (offset: number, side: number): number => {
    'worklet';
    const slack = (side * Math.max(0, scale.get() - 1)) / 2;
    return clamp(offset, -slack, slack);
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const next = clamp(scale.get() * scaleChange, 1, MAX_ZOOM);
      const grown = next / scale.get();
      scale.set(next);
      // Keeps the point between the fingers where it is.
      x.set(within(x.get() * grown + (focalX - width / 2) * (1 - grown), width));
      y.set(within(y.get() * grown + (focalY - height / 2) * (1 - grown), height));
    })
    .onEnd(() => scheduleOnRN(setZoomed, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(zoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      x.set(within(x.get() + changeX, width));
      y.set(within(y.get() + changeY, height));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => {
      scale.set(withSpring(zoomed ? 1 : DOUBLE_TAP_ZOOM, SPRING));
      scheduleOnRN(setZoomed, !zoomed);
    });

  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: within(x.get(), width) },
      { translateY: within(y.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureHandlerRootView style={{ height }}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View
          collapsable={false}
          style={styles.frame}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <Animated.View testID="zoomed" style={[common.fill, transform]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.tile },
});
