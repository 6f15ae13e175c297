import { shiftDay } from '@/domain/dates';
import type { Slot } from '@/domain/records';
import { useClock } from '@/state/core/clock';
import { createStore } from '@/state/core/store';
import { useSettings } from '@/state/records/settings';
import { pickDay } from './pickedDay';

const EVENING_FROM = 17;
const NIGHT_UNTIL = 4;

const slotForNow = (): Slot => (useClock.getState().hour >= EVENING_FROM ? 'PM' : 'AM');

/** The routine that Today should scroll to. Each new object is a new request. */
export const useReveal = createStore<{ slot: Slot; tappedAt?: number }>(() => ({
  slot: slotForNow(),
}));

/** Shows the current date at the routine of a tapped reminder. */
export function revealReminder(slot: Slot): void {
  pickDay('todayTab', null);
  useReveal.setState({ slot, tappedAt: Date.now() }, true);
}

/** Shows the current date at the routine for this hour, unless a reminder was tapped `since`. */
export function revealNow(since: number): void {
  pickDay('todayTab', null);
  const { tappedAt = 0 } = useReveal.getState();
  if (tappedAt <= since) useReveal.setState({ slot: slotForNow() }, true);
}

export function revealLastNight(): void {
  pickDay('todayTab', shiftDay(useClock.getState().today, -1));
  useReveal.setState({ slot: 'PM' }, true);
}

/** After midnight, when last night's routine may still be under way. */
export function useIsSmallHours(): boolean {
  const onboardedOn = useSettings((state) => state.onboardedOn);
  return useClock(({ hour, today }) => hour < NIGHT_UNTIL && today !== onboardedOn);
}
