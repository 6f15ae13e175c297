import { useShallow } from 'zustand/react/shallow';
import { wasEverTicked } from '@/db/completions';
import { readMonth } from '@/db/history';
import { checklistOn, type Checklist, type ChecklistView } from '@/domain/checklist';
import { monthOf } from '@/domain/dates';
import type { History, MonthRecords } from '@/domain/history';
import type { Day, Month, Slot } from '@/domain/records';
import { withChange, type TickChange } from '@/domain/ticks';
import { useClock, useToday } from '@/state/core/clock';
import {
  keyedRead,
  reviseAnswers,
  useFreshRead,
  useRead,
  type Answer,
  type Read,
} from '@/state/core/queries';
import { useRoutines } from './routines';
import { useSettings } from './settings';
import { useTickOverlay } from './tickOverlay';

export function monthRead(month: Month): Read<MonthRecords> {
  return keyedRead(['history', month], (sql) => readMonth(sql, month));
}

/** Puts what a write has done into the months in memory. */
export function reviseMonths(revise: (records: MonthRecords, month: Month) => MonthRecords): void {
  reviseAnswers('history', revise);
}

/** A month as it is saved. */
export function useHistory(month: Month): Answer<History> {
  const { data, error, retry } = useRead(monthRead(month));
  const today = useToday();
  const steps = useRoutines((state) => state.steps);
  const onboardedOn = useSettings((state) => state.onboardedOn) ?? today;
  return { data: data && { ...data, today, steps, onboardedOn }, error, retry };
}

/** For a screen whose parts read the month themselves: it redraws only if the read fails. */
export function useMonthError(month: Month): Omit<Answer<unknown>, 'data'> {
  return useRead({ ...monthRead(month), notifyOnChangeProps: ['error'] });
}

/** Keeps a month in memory, so that moving to it does not wait. */
export function useReadAhead(month: Month): void {
  useRead({ ...monthRead(month), notifyOnChangeProps: [] });
}

/** For actions: a month as the screens show it at this moment, with the ticks that still wait. */
export function historyShown(records: MonthRecords): History {
  const { today } = useClock.getState();
  const { steps } = useRoutines.getState();
  const onboardedOn = useSettings.getState().onboardedOn ?? today;
  const history: History = { ...records, today, steps, onboardedOn };
  return useTickOverlay.getState().waiting.reduce(withChange, history);
}

/** One routine on one day, with the ticks that still wait. Undefined until its month is read. */
export function useChecklist(day: Day, slot: Slot, view: ChecklistView): Checklist | undefined {
  const { data: history } = useHistory(monthOf(day));
  const here = ({ date, ticks }: TickChange): boolean => date === day && ticks[0]?.slot === slot;
  const waiting = useTickOverlay(useShallow((state) => state.waiting.filter(here)));
  return history && checklistOn(waiting.reduce(withChange, history), day, slot, view);
}

export function useWasEverTicked(stepId: string): boolean | undefined {
  return useFreshRead((sql) => wasEverTicked(sql, stepId)).data;
}
