// Which steps belong to a day. Every edit saves a whole version of the routines, and a date that is
// ticked or edited is tied to the version that it showed. No clock reading can reach another date.
import { isEditable } from './dates';
import type { Day, ProductLabel, Step, Tick } from './records';
import { dueOn } from './repeats';
import { blankStep } from './steps';
import { nameKey } from './text';

export interface RecordedDay {
  version: number;
  tickedAsToday: boolean;
}

/** What is saved about one month. */
export interface MonthRecords {
  /** In date order: the month's recorded days, the last one before them, and the onboarding day. */
  days: Readonly<Record<Day, RecordedDay>>;
  /** Those that the days show, and the newest. */
  versions: Readonly<Record<number, readonly Step[]>>;
  ticks: Partial<Record<Day, readonly Tick[]>>;
  firstTickOn: Day | null;
  newestVersion: number;
  /** Earlier versions come from format 1, which recorded no products. */
  productsFromVersion: number;
}

/** All that a day's list depends on. */
export interface DayFacts extends Pick<MonthRecords, 'days' | 'versions' | 'ticks'> {
  today: Day;
  onboardedOn: Day;
  /** The routines as they stand now, without archived steps. */
  steps: readonly Step[];
}

export type History = MonthRecords & DayFacts;

export interface DayItem extends Pick<Step, 'slot' | 'name' | 'paused'> {
  stepId: string;
  /** The name under which it was ticked, else `name`. */
  tickedAs: string;
  products: readonly ProductLabel[];
  done: boolean;
  /** False for the routine's other steps. One of those that is ticked is an extra. */
  scheduled: boolean;
}

export type DayStatus = 'full' | 'partial' | 'none' | 'unscheduled';

export interface Tally {
  done: number;
  total: number;
}

/** The version that an earlier day shows. Today and later days show the current routines. */
export function versionOn({ days, today, onboardedOn }: DayFacts, day: Day): number | undefined {
  if (day >= today) return undefined;
  // While the onboarding date still lies ahead, the days before it are the ones being lived.
  const beforeOnboarding = day < onboardedOn && onboardedOn <= today;
  const earlier = beforeOnboarding ? [] : Object.keys(days).filter((date) => date < day);
  return (days[day] ?? days[earlier.at(-1) ?? onboardedOn])?.version;
}

/** The routines as they stood at the end of a day. */
export function routineOn(history: DayFacts, day: Day): readonly Step[] {
  const version = versionOn(history, day);
  return version === undefined ? history.steps : (history.versions[version] ?? []);
}

const sameName = (a: Step, b: Step): boolean =>
  a.slot === b.slot && nameKey(a.name) === nameKey(b.name);

const withId = (steps: readonly Step[], id: string): Step | undefined =>
  steps.find((step) => step.id === id);

/**
 * The steps that a day did not schedule: those that were ticked, and while it can be changed, all
 * the current ones. They are as they stood on that day. One that it lacked has no products.
 */
function otherSteps(history: DayFacts, day: Day, due: Step[], ticks: readonly Tick[]): Step[] {
  const routine = routineOn(history, day);
  const current = isEditable(day, history.today) ? history.steps : [];
  const place = ({ stepId }: Tick): number => withId(routine, stepId)?.position ?? Number.MAX_VALUE;
  const onlyTicked = ticks
    .filter(({ stepId }) => !withId(due, stepId) && !withId(current, stepId))
    .sort((a, b) => place(a) - place(b) || (a.name < b.name ? -1 : 1))
    .map(({ stepId, slot, name }) => blankStep(stepId, slot, name));
  const others = [...current.filter(({ id }) => !withId(due, id)), ...onlyTicked].map(
    (step) => withId(routine, step.id) ?? { ...step, paused: false, products: [] },
  );
  const extras = others.filter(({ id }) => ticks.some(({ stepId }) => stepId === id));
  return others.filter(
    (step, index) =>
      extras.includes(step) ||
      ![...due, ...extras, ...others.slice(0, index)].some((listed) => sameName(step, listed)),
  );
}

/** The one answer to "which steps belong to this day?" The scheduled ones come first. */
export function itemsOn(history: DayFacts, day: Day): DayItem[] {
  const ticks = day > history.today ? [] : (history.ticks[day] ?? []);
  const due = dueOn(day, routineOn(history, day));
  return [...due, ...otherSteps(history, day, due, ticks)].map((step, index) => {
    const { id: stepId, slot, name, paused, products } = step;
    const tick = ticks.find((other) => other.stepId === stepId);
    return {
      stepId,
      slot,
      name,
      paused,
      products,
      tickedAs: tick?.name ?? name,
      done: !!tick,
      scheduled: index < due.length,
    };
  });
}

/** "x of y done". A step that the day did not schedule counts only while it is ticked. */
export function tally(items: readonly DayItem[]): Tally {
  const counted = items.filter(({ scheduled, done }) => scheduled || done);
  return { done: counted.filter((item) => item.done).length, total: counted.length };
}

export function isComplete({ done, total }: Tally): boolean {
  return total > 0 && done === total;
}

/** The day's calendar marker, or null where it has none. */
export function statusOn(history: History, day: Day): DayStatus | null {
  const { firstTickOn, onboardedOn, today, days, ticks } = history;
  const begun = day >= onboardedOn || (days[day]?.tickedAsToday && ticks[day]);
  if (!begun || !firstTickOn || day < firstTickOn || day > today) return null;
  const count = tally(itemsOn(history, day));
  if (count.total === 0) return 'unscheduled';
  if (isComplete(count)) return 'full';
  return count.done > 0 ? 'partial' : 'none';
}
