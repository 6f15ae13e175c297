// What changed in the routines: each day's version beside that of the day before.
import { daysOf, shiftDay } from './dates';
import { routineOn, versionOn, type History } from './history';
import type { Day, Month, ProductLabel, Step } from './records';
import { nextDue } from './repeats';
import { nameKey } from './text';

export type Difference =
  | { code: 'added' | 'removed' | 'paused' | 'resumed' | 'days' }
  | { code: 'renamed'; from: string }
  | { code: 'products'; gained: ProductLabel[]; lost: ProductLabel[] };

export interface StepChange {
  day: Day;
  /** As the change left it, or as it last stood if it was removed. */
  step: Step;
  differences: Difference[];
}

/** Filling in a product's brand does not make it another. */
const sameProduct = (a: ProductLabel, b: ProductLabel): boolean =>
  nameKey(a.name) === nameKey(b.name) && (a.id === b.id || nameKey(a.brand) === nameKey(b.brand));

const productsOnlyIn = (step: Step, other: Step): ProductLabel[] =>
  step.products.filter((a) => !other.products.some((b) => sameProduct(a, b)));

/** Equal for two repeats that fall on the same dates from this day on. */
const daysFrom = (day: Day, { activeDays, rhythm }: Step): string =>
  rhythm ? `${rhythm.days} from ${nextDue(rhythm, day)}` : activeDays.join();

function compare(day: Day, before: Step, after: Step): Difference[] {
  const [gained, lost] = [productsOnlyIn(after, before), productsOnlyIn(before, after)];
  const differences: (Difference | false)[] = [
    before.name !== after.name && { code: 'renamed', from: before.name },
    before.paused !== after.paused && { code: after.paused ? 'paused' : 'resumed' },
    gained.length + lost.length > 0 && { code: 'products', gained, lost },
    daysFrom(day, before) !== daysFrom(day, after) && { code: 'days' },
  ];
  return differences.filter((difference) => !!difference);
}

function changesOn(history: History, day: Day): StepChange[] {
  const eve = shiftDay(day, -1);
  const [before, after] = [routineOn(history, eve), routineOn(history, day)];
  if (before === after) return [];
  const knewProducts = (versionOn(history, eve) ?? Infinity) >= history.productsFromVersion;

  const kept = after.map((step): StepChange => {
    const was = before.find(({ id }) => id === step.id);
    if (!was) return { day, step, differences: [{ code: 'added' }] };
    const differences = compare(day, was, step).filter(
      ({ code }) => knewProducts || code !== 'products',
    );
    return { day, step, differences };
  });
  const removed = before
    .filter((step) => !after.some(({ id }) => id === step.id))
    .map((step): StepChange => ({ day, step, differences: [{ code: 'removed' }] }));
  return [...kept, ...removed].filter(({ differences }) => differences.length > 0);
}

/** Newest first. The order of steps is left out, and so is all that came with onboarding. */
export function changesIn(history: History, month: Month): StepChange[] {
  const { today, onboardedOn } = history;
  return daysOf(month)
    .filter((day) => day <= today && (day > onboardedOn || onboardedOn > today))
    .reverse()
    .flatMap((day) => changesOn(history, day));
}
