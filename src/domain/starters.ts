import type { Slot, StarterKey, Step, StepKind } from './records';
import { inUse, kindOf } from './steps';
import { nameKey } from './text';

export const STARTERS: Record<StarterKey, Record<Slot, readonly StepKind[]>> = {
  basic: {
    AM: ['cleanser', 'moisturizer', 'sunscreen'],
    PM: ['cleanser', 'moisturizer'],
  },
  hydrating: {
    AM: ['cleanser', 'serum', 'moisturizer', 'sunscreen'],
    PM: ['cleanser', 'serum', 'moisturizer'],
  },
  blank: { AM: [], PM: [] },
};

export interface StarterPlan {
  /** The routine afterwards, in order, with its archived steps. */
  steps: Step[];
  removed: Step[];
}

function named(steps: readonly Step[], name: string): Step | undefined {
  const key = nameKey(name);
  return key ? steps.findLast((step) => nameKey(step.name) === key) : undefined;
}

/**
 * What a starter does to a routine. `before` is in order and includes archived steps, and `offered`
 * is the starter's steps, made afresh.
 */
export function planStarter(before: readonly Step[], offered: readonly Step[]): StarterPlan {
  const removed = inUse(before).filter((step) => step.fromStarter && !named(offered, step.name));
  const steps = before.map((step) => ({
    ...step,
    archived: step.archived || removed.includes(step),
  }));

  let previous: Step | undefined;
  for (const fresh of offered) {
    let step = named(inUse(steps), fresh.name) ?? named(steps, fresh.name);
    if (!step) steps.splice(previous ? steps.indexOf(previous) + 1 : 0, 0, (step = fresh));
    else if (step.archived) Object.assign(step, { archived: false, fromStarter: true });
    previous = step;
  }
  return { steps, removed };
}

/**
 * The archived step that comes back when a step of this name is added. It is a starter step again
 * only if the routine's starter has it; otherwise the user has made it their own.
 */
export function returningStep(
  routine: readonly Step[],
  name: string,
  starter: StarterKey,
): Step | undefined {
  const step = named(routine, name);
  if (!step || named(inUse(routine), name)) return undefined;
  const inStarter = STARTERS[starter][step.slot].some((kind) => kind === kindOf(step.name));
  return { ...step, fromStarter: step.fromStarter && inStarter, archived: false };
}

/** Before the moisturizer that a starter added, or else last. `steps` are those in use. */
export function placeForNewStep(steps: readonly Step[]): number {
  const place = steps.findIndex((step) => step.fromStarter && kindOf(step.name) === 'moisturizer');
  return place < 0 ? steps.length : place;
}
