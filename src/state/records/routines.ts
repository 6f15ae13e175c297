import { write } from '@/db/connection';
import { recordVersion } from '@/db/history';
import { readStarters } from '@/db/routines';
import type { Sql } from '@/db/sql';
import { readActiveSteps } from '@/db/steps';
import type { Day, Slot, StarterKey, Step } from '@/domain/records';
import { kindOf } from '@/domain/steps';
import { syncClock } from '@/state/core/clock';
import { outdate, type Topic } from '@/state/core/queries';
import { createStore } from '@/state/core/store';

interface Routines {
  starters: Record<Slot, StarterKey>;
  /** Both routines in order, without archived steps. */
  steps: readonly Step[];
}

export const useRoutines = createStore<Routines>(() => ({
  starters: { AM: 'blank', PM: 'blank' },
  steps: [],
}));

export async function readRoutines(sql: Sql): Promise<Routines> {
  const [starters, steps] = await Promise.all([readStarters(sql), readActiveSteps(sql)]);
  return { starters, steps };
}

export function useStepsOf(slot: Slot): Step[] {
  return useRoutines((state) => state.steps).filter((step) => step.slot === slot);
}

/** Whether any of the routine's steps has directions. */
export function useHasGuide(slot: Slot): boolean {
  return useRoutines((state) =>
    state.steps.some((step) => step.slot === slot && kindOf(step.name)),
  );
}

/** One transaction that may change the routines or their products, with effect from today. */
export async function editRoutines<T>(
  edit: (sql: Sql, today: Day) => Promise<T>,
  alsoOutdated: readonly Topic[] = [],
): Promise<T> {
  const { today } = syncClock();
  const [routines, result] = await write(async (sql) => {
    const before = await readActiveSteps(sql);
    const edited = await edit(sql, today);
    const after = await readRoutines(sql);
    if (JSON.stringify(after.steps) !== JSON.stringify(before)) await recordVersion(sql, today);
    return [after, edited] as const;
  });
  useRoutines.setState(routines);
  await outdate(['history', 'steps', ...alsoOutdated]);
  return result;
}
