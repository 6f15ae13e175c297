import { useMemo } from 'react';
import { wasEverTicked } from '@/db/completions';
import { readMonth } from '@/db/history';
import { checklistOn, type Checklist, type ChecklistView } from '@/domain/checklist';
import { monthOf } from '@/domain/dates';
import type { History, MonthRecords } from '@/domain/history';
import type { Day, Month, Slot } from '@/domain/records';
import { ticksAfter, withChange } from '@/domain/ticks';
import { useClock, useToday } from '@/state/core/clock';
import {
  keyedRead,
  reviseAnswers,
  useFreshRead,
  useRead,
  useSelection,
  type Answer,
  type Read,
} from '@/state/core/queries';
import { useRoutines } from './routines';
import { useSettings } from './settings';
import { tickOverlay } from './tickOverlay';

export function monthRead(month: Month): Read<MonthRecords> {
  return keyedRead(['history', month], (sql) => readMonth(sql, month));
}

/** Puts what a write has done into the months in memory. */
export function reviseMonths(revise: (records: MonthRecords, month: Month) => MonthRecords): void {
  reviseAnswers('history', revise);
}

function usePresent(): Omit<History, keyof MonthRecords> {
  const today = useToday();
  const steps = useRoutines((state) => state.steps);
  const onboardedOn = useSettings((state) => state.onboardedOn) ?? today;
  return { today, steps, onboardedOn };
}

/** A month as it is saved. */
export function useHistory(month: Month): Answer<History> {
  const { data, error, retry } = useRead(monthRead(month));
  const present = usePresent();
  return { data: data && { ...data, ...present }, error, retry };
}

/** For a screen whose parts read the month themselves: it redraws only if the read fails. */
export function useMonthError(month: Month): Omit<Answer<unknown>, 'data'> {
  return useRead({ ...monthRead(month), notifyOnChangeProps: ['error'] });
}

/** For actions: a month as the screens show it at this moment, with the ticks that still wait. */
export function historyShown(records: MonthRecords): History {
  const { today } = useClock.getState();
  const { steps } = useRoutines.getState();
  const onboardedOn = useSettings.getState().onboardedOn ?? today;
  const history: History = { ...records, today, steps, onboardedOn };
  return tickOverlay.getState().waiting.reduce(withChange, history);
}

/**
 * One routine on one day, with the ticks that still wait. Undefined until its month is read. Saving a
 * tick moves it from the overlay to the month, which leaves the selection as it was.
 */
export function useChecklist(day: Day, slot: Slot, view: ChecklistView): Checklist | undefined {
  const present = usePresent();
  const month = monthOf(day);
  const options = useMemo(() => monthRead(month), [month]);
  const selection = useSelection(options, tickOverlay, (records, { waiting }) => {
    if (!records) return undefined;
    const ticks = waiting
      .filter(({ date }) => date === day)
      .reduce(ticksAfter, records.ticks[day] ?? [])
      // "Before you began" depends on the other routine too.
      .filter((tick) => tick.slot === slot || day < present.onboardedOn);
    return [records.days, records.versions, ...ticks] as const;
  });
  if (!selection) return undefined;
  const [days, versions, ...ticks] = selection;
  return checklistOn({ ...present, days, versions, ticks: { [day]: ticks } }, day, slot, view);
}

export function useWasEverTicked(stepId: string): boolean | undefined {
  return useFreshRead((sql) => wasEverTicked(sql, stepId)).data;
}
