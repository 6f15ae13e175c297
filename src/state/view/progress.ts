import { readFirstRecordDay } from '@/db/history';
import { monthOf } from '@/domain/dates';
import type { Day, JournalFilter, Month } from '@/domain/records';
import { useClock } from '@/state/core/clock';
import { useFreshRead, type Answer } from '@/state/core/queries';
import { createStore } from '@/state/core/store';

interface Progress {
  /** The earlier month that the calendar shows, or null to follow the clock. */
  month: Month | null;
  choosingMonth: boolean;
  filter: JournalFilter;
}

/** Held outside the screen, so that it survives locking and each part redraws alone. */
export const useProgress = createStore<Progress>(() => ({
  month: null,
  choosingMonth: false,
  filter: 'all',
}));

/** Null or the current month follows the clock again. */
export function showMonth(month: Month | null): void {
  useProgress.setState({
    month: month && month < monthOf(useClock.getState().today) ? month : null,
    choosingMonth: false,
  });
}

/** Ticks and entries both move it, so it is read each time that it is shown. */
export function useFirstRecordDay(): Answer<Day | null> {
  return useFreshRead(readFirstRecordDay);
}
