import { copy } from '@/copy';
import { readFirstTickDay, removeTicks, writeTicks } from '@/db/completions';
import { write } from '@/db/connection';
import { recordTickedDay } from '@/db/history';
import { timestamp } from '@/device/clock';
import { newId } from '@/device/ids';
import { tenseOf } from '@/domain/checklist';
import { monthOf } from '@/domain/dates';
import { itemsOn, versionOn, type DayItem, type History } from '@/domain/history';
import type { Day, Slot, Tick } from '@/domain/records';
import { recordOfTick, withChange, withRecordedDay, type TickChange } from '@/domain/ticks';
import { attempt } from '@/state/core/attempt';
import { outdate, queryClient } from '@/state/core/queries';
import { notify } from '@/state/core/toast';
import { historyShown, monthRead, reviseMonths } from './history';
import { tickOverlay } from './tickOverlay';

/** Saves the change, and writes it into every month in memory, so that none is read again. */
async function saveChange(history: History, change: TickChange): Promise<void> {
  const { date, ticks, done } = change;
  const now = timestamp();
  const firstTickLeft = await write(async (sql) => {
    if (!done) {
      await removeTicks(
        sql,
        date,
        ticks.map((tick) => tick.stepId),
      );
      return readFirstTickDay(sql);
    }
    await writeTicks(
      sql,
      ticks.map((tick) => ({ ...tick, id: newId() })),
      now,
    );
    await recordTickedDay(sql, date, versionOn(history, date));
    return date;
  });

  const record = done && recordOfTick(history, date);
  reviseMonths((before, month) => {
    let records = month === monthOf(date) ? withChange(before, change) : before;
    if (record) records = withRecordedDay(records, month, history, { [date]: record });
    const { firstTickOn } = records;
    const holds = firstTickOn === firstTickLeft || (firstTickOn && firstTickOn < date);
    return holds ? records : { ...records, firstTickOn: firstTickLeft };
  });
}

/** Shows the change at once, and queues its write behind it. */
export async function setTicks(
  history: History,
  date: Day,
  items: readonly Omit<Tick, 'date'>[],
  done: boolean,
): Promise<boolean> {
  const ticks = items.map(({ stepId, slot, name }) => ({ stepId, date, slot, name }));
  const change = { date, ticks, done };
  tickOverlay.setState(({ waiting }) => ({ waiting: [...waiting, change] }));
  const { ok } = await attempt(() => saveChange(history, change), {
    text: copy.checklist.tickFailed,
    cause: [date, ...ticks.map((tick) => tick.stepId)].join(),
  });
  tickOverlay.setState(({ waiting }) => ({
    waiting: waiting.filter((other) => other !== change),
  }));
  // It may have been saved all the same. The read waits behind the ticks that are still queued.
  if (!ok) await outdate(['history']);
  return ok;
}

/** Runs a change of a routine on a day, if that day can be changed. A month in memory needs no wait. */
export async function changeTicks(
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
