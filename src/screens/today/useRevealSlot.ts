import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import type { Slot } from '@/domain/records';
import { useReveal } from '@/state/today';
import { space } from '@/theme/measures';

type OnLayout = (event: LayoutChangeEvent) => void;

interface Reveal {
  ref: RefObject<ScrollView | null>;
  measure: (part: Slot | 'viewport') => OnLayout;
}

/** Scrolls just far enough to bring the requested routine into view, once it has been laid out. */
export function useRevealSlot(bottomClearance: number): Reveal {
  const request = useReveal();
  const ref = useRef<ScrollView>(null);
  const layouts = useRef<Partial<Record<Slot | 'viewport', LayoutRectangle>>>({});
  const answered = useRef<typeof request>(null);

  const reveal = useCallback(() => {
    const { viewport, [request.slot]: section } = layouts.current;
    if (answered.current === request || !viewport?.height || !section?.height) return;
    answered.current = request;
    const overflow = section.y + section.height + bottomClearance - viewport.height;
    const y = request.slot === 'AM' ? 0 : Math.max(0, Math.min(overflow, section.y - space.block));
    ref.current?.scrollTo({ y, animated: false });
  }, [request, bottomClearance]);

  // A frame later, so that a change of date has been laid out first.
  useEffect(() => {
    const frame = requestAnimationFrame(reveal);
    return () => cancelAnimationFrame(frame);
  }, [reveal]);

  return {
    ref,
    measure: (part) => (event) => {
      layouts.current[part] = event.nativeEvent.layout;
      reveal();
    },
  };
}
