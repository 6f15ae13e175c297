import { copy } from '@/copy';
import { removeTicks, writeTicks } from '@/db/completions';
import { write } from '@/db/connection';
import { recordTickedDay } from '@/db/history';
import { timestamp } from '@/device/clock';
import { newId } from '@/device/ids';
import { tenseOf } from '@/domain/checklist';
import { monthOf } from '@/domain/dates';
import { itemsOn, versionOn, type DayItem, type History } from '@/domain/history';
import type { Day, Slot, Tick } from '@/domain/records';
import { attempt } from '@/state/core/attempt';
import { outdate, queryClient } from '@/state/core/queries';
import { notify } from '@/state/core/toast';
import { historyShown, monthRead } from './history';
import { useTickOverlay } from './tickOverlay';

/** Shows the change at once, and queues "set these steps on this date to this value" behind it. */
export async function setTicks(
  history: History,
  date: Day,
  items: readonly Omit<Tick, 'date'>[],
  done: boolean,
): Promise<boolean> {
  const ticks = items.map(({ stepId, slot, name }) => ({ stepId, date, slot, name }));
  const change = { date, ticks, done };
  const lift = (): void =>
    useTickOverlay.setState(({ waiting }) => ({
      waiting: waiting.filter((other) => other !== change),
    }));
  useTickOverlay.setState(({ waiting }) => ({ waiting: [...waiting, change] }));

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
  // A tick that failed is lifted at once. The read waits behind the ticks that are still queued.
  if (!ok) lift();
  await outdate(['history']);
  lift();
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
