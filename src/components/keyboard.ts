import { useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

function subscribe(onChange: () => void): () => void {
  const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, onChange),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

const height = (): number => (Platform.OS === 'android' && Keyboard.metrics()?.height) || 0;

/**
 * Android is edge to edge, so its keyboard does not resize the window. KeyboardAvoidingView would
 * miss a keyboard that is up before the screen opens. The height leaves out the navigation bar.
 */
export function useKeyboardRoom(): number {
  const keyboard = useSyncExternalStore(subscribe, height);
  const { bottom } = useSafeAreaInsets();
  return keyboard && keyboard + bottom;
}
