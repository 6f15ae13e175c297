import { createContext, useContext, useId } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { isStray, type Press } from '@/domain/taps';
import { noteTouch } from '@/state/view/pickedDay';

export const BusyContext = createContext(false);

let last: Press | undefined;

function isMeant(control: string, event?: GestureResponderEvent): boolean {
  const native: { pageX?: number; pageY?: number; detail?: number } = event?.nativeEvent ?? {};
  const { pageX, pageY, detail } = native;
  // A keyboard's or a screen reader's press has no place, or in the browser no click count.
  if (!event || pageX === undefined || pageY === undefined || detail === 0) return true;
  const press = { control, at: event.timeStamp, x: pageX, y: pageY };
  if (last && isStray(press, last)) return false;
  last = press;
  return true;
}

/** Wraps a control's action so that neither the stray half of a double tap reaches it, nor a press on a busy screen. */
export function useMeantPress(
  onPress: () => void,
  name = '',
): (event?: GestureResponderEvent) => void {
  const control = useId() + name;
  const busy = useContext(BusyContext);
  return (event) => {
    if (busy || !isMeant(control, event)) return;
    noteTouch();
    onPress();
  };
}
