import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { announce } from '@/device/speech';
import { webOnly } from './webOnly';

/**
 * Has a screen reader say the text when it changes on the screen in front, and with `onArrival`
 * also when it first shows. A live region does that only in the browser, so give the view that
 * holds the text the props that this returns.
 */
export function useAnnouncement(text: string | undefined, onArrival = false): object {
  const navigation = useContext(NavigationContext);
  const said = useRef(onArrival ? undefined : text);
  useEffect(() => {
    const isNews = text !== said.current;
    said.current = text;
    if (text && isNews && navigation?.isFocused() !== false) announce(text);
  }, [text, navigation]);
  return webOnly({ 'aria-live': 'polite' });
}
