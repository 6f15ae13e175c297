import { useEffect, useEffectEvent, useRef, useState, type ComponentProps } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';
import { useCoveredBottom, type Scroll } from '@/components/Scroll';
import { usePickedDay, wasTouchedSince } from '@/state/view/pickedDay';
import { slotOfTheHour } from '@/state/view/today';
import { space } from '@/theme/measures';

type Part = 'viewport' | 'above' | 'PM';

interface Reveal {
  scroll: ComponentProps<typeof Scroll>;
  measure: (part: Part, event: LayoutChangeEvent) => void;
}

/**
 * Brings the requested routine into view once it has been laid out. A PM routine that does not fit
 * is scrolled to its heading, with room added below so that the scroll cannot end in a row.
 */
export function useRevealSlot(): Reveal {
  const request = usePickedDay((picked) => picked.todayTab.inView);
  const covered = useCoveredBottom();
  const scrollRef = useRef<ScrollView>(null);
  const layouts = useRef<Partial<Record<Part, LayoutRectangle>>>({});
  const answered = useRef<typeof request>(null);
  const [stop, setStop] = useState<{ y: number; minHeight?: number }>();

  const reveal = (): void => {
    const { viewport, above, PM } = layouts.current;
    // Layouts arrive one by one, so the answer follows them until the user takes over.
    if (answered.current === request && wasTouchedSince(request)) return;
    if (!viewport?.height || !above || !PM?.height) return;
    answered.current = request;
    // The browser reports no layout for a view that has only moved.
    const top = above.y + above.height + space.block;
    const fits = top + PM.height + covered <= viewport.height;
    const y = top - space.sm;
    setStop(
      (request.slot ?? slotOfTheHour()) === 'AM' || fits
        ? { y: 0 }
        : { y, minHeight: y + viewport.height },
    );
  };

  // A frame later each time, so that a change of date, and then the room, has been laid out.
  const revealRequest = useEffectEvent(reveal);
  useEffect(() => inNextFrame(() => revealRequest()), [request]);
  useEffect(
    () => stop && inNextFrame(() => scrollRef.current?.scrollTo({ y: stop.y, animated: false })),
    [stop],
  );

  const measure: Reveal['measure'] = (part, event) => {
    layouts.current[part] = event.nativeEvent.layout;
    reveal();
  };
  return {
    scroll: {
      scrollRef,
      minHeight: stop?.minHeight,
      onLayout: (event) => measure('viewport', event),
    },
    measure,
  };
}

function inNextFrame(callback: () => void): () => void {
  const frame = requestAnimationFrame(callback);
  return () => cancelAnimationFrame(frame);
}
