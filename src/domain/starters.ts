import { starterSteps } from '@/copy/starters';
import { WEEKDAYS, type Slot, type StarterKey, type Step, type StepKind } from './records';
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
  /** The routine afterwards, in order. */
  steps: Step[];
  kept: Step[];
  /** New steps, and archived ones that come back. */
  added: Step[];
  removed: Step[];
}

/** What a starter does to a routine. `existing` is in order and includes archived steps. */
export function planStarter(
  existing: readonly Step[],
  slot: Slot,
  starter: StarterKey,
  newId: (kind: StepKind) => string,
): StarterPlan {
  const kinds = STARTERS[starter][slot];
  const active = existing.filter((step) => !step.archived);
  const matches = kinds.map(
    (kind) =>
      active.find((step) => step.kind === kind) ??
      active.find((step) => nameKey(step.name) === nameKey(starterSteps[kind].name)),
  );
  const kept = active.filter((step) => step.kind === null || matches.includes(step));
  const steps = [...kept];
  const added: Step[] = [];

  let previous: Step | undefined;
  kinds.forEach((kind, index) => {
    let step = matches[index];
    if (!step) {
      const { name } = starterSteps[kind];
      const old = existing.find((other) => other.archived && other.kind === kind);
      const taken = [...steps, ...kinds.map((other) => starterSteps[other])];
      step = old
        ? {
            ...old,
            archived: false,
            name: taken.some((other) => nameKey(other.name) === nameKey(old.name))
              ? name
              : old.name,
          }
        : {
            id: newId(kind),
            slot,
            name,
            kind,
            position: 0,
            activeDays: WEEKDAYS,
            archived: false,
            products: [],
          };
      steps.splice(previous ? steps.indexOf(previous) + 1 : 0, 0, step);
      added.push(step);
    }
    previous = step;
  });

  return {
    steps: steps.map((step, position) => ({ ...step, position })),
    kept,
    added,
    removed: active.filter((step) => !kept.includes(step)),
  };
}
