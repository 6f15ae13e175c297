import { daysOf } from './dates';
import { statusOn, type DayStatus, type History } from './history';
import type { Day, Month } from './records';

export function markersOf(history: History, month: Month): Map<Day, DayStatus | null> {
  return new Map(daysOf(month).map((day) => [day, statusOn(history, day)]));
}

export function countFullDays(markers: ReadonlyMap<Day, DayStatus | null>): number {
  return [...markers.values()].filter((status) => status === 'full').length;
}
