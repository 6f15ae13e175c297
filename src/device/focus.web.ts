import type { View } from 'react-native';

/** Moves the keyboard's focus to the view. Returns a function that gives it back. */
export function lendFocus(view: View): () => void {
  const lender = document.activeElement as HTMLElement | null;
  (view as unknown as HTMLElement).focus({ preventScroll: true });
  return () => lender?.focus({ preventScroll: true });
}
