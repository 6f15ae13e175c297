// Which steps belong to a day. Every edit saves a whole version of the routines, and a date that is
// ticked or edited is tied to the version that it showed. No clock reading can reach another date.
import { isEditable } from './dates';
import type { Day, ProductLabel, ProductType, Step, Tick } from './records';
import { isDue } from './repeats';
import { typeOf } from './steps';
import { nameKey } from './text';

export interface RecordedDay {
  version: number;
  tickedAsToday: boolean;
}

/** What is saved about one month. */
export interface MonthRecords {
  /** In date order: the month's recorded days, the last one before them, and the onboarding day. */
  days: Readonly<Record<Day, RecordedDay>>;
  versions: Readonly<Record<number, readonly Step[]>>;
  ticks: Partial<Record<Day, readonly SavedTick[]>>;
  firstTickOn: Day | null;
}

/** With the type of its step, for a day whose routine does not hold that step. */
export type SavedTick = Tick & { type: ProductType | null };

export interface History extends MonthRecords {
  today: Day;
  onboardedOn: Day;
  /** The routines as they stand now, without archived steps. */
  steps: readonly Step[];
}

/** `dropped`: ticked, then deleted or taken off this day on the same day. */
export type Standing = 'scheduled' | 'addedLater' | 'dropped';

export interface DayItem extends Pick<Step, 'slot' | 'kind' | 'name'> {
  stepId: string;
  type: ProductType | null;
  /** The name under which it was ticked, else `name`. */
  tickedAs: string;
  products: readonly ProductLabel[];
  done: boolean;
  standing: Standing;
}

export type DayStatus = 'full' | 'partial' | 'none' | 'unscheduled';

export interface Tally {
  done: number;
  total: number;
}

/** The version that an earlier day shows. Today and later days show the current routines. */
export function versionOn({ days, today, onboardedOn }: History, day: Day): number | undefined {
  if (day >= today) return undefined;
  // While the onboarding date still lies ahead, the days before it are the ones being lived.
  const beforeOnboarding = day < onboardedOn && onboardedOn <= today;
  const earlier = beforeOnboarding ? [] : Object.keys(days).filter((date) => date < day);
  return (days[day] ?? days[earlier.at(-1) ?? onboardedOn])?.version;
}

/** The routines as they stood at the end of a day. */
export function routineOn(history: History, day: Day): readonly Step[] {
  const version = versionOn(history, day);
  return version === undefined ? history.steps : (history.versions[version] ?? []);
}

/** The current steps that an earlier day can still take: it lacked them, and they would be due. */
function addedSince(history: History, day: Day, routine: readonly Step[]): Step[] {
  if (!isEditable(day, history.today)) return [];
  return history.steps.filter(
    (step) => !routine.some(({ id }) => id === step.id) && isDue(step, day),
  );
}

const sameName = (a: Step, b: Step): boolean =>
  a.slot === b.slot && nameKey(a.name) === nameKey(b.name);

/** Each offered step goes before the listed step that follows it in the current routines. */
function merged(scheduled: Step[], offered: Step[], current: readonly Step[]): Step[] {
  const list = [...scheduled];
  let place = list.length;
  for (const step of [...current].reverse()) {
    const listedAt = list.findIndex(({ id }) => id === step.id);
    if (offered.includes(step)) list.splice(place, 0, step);
    else if (listedAt >= 0) place = listedAt;
  }
  return list;
}

/** The one answer to "which steps belong to this day?" */
export function itemsOn(history: History, day: Day): DayItem[] {
  const { today } = history;
  const shownTicks = day > today ? [] : (history.ticks[day] ?? []);
  const ticks = new Map(shownTicks.map((tick) => [tick.stepId, tick]));
  const routine = routineOn(history, day);
  const scheduled = routine.filter((step) => isDue(step, day));
  const offered = addedSince(history, day, routine).filter(
    (step) => ticks.has(step.id) || !scheduled.some((other) => sameName(step, other)),
  );

  /** How a step stands that the day did not schedule. */
  const standingOf = (tick?: Tick): Standing =>
    !tick || (tick.addedLater && day < today) ? 'addedLater' : 'dropped';

  const listed = merged(scheduled, offered, history.steps).map((step): DayItem => {
    const { id: stepId, slot, kind, name } = step;
    const tick = ticks.get(stepId);
    const wasScheduled = scheduled.includes(step);
    return {
      ...{ stepId, slot, kind, name },
      type: typeOf(step),
      tickedAs: tick?.done ? tick.name : name,
      products: wasScheduled ? step.products : [],
      done: tick?.done ?? false,
      standing: wasScheduled ? 'scheduled' : standingOf(tick),
    };
  });

  const onlyTicked = [...ticks.values()]
    .filter((tick) => !listed.some((item) => item.stepId === tick.stepId))
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map((tick): DayItem => {
      const { stepId, slot, type, name, done } = tick;
      const products = routine.find(({ id }) => id === stepId)?.products ?? [];
      const standing = standingOf(tick);
      return { stepId, slot, kind: null, type, name, tickedAs: name, products, done, standing };
    });

  return [...listed, ...onlyTicked];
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
export function statusOn(history: History, day: Day): DayStatus | null {
  const { firstTickOn, onboardedOn, today, days, ticks } = history;
  const begun = day >= onboardedOn || (days[day]?.tickedAsToday && ticks[day]);
  if (!begun || !firstTickOn || day < firstTickOn || day > today) return null;
  const items = itemsOn(history, day);
  const count = tally(items);
  if (count.total === 0) return 'unscheduled';
  if (isComplete(count)) return 'full';
  return items.some((item) => item.done) ? 'partial' : 'none';
}
