import { daysOf } from './dates';
import { itemsOn, statusOn, type DayStatus, type History } from './history';
import type { Day, Month, Slot } from './records';

export function markersOf(history: History, month: Month): Map<Day, DayStatus | null> {
  return new Map(daysOf(month).map((day) => [day, statusOn(history, day)]));
}

export function countFullDays(markers: ReadonlyMap<Day, DayStatus | null>): number {
  return [...markers.values()].filter((status) => status === 'full').length;
}

export interface StepCount {
  stepId: string;
  slot: Slot;
  name: string;
  /** On how many days it was ticked. */
  days: number;
}

/** Every step that was ticked or due in the month, under its last name there, AM before PM. */
export function stepCounts(history: History, month: Month): StepCount[] {
  const counts = new Map<string, StepCount>();
  for (const day of daysOf(month)) {
    const begun = day >= history.onboardedOn || day === history.today;
    for (const { stepId, slot, name, done, scheduled } of itemsOn(history, day)) {
      if (!done && !(begun && scheduled)) continue;
      const days = (counts.get(stepId)?.days ?? 0) + Number(done);
      counts.set(stepId, { stepId, slot, name, days });
    }
  }
  return [...counts.values()].sort((a, b) => a.slot.localeCompare(b.slot));
}
