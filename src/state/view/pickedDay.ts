import { instant } from '@/device/clock';
import { isUnattended, type Instant } from '@/domain/absence';
import type { ChecklistView } from '@/domain/checklist';
import { isEditable } from '@/domain/dates';
import type { Day } from '@/domain/records';
import { syncClock, useClock, useToday } from '@/state/core/clock';
import { createStore } from '@/state/core/store';
import { withdraw } from '@/state/core/toast';

/** The day that the user opened on Today and in Day detail, or null to follow the clock. */
export const usePickedDay = createStore<Record<ChecklistView, Day | null>>(() => ({
  todayTab: null,
  dayDetail: null,
}));

let touchedAt: Instant = instant();

export function useShownDay(view: ChecklistView): Day {
  const today = useToday();
  return usePickedDay((picked) => picked[view]) ?? today;
}

/** Null or the current date follows the clock again. Only Day detail shows a later day. */
export function pickDay(view: ChecklistView, day: Day | null): void {
  const { today } = syncClock();
  const follows = day === null || day === today || (view === 'todayTab' && day > today);
  touchedAt = instant();
  // An offer to undo is about the day that is being left.
  withdraw(view);
  usePickedDay.setState({ [view]: follows ? null : day });
}

/** Goes back to today wherever a day that can be ticked is open. */
export function leaveEditableDays(): void {
  const { today } = useClock.getState();
  for (const view of ['todayTab', 'dayDetail'] as const) {
    const day = usePickedDay.getState()[view];
    if (day && isEditable(day, today)) usePickedDay.setState({ [view]: null });
  }
}

/** A touch that comes too late does not count: the tap that it begins must find the day left. */
export function noteTouch(): void {
  const now = instant();
  if (!isUnattended(touchedAt, now)) touchedAt = now;
}

export function leaveUnattendedDays(): void {
  if (isUnattended(touchedAt, instant())) leaveEditableDays();
}
