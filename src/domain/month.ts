import { daysOf } from './dates';
import { itemsOn, routineOn, statusOn, type DayStatus, type History } from './history';
import { SLOTS, type Day, type Month, type Slot } from './records';
import { nameKey } from './text';

export function markersOf(history: History, month: Month): Map<Day, DayStatus | null> {
  return new Map(daysOf(month).map((day) => [day, statusOn(history, day)]));
}

export function countFullDays(markers: ReadonlyMap<Day, DayStatus | null>): number {
  return [...markers.values()].filter((status) => status === 'full').length;
}

export interface StepCount {
  slot: Slot;
  name: string;
  /** On how many days it was ticked. */
  days: number;
}

/** Step ids in the order of the month's last routines. One that has left keeps its old place. */
function stepOrder(history: History, month: Month): string[] {
  const order: string[] = [];
  const routines = new Set(daysOf(month).map((day) => routineOn(history, day)));
  for (const routine of [history.steps, ...routines].reverse()) {
    let place = -1;
    for (const { id } of routine) {
      if (order.includes(id)) place = order.indexOf(id);
      else order.splice(++place, 0, id);
    }
  }
  return order;
}

/** Every name that was ticked or due in the month, in the routines' order. */
export function stepCounts(history: History, month: Month): StepCount[] {
  const order = stepOrder(history, month);
  const rows = new Map<string, { slot: Slot; name: string; place: number; ticked: Set<Day> }>();
  for (const day of daysOf(month)) {
    const begun = day >= history.onboardedOn || day === history.today;
    for (const { stepId, slot, tickedAs: name, done, scheduled } of itemsOn(history, day)) {
      if (!done && !(begun && scheduled)) continue;
      const key = slot + nameKey(name);
      const ticked = rows.get(key)?.ticked ?? new Set();
      if (done) ticked.add(day);
      const place = order.includes(stepId) ? order.indexOf(stepId) : order.length;
      rows.set(key, { slot, name, place, ticked });
    }
  }
  return [...rows.values()]
    .sort((a, b) => SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot) || a.place - b.place)
    .map(({ slot, name, ticked }) => ({ slot, name, days: ticked.size }));
}
