import { AccessibilityInfo, Keyboard, type View } from 'react-native';

/** Puts the keyboard away and takes a screen reader to the view. Phones move on by themselves after. */
export function lendFocus(view: View): (() => void) | undefined {
  Keyboard.dismiss();
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  return undefined;
}
