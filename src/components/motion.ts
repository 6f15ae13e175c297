import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { motion } from '@/theme/measures';

export const LessMotionContext = createContext(false);

export function useLessMotion(): boolean {
  return useContext(LessMotionContext);
}

/** Follows the system's setting. The app's root passes it down. */
export function useSystemLessMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

/**
 * A value that springs to `target`, or jumps there under Reduce Motion. Android drops a press on a
 * control that the native driver is moving, so one that `carriesControls` is driven from here.
 */
export function useSpring(
  target: number,
  from = target,
  { carriesControls = false } = {},
): Animated.Value {
  const reduced = useLessMotion();
  const [value] = useState(() => new Animated.Value(reduced ? target : from));
  useEffect(() => {
    if (reduced) return value.setValue(target);
    const useNativeDriver = Platform.OS !== 'web' && !carriesControls;
    const animation = Animated.spring(value, {
      toValue: target,
      useNativeDriver,
      ...motion.spring,
    });
    animation.start();
    return () => animation.stop();
  }, [carriesControls, reduced, target, value]);
  return value;
}
