import { instant } from '@/device/clock';
import { isUnattended, type Instant } from '@/domain/absence';
import type { ChecklistView } from '@/domain/checklist';
import { isEditable } from '@/domain/dates';
import type { Day, Slot } from '@/domain/records';
import { syncClock, useClock, useToday } from '@/state/core/clock';
import { createStore } from '@/state/core/store';
import { withdraw } from '@/state/core/toast';

/** The routine to bring into view. Each new object is a new request. */
export interface InView {
  /** Null for the routine of the hour. */
  slot: Slot | null;
  remindedAt?: number;
}

interface Picked {
  /** Null follows the clock. */
  day: Day | null;
  inView: InView;
}

const VIEWS = ['todayTab', 'dayDetail'] as const;
const now = (): Picked => ({ day: null, inView: { slot: null } });

/** What the user has open on each of the two screens with a checklist. */
export const usePickedDay = createStore<Record<ChecklistView, Picked>>(() => ({
  todayTab: now(),
  dayDetail: now(),
}));

let touched: { at: Instant; inView?: InView } = { at: instant() };

/** The one place where it changes. What `picked` leaves out goes back to the present. */
export function show(view: ChecklistView, picked: Partial<Picked> = {}): void {
  // An offer to undo is about the day that is being left.
  withdraw(view);
  if (picked.day) touched = { ...touched, at: instant() };
  usePickedDay.setState({ [view]: { ...now(), ...picked } });
}

export function shownDay(view: ChecklistView): Day {
  return usePickedDay.getState()[view].day ?? useClock.getState().today;
}

export function useShownDay(view: ChecklistView): Day {
  const today = useToday();
  return usePickedDay((picked) => picked[view].day) ?? today;
}

/** Another day leaves the list where it is scrolled to. Only Day detail shows a later day. */
export function pickDay(view: ChecklistView, day: Day | null): void {
  const { today } = syncClock();
  const follows = day === null || day === today || (view === 'todayTab' && day > today);
  show(view, follows ? {} : { ...usePickedDay.getState()[view], day });
}

/** Goes back to the present wherever a day that can be ticked is open, other than `spared`. */
export function leaveEditableDays(spared?: Day): void {
  const { today } = useClock.getState();
  for (const view of VIEWS) {
    const { day } = usePickedDay.getState()[view];
    if (day && day !== spared && isEditable(day, today)) show(view);
  }
}

/** A touch that comes too late does not count: the tap that it begins must find the day left. */
export function noteTouch(): void {
  const at = instant();
  const { inView } = usePickedDay.getState().todayTab;
  touched = { at: isUnattended(touched.at, at) ? touched.at : at, inView };
}

export function wasTouchedSince(request: InView): boolean {
  return touched.inView === request;
}

export function leaveUnattendedDays(): void {
  if (isUnattended(touched.at, instant())) leaveEditableDays();
}
