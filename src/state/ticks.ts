import { copy } from '@/copy';
import { removeTicks, writeTicks } from '@/db/completions';
import { write } from '@/db/connection';
import { recordTickedDay } from '@/db/history';
import { timestamp } from '@/device/clock';
import { haptics } from '@/device/haptics';
import { newId } from '@/device/ids';
import { stillOpen, tenseOf, type ChecklistView } from '@/domain/checklist';
import { monthOf } from '@/domain/dates';
import { itemsOn, versionOn, type DayItem, type History, type SavedTick } from '@/domain/history';
import type { Day, Slot } from '@/domain/records';
import { attempt } from './attempt';
import { syncClock } from './clock';
import { historyShown, monthRead } from './history';
import { leaveUnattendedDays, usePickedDay } from './pickedDay';
import { outdate, queryClient } from './queries';
import { useTickOverlay } from './tickOverlay';
import { notify } from './toast';

/** A routine on a day, where the user sees it. */
export interface Place {
  view: ChecklistView;
  day: Day;
  slot: Slot;
}

/** Shows the change at once, and queues "set these steps on this date to this value" behind it. */
async function setTicks(
  history: History,
  date: Day,
  items: readonly DayItem[],
  done: boolean,
): Promise<boolean> {
  const ticks = items.map(({ stepId, slot, type, name, standing }): SavedTick => {
    return { stepId, date, slot, type, name, addedLater: standing === 'addedLater', done };
  });
  const lift = (): void =>
    useTickOverlay.setState(({ waiting }) => ({
      waiting: waiting.filter((tick) => !ticks.includes(tick)),
    }));
  useTickOverlay.setState(({ waiting }) => ({ waiting: [...waiting, ...ticks] }));

  const now = timestamp();
  const stepIds = ticks.map((tick) => tick.stepId);
  const { ok } = await attempt(
    () =>
      write(async (sql) => {
        if (!done) return removeTicks(sql, date, stepIds);
        await writeTicks(
          sql,
          ticks.map((tick) => ({ ...tick, id: newId() })),
          now,
        );
        await recordTickedDay(sql, date, versionOn(history, date));
      }),
    { text: copy.checklist.tickFailed, cause: [date, ...stepIds].join() },
  );
  if (ok && !done) {
    const extras = ticks.filter((_, index) => items[index]?.standing !== 'scheduled');
    useTickOverlay.setState(({ unticked }) => ({ unticked: [...unticked, ...extras] }));
  }
  // A tick that failed is lifted at once. The read waits behind the ticks that are still queued.
  if (!ok) lift();
  await outdate(['history']);
  lift();
  return ok;
}

/** Runs a change of a routine on a day, if that day can be changed. A month in memory needs no wait. */
async function change(
  date: Day,
  today: Day,
  slot: Slot,
  apply: (history: History, items: DayItem[]) => Promise<unknown>,
): Promise<void> {
  const tense = tenseOf(date, today);
  if (tense !== 'open') return notify({ text: copy.checklist.readOnly[tense] });
  const month = monthRead(monthOf(date));
  await attempt(async () => {
    const history = historyShown(
      queryClient.getQueryData(month.queryKey) ?? (await queryClient.fetchQuery(month)),
    );
    await apply(
      history,
      itemsOn(history, date).filter((item) => item.slot === slot),
    );
  });
}

/** The date that a tap is meant for. It is today, whatever the screen shows, unless a day is picked. */
function dateOfTap(view: ChecklistView): [date: Day, today: Day] {
  const { today } = syncClock();
  leaveUnattendedDays();
  return [usePickedDay.getState()[view] ?? today, today];
}

/** On a screen that still shows another day, the tap ticks the step and never unticks it. */
export function tapStep({ view, day, slot }: Place, stepId: string): Promise<void> {
  const [date, today] = dateOfTap(view);
  return change(date, today, slot, async (history, items) => {
    const item = items.find((other) => other.stepId === stepId);
    if (!item) return;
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
  return change(date, today, slot, async (history, items) => {
    const open = stillOpen(items);
    if (open.length === 0) return;
    const saving = setTicks(history, date, open, true);
    haptics.finished();
    const undo = (): Promise<void> =>
      change(date, syncClock().today, slot, (later) => setTicks(later, date, open, false));
    // Said once it is saved. A failure has its own message.
    if (await saving) {
      const action = { label: copy.checklist.undo, onPress: () => void undo() };
      notify({ text: copy.checklist.tickedAll(open.length, slot), action, cause: view });
    }
  });
}
