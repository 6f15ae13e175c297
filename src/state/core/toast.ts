import { createStore } from './store';

const LIFETIME_MS = 5000;
/** Long enough to read the message and then reach its button. */
const LIFETIME_WITH_ACTION_MS = 8000;

export interface ToastMessage {
  text: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
  /** What it is about, for `withdraw`. Without it, that is its text. */
  cause?: string;
}

interface Shown {
  message: ToastMessage | null;
  /** The screen that raised it is about to close, and it waits for the next one. */
  forNextScreen: boolean;
}

export const useToast = createStore<Shown>(() => ({ message: null, forNextScreen: false }));

let expiry: ReturnType<typeof setTimeout> | undefined;

export function clearToast(): void {
  clearTimeout(expiry);
  useToast.setState({ message: null, forNextScreen: false });
}

export function notify(message: ToastMessage, forNextScreen = false): void {
  clearTimeout(expiry);
  expiry = setTimeout(clearToast, message.action ? LIFETIME_WITH_ACTION_MS : LIFETIME_MS);
  useToast.setState({ message, forNextScreen });
}

/** For a screen that is about to close: says it on the screen that follows. */
export function tellNextScreen(text: string): void {
  notify({ text }, true);
}

/** Adds a line to the message with this text, if it is up. */
export function elaborate(text: string, detail: string): void {
  const { message } = useToast.getState();
  if (message?.text === text) useToast.setState({ message: { ...message, detail } });
}

/** Takes the message down if it is about this. */
export function withdraw(cause: string): void {
  const { message } = useToast.getState();
  if (message && (message.cause ?? message.text) === cause) clearToast();
}

/** A message belongs to one screen. `left` is the one that was up when this screen came in front. */
export function arriveAtScreen(left: ToastMessage | null): void {
  const { message, forNextScreen } = useToast.getState();
  if (forNextScreen) useToast.setState({ forNextScreen: false });
  else if (message && message === left) clearToast();
}
