import type { Slot, StarterKey, Step, StepKind } from './records';
import { inUse } from './steps';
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
  kept: Step[];
  /** New steps, and archived ones that come back. */
  added: Step[];
  removed: Step[];
}

function named(steps: readonly Step[], name: string): Step | undefined {
  return steps.filter((step) => nameKey(step.name) === nameKey(name)).at(-1);
}

/**
 * What a starter does to a routine. `before` is in order and includes archived steps, and `offered`
 * is the starter's steps, made afresh.
 */
export function planStarter(before: readonly Step[], offered: readonly Step[]): StarterPlan {
  const wanted = (step: Step): boolean => offered.some(({ kind }) => kind === step.kind);
  const steps = before.map((step) => ({
    ...step,
    archived: step.archived || (step.kind !== null && !wanted(step)),
  }));
  const isFree = (name: string): boolean => !named(inUse(steps), name);

  // The starter's own steps come back first, so that none loses its name to a new one.
  for (const { kind, name } of offered) {
    const old = steps.find((step) => step.kind === kind);
    const free = old?.archived && [old.name, name].find(isFree);
    if (free) Object.assign(old, { archived: false, name: free });
  }

  let previous: Step | undefined;
  for (const fresh of offered) {
    const own = inUse(steps).find(({ kind }) => kind === fresh.kind);
    let step = own ?? named(inUse(steps), fresh.name);
    if (!step) {
      // An archived step of this name comes back, unless it is another starter step, renamed.
      step = named(
        steps.filter(({ kind }) => kind === null),
        fresh.name,
      );
      if (step) Object.assign(step, { archived: false, kind: fresh.kind });
      else steps.splice(previous ? steps.indexOf(previous) + 1 : 0, 0, (step = fresh));
    }
    previous = step;
  }

  const wasInUse = ({ id }: Step): boolean => inUse(before).some((step) => step.id === id);
  return {
    steps,
    kept: inUse(steps).filter(wasInUse),
    added: inUse(steps).filter((step) => !wasInUse(step)),
    removed: steps.filter((step) => step.archived && wasInUse(step)),
  };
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
  const step = named(
    routine.filter(({ archived }) => archived),
    name,
  );
  if (!step) return undefined;
  const kind = STARTERS[starter][step.slot].find((other) => other === step.kind) ?? null;
  return { ...step, kind, archived: false };
}
