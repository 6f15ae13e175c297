import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { StoredImage } from '@/components/journal/StoredImage';
import { common } from '@/components/layout';
import { copy } from '@/copy';
import type { Photo } from '@/domain/records';
import { motion, radius } from '@/theme/measures';

const MAX_ZOOM = 8;
const DOUBLE_TAP_ZOOM = 2.5;
const SPRING = motion.spring;

/** An offset that leaves no gap between the picture and its frame, along one side. */
function within(offset: number, picture: number, frame: number): number {
  'worklet';
  const slack = Math.max(0, picture - frame) / 2;
  return clamp(offset, -slack, slack);
}

/**
 * Fills its parent. Pinch or double-tap to zoom, then drag to pan. It must not lie in a scroll
 * view: on Android that would cancel a pinch.
 */
export function ZoomablePhoto({ photo }: { photo: Photo }): ReactElement {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const fit = Math.min(width / photo.width, height / photo.height);
  const fitted = { width: photo.width * fit, height: photo.height * fit };

  /** Where the picture goes at this scale, if a point of the frame is to stay where it is. */
  const zoomedAbout = (next: number, pointX: number, pointY: number): [number, number] => {
    'worklet';
    const grown = next / scale.get();
    return [
      within(x.get() * grown + (pointX - width / 2) * (1 - grown), fitted.width * next, width),
      within(y.get() * grown + (pointY - height / 2) * (1 - grown), fitted.height * next, height),
    ];
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const next = clamp(scale.get() * scaleChange, 1, MAX_ZOOM);
      const [toX, toY] = zoomedAbout(next, focalX, focalY);
      scale.set(next);
      x.set(toX);
      y.set(toY);
    })
    .onEnd(() => scheduleOnRN(setZoomed, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(zoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      x.set(within(x.get() + changeX, fitted.width * scale.get(), width));
      y.set(within(y.get() + changeY, fitted.height * scale.get(), height));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd((tap) => {
      const next = zoomed ? 1 : DOUBLE_TAP_ZOOM;
      const [toX, toY] = zoomedAbout(next, tap.x, tap.y);
      scale.set(withSpring(next, SPRING));
      x.set(withSpring(toX, SPRING));
      y.set(withSpring(toY, SPRING));
      scheduleOnRN(setZoomed, !zoomed);
    });

  const transform = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View
          collapsable={false}
          style={styles.frame}
          onLayout={(event) => setFrame(event.nativeEvent.layout)}
        >
          <Animated.View testID="zoomed" style={[common.fill, transform]}>
            <StoredImage
              fileName={photo.fileName}
              label={photo.caption ?? copy.photo.title}
              fit="contain"
              style={common.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.tile },
});
