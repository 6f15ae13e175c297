import { AccessibilityInfo, Keyboard, type View } from 'react-native';

/**
 * Puts the keyboard away and takes a screen reader to the view, a frame later: a new view's effects
 * run before its native view is mounted. Returns a function that calls it off.
 */
export function lendFocus(view: View): () => void {
  Keyboard.dismiss();
  const frame = requestAnimationFrame(() =>
    AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  );
  return () => cancelAnimationFrame(frame);
}
