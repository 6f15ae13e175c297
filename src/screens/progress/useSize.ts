import { useCallback, useState, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

type Measuring = Pick<ViewProps, 'onLayout'> & { ref: Ref<View> };

/** The size of the view that takes these props, known before its first frame is painted. */
export function useSize(): [Size | undefined, Measuring] {
  const [size, setSize] = useState<Size>();
  const remember = useCallback(({ width, height }: Size) => {
    // In the browser, a screen out of view measures as nothing.
    if (width > 0) setSize({ width, height });
  }, []);
  const ref = useCallback(
    (view: View | null) => {
      if (view) remember(view.getBoundingClientRect());
    },
    [remember],
  );
  return [size, { ref, onLayout: (event) => remember(event.nativeEvent.layout) }];
}
