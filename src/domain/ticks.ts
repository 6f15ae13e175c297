import { monthOf } from './dates';
import { versionOn, type History, type MonthRecords, type RecordedDay } from './history';
import type { Day, Month, Step, Tick } from './records';

/** "Set these steps on this date to this value." Making it twice changes nothing more. */
export interface TickChange {
  date: Day;
  ticks: readonly Tick[];
  done: boolean;
}

const without = (ticks: readonly Tick[], others: readonly Tick[]): Tick[] =>
  ticks.filter(({ stepId }) => !others.some((other) => other.stepId === stepId));

/** The ticks of the change's own day. */
export function ticksAfter(before: readonly Tick[], { ticks, done }: TickChange): readonly Tick[] {
  return done ? [...before, ...without(ticks, before)] : without(before, ticks);
}

export function withChange<T extends MonthRecords>(records: T, change: TickChange): T {
  const { [change.date]: before = [], ...otherDays } = records.ticks;
  const after = ticksAfter(before, change);
  if (after.length > 0) otherDays[change.date] = after;
  return { ...records, ticks: otherDays };
}

/** What ticking a day records about it, or undefined if that is recorded already. */
export function recordOfTick(history: History, day: Day): RecordedDay | undefined {
  const shown = versionOn(history, day);
  const was = history.days[day];
  if (shown !== undefined) return was ? undefined : { version: shown, tickedAsToday: false };
  const version = history.newestVersion;
  return was?.tickedAsToday && was.version === version
    ? undefined
    : { version, tickedAsToday: true };
}

/** Any month's records, once a day of `history` has been recorded. */
export function withRecordedDay(
  records: MonthRecords,
  month: Month,
  history: History,
  recorded: Record<Day, RecordedDay>,
): MonthRecords {
  const all = Object.entries({ ...records.days, ...recorded }).sort(([a], [b]) => (a < b ? -1 : 1));
  const [lastBefore] = all.findLast(([day]) => monthOf(day) < month) ?? [];
  const days = all.filter(
    ([day]) => monthOf(day) === month || day === lastBefore || day === history.onboardedOn,
  );
  const versions: Record<number, readonly Step[]> = {};
  for (const version of [...days.map(([, day]) => day.version), records.newestVersion]) {
    const steps = records.versions[version] ?? history.versions[version];
    if (steps) versions[version] = steps;
  }
  return { ...records, days: Object.fromEntries(days), versions };
}
