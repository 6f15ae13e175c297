import { writeRoutine } from '@/db/routines';
import type { Sql } from '@/db/sql';
import { readAllSteps, writeSteps } from '@/db/steps';
import { timestamp } from '@/device/clock';
import { newId } from '@/device/ids';
import type { Slot, StarterKey, Step } from '@/domain/records';
import { planStarter, returningStep, STARTERS, type StarterPlan } from '@/domain/starters';
import { blankStep, STEP_NAMES } from '@/domain/steps';
import { attempt, type Outcome } from '@/state/core/attempt';
import { keyedRead, useRead, type Answer } from '@/state/core/queries';
import { editRoutines, useRoutines } from './routines';

function offeredBy(starter: StarterKey, slot: Slot): Step[] {
  return STARTERS[starter][slot].map((kind) => ({
    ...blankStep(newId(), slot, STEP_NAMES[kind]),
    fromStarter: true,
  }));
}

/** Creates the routine from a starter, or changes it to one. Call it inside a transaction. */
export async function applyStarter(sql: Sql, slot: Slot, starterKey: StarterKey): Promise<void> {
  await writeRoutine(sql, { id: newId(), slot, starterKey, createdAt: timestamp() });
  const plan = planStarter(await readAllSteps(sql, slot), offeredBy(starterKey, slot));
  await writeSteps(sql, plan.steps, timestamp());
}

export function changeStarter(slot: Slot, starter: StarterKey): Promise<Outcome> {
  return attempt(() => editRoutines((sql) => applyStarter(sql, slot, starter)));
}

function useAllSteps(slot: Slot): Answer<Step[]> {
  return useRead(keyedRead(['steps', slot], (sql) => readAllSteps(sql, slot)));
}

/** The archived step that a new one of this name would bring back, with its old place. */
export function useReturningStep(slot: Slot, name: string): (Step & { place: number }) | undefined {
  const routine = useAllSteps(slot).data ?? [];
  const step = returningStep(
    routine,
    name,
    useRoutines((state) => state.starters[slot]),
  );
  const place = routine
    .filter(({ id, archived }) => !archived || id === step?.id)
    .findIndex(({ id }) => id === step?.id);
  return step && { ...step, place };
}

/** What changing to this starter would do. */
export function useStarterPlan(slot: Slot, starter: StarterKey): Answer<StarterPlan> {
  const { data, ...rest } = useAllSteps(slot);
  return { data: data && planStarter(data, offeredBy(starter, slot)), ...rest };
}
