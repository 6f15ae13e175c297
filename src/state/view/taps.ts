import { copy } from '@/copy';
import { haptics } from '@/device/haptics';
import { stillOpen, type ChecklistView } from '@/domain/checklist';
import type { Day, Slot, Tick } from '@/domain/records';
import { syncClock, useClock } from '@/state/core/clock';
import { notify } from '@/state/core/toast';
import { changeTicks, setTicks } from '@/state/records/ticks';
import { leaveUnattendedDays, shownDay } from './pickedDay';

/** A routine on a day, where the user sees it. */
export interface Place {
  view: ChecklistView;
  day: Day;
  slot: Slot;
}

/** The date that a tap is meant for. It is today, whatever the screen shows, unless a day is picked. */
function dateOfTap(view: ChecklistView): [date: Day, today: Day] {
  // The zone is looked at every minute, and on each return to the app.
  const { today } = syncClock(useClock.getState().zone);
  leaveUnattendedDays();
  return [shownDay(view), today];
}

/** On a screen that still shows another day, the tap ticks the step and never unticks it. */
export function tapStep(
  { view, day, slot }: Place,
  shown: Pick<Tick, 'stepId' | 'name'>,
): Promise<void> {
  const [date, today] = dateOfTap(view);
  return changeTicks(date, today, slot, async (history, items) => {
    const listed = items.find(({ stepId }) => stepId === shown.stepId);
    if (!listed && date !== day) return;
    // A deleted step leaves its day when it is unticked, but its row stays for a second thought.
    const item = listed ?? { ...shown, slot, done: false };
    const done = date !== day || !item.done;
    const [last, ...more] = stillOpen(items);
    const saving = setTicks(history, date, [item], done);
    if (last === item && more.length === 0) haptics.finished();
    else haptics.ticked();
    await saving;
  });
}

/** Ticks the scheduled steps that are still open, in one transaction. Undo unticks just those. */
export function tickAll({ view, slot }: Place): Promise<void> {
  const [date, today] = dateOfTap(view);
  return changeTicks(date, today, slot, async (history, items) => {
    const open = stillOpen(items);
    if (open.length === 0) return;
    const saving = setTicks(history, date, open, true);
    haptics.finished();
    const undo = (): Promise<void> =>
      changeTicks(date, syncClock().today, slot, (later) => setTicks(later, date, open, false));
    // Said once it is saved, if its day is still on screen. A failure has its own message.
    if ((await saving) && shownDay(view) === date) {
      const action = { label: copy.checklist.undo, onPress: () => void undo() };
      notify({ text: copy.checklist.tickedAll(open.length, slot), action, cause: view });
    }
  });
}
