import type { TickChange } from '@/domain/ticks';
import { createStore } from '@/state/core/store';

/** Changes that show on screen while their writes wait, oldest first. */
export const tickOverlay = createStore<{ waiting: readonly TickChange[] }>(() => ({
  waiting: [],
}));
