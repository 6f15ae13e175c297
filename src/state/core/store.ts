import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { queryClient } from './queries';

const resets: (() => void)[] = [];

/** A store that `resetStores` returns to its first state. */
export function createStore<State>(initial: () => State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(initial);
  resets.push(() => store.setState(initial(), true));
  return store;
}

/** Forgets all that is in memory, the answers to queries too. */
export function resetStores(): void {
  queryClient.clear();
  for (const reset of resets) reset();
}
