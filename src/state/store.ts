import { create, type StoreApi, type UseBoundStore } from 'zustand';

const resets: (() => void)[] = [];

/** A store that `resetStores` returns to its first state. */
export function createStore<State>(initial: () => State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(initial);
  resets.push(() => store.setState(initial(), true));
  return store;
}

export function resetStores(): void {
  for (const reset of resets) reset();
}
