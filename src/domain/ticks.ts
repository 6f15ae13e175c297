import type { MonthRecords } from './history';
import type { Day, Tick } from './records';

/** "Set these steps on this date to this value." Making it twice changes nothing more. */
export interface TickChange {
  date: Day;
  ticks: readonly Tick[];
  done: boolean;
}

export function withChange<T extends MonthRecords>(records: T, change: TickChange): T {
  const { [change.date]: before = [], ...otherDays } = records.ticks;
  const without = (ticks: readonly Tick[], others: readonly Tick[]): Tick[] =>
    ticks.filter(({ stepId }) => !others.some((other) => other.stepId === stepId));
  const after = change.done
    ? [...before, ...without(change.ticks, before)]
    : without(before, change.ticks);
  if (after.length > 0) otherDays[change.date] = after;
  return { ...records, ticks: otherDays };
}
