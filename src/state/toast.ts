import { createStore } from './store';

export interface ToastMessage {
  text: string;
  detail?: string;
}

/** Held here so that a message outlives the screen that caused it. */
export const useToast = createStore<{ message: ToastMessage | null }>(() => ({ message: null }));

export function notify(text: string, detail?: string): void {
  useToast.setState({ message: { text, detail } });
}

export function clearToast(): void {
  useToast.setState({ message: null });
}
