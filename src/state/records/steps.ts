import { wasEverTicked } from '@/db/completions';
import { readStarters } from '@/db/routines';
import type { Sql } from '@/db/sql';
import { readAllSteps, removeStep, writeStepProducts, writeSteps } from '@/db/steps';
import { timestamp } from '@/device/clock';
import { newId } from '@/device/ids';
import type { Day, Slot, Step } from '@/domain/records';
import { returningStep } from '@/domain/starters';
import { blankStep, inUse, kindOf, withStepAt } from '@/domain/steps';
import { validStep, type StepDraft } from '@/domain/validation';
import { attempt, type Outcome } from '@/state/core/attempt';
import { editRoutines } from './routines';

/** `routine` includes archived steps. */
type Edit = (sql: Sql, routine: Step[], today: Day) => Promise<void>;

function editSteps(slot: Slot, edit: Edit): Promise<Outcome> {
  return attempt(() =>
    editRoutines(async (sql, today) => edit(sql, await readAllSteps(sql, slot), today)),
  );
}

/** Changes the step with this id. Without one, adds a step, or brings back the one of its name. */
export function saveStep(slot: Slot, draft: StepDraft, id?: string): Promise<Outcome> {
  return editSteps(slot, async (sql, routine, today) => {
    const saved = inUse(routine).find((step) => step.id === id);
    const others = inUse(routine).filter((step) => step !== saved);
    const known = saved ?? returningStep(routine, draft.name, (await readStarters(sql))[slot]);
    const { productIds, place, ...values } = validStep(draft, others, today, known);
    const step = known
      ? { ...known, fromStarter: known.fromStarter && kindOf(known.name) === kindOf(values.name) }
      : blankStep(newId(), slot, values.name);
    await writeSteps(sql, withStepAt(routine, { ...step, ...values }, place), timestamp());
    await writeStepProducts(sql, step.id, productIds);
  });
}

/** A step with history is archived. One that was never ticked is removed from every day. */
export function deleteStep(slot: Slot, id: string): Promise<Outcome> {
  return editSteps(slot, async (sql, routine) => {
    if (!(await wasEverTicked(sql, id))) return removeStep(sql, id);
    const steps = routine.map((step) => (step.id === id ? { ...step, archived: true } : step));
    await writeSteps(sql, steps, timestamp());
  });
}

/** Moves a step by a number of places: down if positive. */
export function moveStep(slot: Slot, id: string, by: number): Promise<Outcome> {
  return editSteps(slot, async (sql, routine) => {
    const step = inUse(routine).find((other) => other.id === id);
    if (!step) return;
    const place = inUse(routine).indexOf(step) + by;
    await writeSteps(sql, withStepAt(routine, step, place), timestamp());
  });
}
