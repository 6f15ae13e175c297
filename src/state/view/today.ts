// What Today shows at which hour.
import type { LocalTime } from '@/device/clock';
import { shiftDay } from '@/domain/dates';
import type { Day, Slot } from '@/domain/records';
import { useClock } from '@/state/core/clock';
import { createStore } from '@/state/core/store';
import { useSettings } from '@/state/records/settings';
import { show, usePickedDay } from './pickedDay';

const EVENING_FROM = 17;
const NIGHT_UNTIL = 4;

/** The date of the last start or return. When it changes, the Today tab opens. */
export const useVisit = createStore<{ on: Day }>(() => ({ on: useClock.getState().today }));

export function slotOfTheHour(): Slot {
  return useClock.getState().hour >= EVENING_FROM ? 'PM' : 'AM';
}

/** Yesterday, in the small hours when its evening routine may still be under way. */
export function lastNight({ hour, today }: LocalTime = useClock.getState()): Day | undefined {
  return hour < NIGHT_UNTIL ? shiftDay(today, -1) : undefined;
}

export function useLastNight(): Day | undefined {
  const onboardedOn = useSettings((state) => state.onboardedOn);
  return useClock((clock) => (clock.today === onboardedOn ? undefined : lastNight(clock)));
}

export function showEvening(day: Day): void {
  show('todayTab', { day, inView: { slot: 'PM' } });
}

export function showReminded(slot: Slot): void {
  show('todayTab', { inView: { slot, remindedAt: Date.now() } });
}

/** A reminder that was tapped `since` has done this already, with a routine of its own. */
export function showNow(since = Infinity): void {
  const { remindedAt = 0 } = usePickedDay.getState().todayTab.inView;
  if (remindedAt <= since) show('todayTab');
}
