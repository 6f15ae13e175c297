import { copy } from '@/copy';
import { readFirstTickDay, writeTick } from '@/db/completions';
import { write } from '@/db/connection';
import { pinScheduleTo } from '@/db/schedule';
import { timestamp } from '@/device/clock';
import { haptics } from '@/device/haptics';
import { newId } from '@/device/ids';
import { isEditable, monthOf } from '@/domain/dates';
import type { Day, Slot, Tick } from '@/domain/records';
import { isComplete, tally } from '@/domain/schedule';
import { attempt } from './attempt';
import { loadMonth, readChecklist, syncClock, useChecklist, type Checklist } from './checklist';
import { selectItems } from './days';
import { notify } from './toast';

function withSaved({ months }: Checklist, tick: Tick): Checklist['months'] {
  const month = monthOf(tick.date);
  const records = months[month];
  if (!records) return months;
  const others = (records.ticks[tick.date] ?? []).filter(({ stepId }) => stepId !== tick.stepId);
  const ticks = { ...records.ticks, [tick.date]: [...others, tick] };
  return { ...months, [month]: { ...records, ticks } };
}

/** Shows the tick at once, and queues "set this step on this date to this value" behind it. */
async function setTick(tick: Tick, today: Day): Promise<void> {
  useChecklist.setState((state) => ({ unsaved: [...state.unsaved, tick] }));
  const items = selectItems(useChecklist.getState(), tick.date, tick.slot);
  if (tick.done && isComplete(tally(items))) haptics.finished();
  else haptics.ticked();

  const now = timestamp();
  const rest = (state: Checklist): Tick[] => state.unsaved.filter((other) => other !== tick);
  try {
    const saved = await write(async (sql) => {
      const pinned = tick.date === today && (await pinScheduleTo(sql, today));
      await writeTick(sql, tick, newId(), now);
      // A pin is an edit of the schedule, so the months in memory no longer hold.
      return pinned ? readChecklist(sql, today) : { firstTickOn: await readFirstTickDay(sql) };
    });
    useChecklist.setState((state) => ({
      months: withSaved(state, tick),
      ...saved,
      unsaved: rest(state),
    }));
  } catch {
    useChecklist.setState((state) => ({ unsaved: rest(state) }));
    notify(copy.checklist.tickFailed);
    // This read waits behind the ticks that are still queued.
    await attempt(() => loadMonth(monthOf(tick.date)), { text: copy.checklist.tickFailed });
  }
}

/**
 * A tap on a step of the list for `shown`. A list that `followsClock` may be stale: if the date
 * has changed, the tap ticks the step for the new day.
 */
export async function tapStep(
  shown: Day,
  slot: Slot,
  stepId: string,
  followsClock = false,
): Promise<void> {
  const today = syncClock();
  const date = followsClock ? today : shown;
  if (!isEditable(date, today)) {
    return notify(date > today ? copy.checklist.future : copy.checklist.tooOld);
  }
  const item = selectItems(useChecklist.getState(), date, slot).find((i) => i.stepId === stepId);
  if (!item) return;
  const done = date !== shown || !item.done;
  const addedLater = item.standing === 'addedLater';
  await setTick({ stepId, date, slot, kind: item.kind, name: item.name, addedLater, done }, today);
}
