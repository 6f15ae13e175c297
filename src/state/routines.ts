import { useCallback } from 'react';
import { wasEverTicked } from '@/db/completions';
import { read, write } from '@/db/connection';
import { writeRoutine } from '@/db/routines';
import type { Sql } from '@/db/sql';
import { readAllSteps, removeStep, writeStep, writeStepProducts } from '@/db/steps';
import { timestamp } from '@/device/clock';
import { newId } from '@/device/ids';
import type { Day, Slot, StarterKey, Step } from '@/domain/records';
import { planStarter } from '@/domain/starters';
import { validStep, type StepDraft } from '@/domain/validation';
import { attempt, type Outcome } from './attempt';
import { readChecklist, syncClock, useChecklist } from './checklist';
import { useQuery, type Query } from './useQuery';

type Edit = (sql: Sql, active: Step[], today: Day) => Promise<void>;

/** One transaction that changes a routine from today, and then the view. */
function editRoutine(slot: Slot, edit: Edit): Promise<Outcome> {
  return attempt(async () => {
    const today = syncClock();
    const saved = await write(async (sql) => {
      const active = (await readAllSteps(sql, slot)).filter((step) => !step.archived);
      await edit(sql, active, today);
      return readChecklist(sql, today);
    });
    useChecklist.setState(saved);
  });
}

/** Saves those of `steps` that are new, back from the archive or in another place. */
async function writeMoved(sql: Sql, before: Step[], steps: Step[], today: Day): Promise<void> {
  for (const step of steps) {
    const old = before.find(({ id }) => id === step.id);
    if (!old || old.archived || old.position !== step.position) {
      await writeStep(sql, step, today, timestamp());
    }
  }
}

/** Creates the routine from a starter, or changes it to one. Call it inside a transaction. */
export async function applyStarter(
  sql: Sql,
  slot: Slot,
  starterKey: StarterKey,
  today: Day,
): Promise<void> {
  await writeRoutine(sql, { id: newId(), slot, starterKey, createdAt: timestamp() });
  const before = await readAllSteps(sql, slot);
  const plan = planStarter(before, slot, starterKey, () => newId());
  for (const step of plan.removed) {
    await writeStep(sql, { ...step, archived: true }, today, timestamp());
  }
  await writeMoved(sql, before, plan.steps, today);
}

export function changeStarter(slot: Slot, starterKey: StarterKey): Promise<Outcome> {
  return editRoutine(slot, (sql, _active, today) => applyStarter(sql, slot, starterKey, today));
}

/** Changes the step with this id, or adds one at the end. */
export function saveStep(slot: Slot, draft: StepDraft, id?: string): Promise<Outcome> {
  return editRoutine(slot, async (sql, active, today) => {
    const otherNames = active.filter((step) => step.id !== id).map((step) => step.name);
    const { name, activeDays, productIds } = validStep(draft, otherNames);
    const step = active.find((other) => other.id === id) ?? {
      id: newId(),
      slot,
      kind: null,
      position: (active.at(-1)?.position ?? -1) + 1,
      archived: false,
    };
    await writeStep(sql, { ...step, name, activeDays }, today, timestamp());
    await writeStepProducts(sql, step.id, productIds);
  });
}

/** A step with history is archived. One that was never ticked is removed from every day. */
export function deleteStep(slot: Slot, id: string): Promise<Outcome> {
  return editRoutine(slot, async (sql, active, today) => {
    const step = active.find((other) => other.id === id);
    if (!step) return;
    if (await wasEverTicked(sql, id)) {
      await writeStep(sql, { ...step, archived: true }, today, timestamp());
    } else {
      await removeStep(sql, id);
    }
  });
}

/** Moves a step by a number of places: down if positive. */
export function moveStep(slot: Slot, id: string, by: number): Promise<Outcome> {
  return editRoutine(slot, async (sql, active, today) => {
    const from = active.findIndex((step) => step.id === id);
    if (from < 0) return;
    const order = [...active];
    order.splice(Math.max(0, from + by), 0, ...order.splice(from, 1));
    const steps = order.map((step, position) => ({ ...step, position }));
    await writeMoved(sql, active, steps, today);
  });
}

/** A routine's steps with the archived ones, to preview a change of starter. */
export function useAllSteps(slot: Slot): Query<Step[]> {
  const load = useCallback(() => read((sql) => readAllSteps(sql, slot)), [slot]);
  return useQuery(load, null);
}
