import { isEditable, weekdayOf } from './dates';
import type { Day, ProductLabel, ScheduleRow, Slot, Step, StepKind, Tick } from './records';

/** What the rules need to know about the days of one month. */
export interface History {
  today: Day;
  onboardedOn: Day;
  /** The routines as they stand now, without archived steps. */
  steps: readonly Step[];
  /** The rows in force during the month, oldest first. */
  schedule: readonly ScheduleRow[];
}

export interface DayItem {
  stepId: string;
  slot: Slot;
  kind: StepKind | null;
  name: string;
  /** The name under which it was ticked, else `name`. */
  tickedAs: string;
  products: readonly ProductLabel[];
  done: boolean;
  /** `dropped`: ticked, then deleted or taken off this weekday on the same day. */
  standing: 'scheduled' | 'addedLater' | 'dropped';
}

export type DayStatus = 'full' | 'partial' | 'none' | 'unscheduled';

export interface Tally {
  done: number;
  total: number;
}

type Listed = Omit<Step, 'products' | 'archived'>;

const NO_PRODUCTS: readonly ProductLabel[] = [];

/** The routines as they stood at the end of a day. */
export function routineOn(history: History, day: Day): readonly Listed[] {
  const asOf = day < history.onboardedOn ? history.onboardedOn : day;
  if (asOf >= history.today) return history.steps;
  const latest = new Map<string, ScheduleRow>();
  for (const row of history.schedule) if (row.fromDate <= asOf) latest.set(row.id, row);
  return [...latest.values()].filter((row) => !row.archived);
}

/** The one answer to "which steps belong to this day?", given that day's ticks. */
export function itemsOn(history: History, day: Day, dayTicks: readonly Tick[]): DayItem[] {
  const { today, steps } = history;
  const ticks = new Map(day > today ? [] : dayTicks.map((tick) => [tick.stepId, tick]));
  const routine = routineOn(history, day);
  const weekday = weekdayOf(day);
  const due = (step: Listed): boolean => step.activeDays.includes(weekday);

  const later = isEditable(day, today)
    ? steps.filter((step) => due(step) && !routine.some((then) => then.id === step.id))
    : [];
  const items = [...later, ...routine.filter(due)]
    .sort((a, b) => a.position - b.position)
    .map((step): DayItem => {
      const tick = ticks.get(step.id);
      ticks.delete(step.id);
      const current = day === today ? steps.find(({ id }) => id === step.id) : undefined;
      return {
        stepId: step.id,
        slot: step.slot,
        kind: step.kind,
        name: step.name,
        tickedAs: tick?.done ? tick.name : step.name,
        products: current?.products ?? NO_PRODUCTS,
        done: tick?.done ?? false,
        standing: later.some(({ id }) => id === step.id)
          ? tick?.done && !tick.addedLater
            ? 'dropped'
            : 'addedLater'
          : 'scheduled',
      };
    });

  for (const { stepId, slot, kind, name, done, addedLater } of ticks.values()) {
    const standing = addedLater && day < today ? 'addedLater' : 'dropped';
    items.push({ stepId, slot, kind, name, tickedAs: name, products: NO_PRODUCTS, done, standing });
  }
  return items;
}

/** "x of y done". A step added later counts only while it is ticked. */
export function tally(items: readonly DayItem[]): Tally {
  const counted = items.filter(
    ({ standing, done }) => standing === 'scheduled' || (standing === 'addedLater' && done),
  );
  return { done: counted.filter((item) => item.done).length, total: counted.length };
}

export function isComplete({ done, total }: Tally): boolean {
  return total > 0 && done === total;
}

/** The day's calendar marker, or null where it has none. */
export function statusOn(
  history: History,
  day: Day,
  dayTicks: readonly Tick[],
  firstTickOn: Day | null,
): DayStatus | null {
  if (!firstTickOn || day < firstTickOn || day < history.onboardedOn || day > history.today) {
    return null;
  }
  const items = itemsOn(history, day, dayTicks);
  const count = tally(items);
  if (count.total === 0) return 'unscheduled';
  if (isComplete(count)) return 'full';
  return items.some((item) => item.done) ? 'partial' : 'none';
}
