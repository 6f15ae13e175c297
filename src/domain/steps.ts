import { WEEKDAYS, type ProductType, type Slot, type Step, type StepKind } from './records';

export const STEP_NAMES: Record<StepKind, string> = {
  cleanser: 'Cleanse',
  serum: 'Serum',
  moisturizer: 'Moisturize',
  sunscreen: 'Sunscreen',
};

const KINDS = new Map(
  Object.entries(STEP_NAMES).map(([kind, name]) => [name.toLowerCase(), kind as StepKind]),
);

/** Its name alone decides which directions a step has, whoever added it. */
export function kindOf(name: string): StepKind | undefined {
  return KINDS.get(name.trim().toLowerCase());
}

/** The type that gives a step its icon: that of its name, else that of its first product. */
export function typeOf({ name, products }: Pick<Step, 'name' | 'products'>): ProductType | null {
  return kindOf(name) ?? products[0]?.type ?? null;
}

export function blankStep(id: string, slot: Slot, name: string): Step {
  const repeat = { activeDays: WEEKDAYS, rhythm: null, paused: false };
  return {
    id,
    slot,
    name,
    fromStarter: false,
    ...repeat,
    position: 0,
    archived: false,
    products: [],
  };
}

export function inUse(steps: readonly Step[]): Step[] {
  return steps.filter((step) => !step.archived);
}

/**
 * A routine, archived steps included, with `step` at this place among those in use. The others keep
 * their order, so that an archived step comes back to where it was.
 */
export function withStepAt(routine: readonly Step[], step: Step, place: number): Step[] {
  if (inUse(routine)[place]?.id === step.id) {
    return routine.map((other) => (other.id === step.id ? step : other));
  }
  const others = routine.filter(({ id }) => id !== step.id);
  const follower = inUse(others)[Math.max(0, place)];
  others.splice(follower ? others.indexOf(follower) : others.length, 0, step);
  return others;
}
