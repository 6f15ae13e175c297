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
  const ref = useCallback((view: View | null) => {
    if (view) setSize(view.getBoundingClientRect());
  }, []);
  return [size, { ref, onLayout: (event) => setSize(event.nativeEvent.layout) }];
}
