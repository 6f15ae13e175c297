import type { History, SavedTick } from '@/domain/history';
import { createStore } from '@/state/core/store';

interface Overlay {
  /** Ticks that show on screen while their writes wait, oldest first. */
  waiting: readonly SavedTick[];
  /** Steps that only a tick put on their day. They stay listed, so that a slip can be undone. */
  unticked: readonly SavedTick[];
}

export const useTickOverlay = createStore<Overlay>(() => ({ waiting: [], unticked: [] }));

/** Of a step's ticks on one day the last counts: a saved one beats `unticked`, and `waiting` both. */
export function withOverlay(
  history: History,
  unticked: Overlay['unticked'],
  waiting: Overlay['waiting'],
): History {
  const ticks = { ...history.ticks };
  for (const tick of unticked) ticks[tick.date] = [tick, ...(ticks[tick.date] ?? [])];
  for (const tick of waiting) ticks[tick.date] = [...(ticks[tick.date] ?? []), tick];
  return { ...history, ticks };
}
