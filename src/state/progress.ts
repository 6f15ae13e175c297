import type { JournalFilter, Month } from '@/domain/records';
import { createStore } from './store';

interface Progress {
  /** The earlier month that the calendar shows, or null to follow the clock. */
  month: Month | null;
  filter: JournalFilter;
}

/** Held outside the screen, so that it survives locking and each part redraws alone. */
export const useProgress = createStore<Progress>(() => ({ month: null, filter: 'all' }));
