// What the checklist store says of a day or a month. Every row runs its selector on every change,
// so each answer is worked out once for its inputs.
import { weakMapMemoize } from 'reselect';
import type { TicksByDay } from '@/db/completions';
import { daysOf, monthOf } from '@/domain/dates';
import type { Day, Month, ScheduleRow, Slot, Step, Tick } from '@/domain/records';
import {
  itemsOn,
  routineOn,
  statusOn,
  type DayItem,
  type DayStatus,
  type History,
} from '@/domain/schedule';
import type { Checklist } from './checklist';
import { useSettings } from './settings';

export type Markers = readonly (DayStatus | null)[];

const NONE = [] as const;

const historyFrom = weakMapMemoize(
  (
    steps: readonly Step[],
    schedule: readonly ScheduleRow[],
    today: Day,
    onboardedOn: Day,
  ): History => ({ steps, schedule, today, onboardedOn }),
);

const itemsFrom = weakMapMemoize(
  (history: History, unsaved: readonly Tick[], saved: readonly Tick[], day: Day) =>
    itemsOn(history, day, [...saved, ...unsaved.filter((tick) => tick.date === day)]),
);

const markersFrom = weakMapMemoize(
  (history: History, ticks: TicksByDay, month: Month, firstTickOn: Day | null): Markers =>
    daysOf(month).map((day) => statusOn(history, day, ticks[day] ?? NONE, firstTickOn)),
);

function historyOf({ steps, months, today }: Checklist, month: Month): History {
  const onboardedOn = useSettings.getState().onboardedOn ?? today;
  return historyFrom(steps, months[month]?.schedule ?? NONE, today, onboardedOn);
}

export function selectItems(state: Checklist, day: Day, slot: Slot): DayItem[] {
  const month = monthOf(day);
  const saved = state.months[month]?.ticks[day] ?? NONE;
  const items = itemsFrom(historyOf(state, month), state.unsaved, saved, day);
  return items.filter((item) => item.slot === slot);
}

export function selectRoutineIsEmpty(state: Checklist, day: Day, slot: Slot): boolean {
  return !routineOn(historyOf(state, monthOf(day)), day).some((step) => step.slot === slot);
}

/** One marker, or null, for each day of a month that has been read. They follow what is saved. */
export function selectMarkers(state: Checklist, month: Month): Markers {
  const ticks = state.months[month]?.ticks;
  return ticks ? markersFrom(historyOf(state, month), ticks, month, state.firstTickOn) : NONE;
}
