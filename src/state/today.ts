import { shiftDay } from '@/domain/dates';
import type { Day, Slot } from '@/domain/records';
import { tally } from '@/domain/schedule';
import { syncClock, useChecklist, type Checklist } from './checklist';
import { selectItems } from './days';
import { useSettings } from './settings';
import { createStore } from './store';

const EVENING_FROM = 17;
const NIGHT_UNTIL = 4;

const slotForNow = (): Slot => (useChecklist.getState().hour >= EVENING_FROM ? 'PM' : 'AM');

/** The routine that Today should scroll to. Each new object is a new request. */
export const useReveal = createStore<{ slot: Slot; tappedAt?: number }>(() => ({
  slot: slotForNow(),
}));

/** Shows an earlier day on Today. Null, today or a later day follows the clock again. */
export function pickDay(day: Day | null): void {
  const today = syncClock();
  useChecklist.setState({ picked: day && day < today ? day : null });
}

/** Shows the current date at the routine of a tapped reminder. */
export function revealReminder(slot: Slot): void {
  pickDay(null);
  useReveal.setState({ slot, tappedAt: Date.now() }, true);
}

/** Shows the current date at the routine for this hour, unless a reminder brought the user back. */
export function revealAfterAbsence(leftAt: number): void {
  pickDay(null);
  const { tappedAt = 0 } = useReveal.getState();
  if (tappedAt <= leftAt) useReveal.setState({ slot: slotForNow() }, true);
}

export function selectIsSmallHours(state: Checklist): boolean {
  return state.hour < NIGHT_UNTIL && state.today !== useSettings.getState().onboardedOn;
}

export function selectLastNightUnfinished(state: Checklist): boolean {
  const { done, total } = tally(selectItems(state, shiftDay(state.today, -1), 'PM'));
  return done < total;
}
