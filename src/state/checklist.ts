import { useCallback } from 'react';
import { readFirstTickDay, readTicks, type TicksByDay } from '@/db/completions';
import { read } from '@/db/connection';
import { readStarters } from '@/db/routines';
import { readSchedule } from '@/db/schedule';
import type { Sql } from '@/db/sql';
import { readActiveSteps } from '@/db/steps';
import { localTime, type LocalTime } from '@/device/clock';
import { monthOf } from '@/domain/dates';
import type { Day, Month, ScheduleRow, Slot, StarterKey, Step, Tick } from '@/domain/records';
import { createStore } from './store';
import { useQuery, type Query } from './useQuery';

interface MonthRecords {
  schedule: readonly ScheduleRow[];
  ticks: TicksByDay;
}

interface Saved {
  starters: Record<Slot, StarterKey>;
  steps: readonly Step[];
  firstTickOn: Day | null;
  /** The months that have been shown since the last edit of a routine. */
  months: Partial<Record<Month, MonthRecords>>;
}

export interface Checklist extends Saved, LocalTime {
  /** Ticks that show on screen while their writes wait, oldest first. */
  unsaved: readonly Tick[];
  /** The earlier day that Today shows, or null to follow the clock. */
  picked: Day | null;
}

export const useChecklist = createStore<Checklist>(() => ({
  ...localTime(),
  starters: { AM: 'blank', PM: 'blank' },
  steps: [],
  firstTickOn: null,
  months: {},
  unsaved: [],
  picked: null,
}));

/** Brings the view up to the device's clock, and returns today's date. */
export function syncClock(): Day {
  const now = localTime();
  const { today, hour, zone } = useChecklist.getState();
  if (now.today !== today) useChecklist.setState({ ...now, picked: null });
  else if (now.hour !== hour || now.zone !== zone) useChecklist.setState(now);
  return now.today;
}

async function readMonth(sql: Sql, month: Month): Promise<MonthRecords> {
  const range = [`${month}-01`, `${month}-31`] as const;
  const [schedule, ticks] = await Promise.all([
    readSchedule(sql, ...range),
    readTicks(sql, ...range),
  ]);
  return { schedule, ticks };
}

/** All that Today needs. Setting it drops the other months, which are read again when shown. */
export async function readChecklist(sql: Sql, today: Day): Promise<Saved> {
  const month = monthOf(today);
  const [starters, steps, firstTickOn, records] = await Promise.all([
    readStarters(sql),
    readActiveSteps(sql),
    readFirstTickDay(sql),
    readMonth(sql, month),
  ]);
  return { starters, steps, firstTickOn, months: { [month]: records } };
}

export async function loadMonth(month: Month): Promise<void> {
  const records = await read((sql) => readMonth(sql, month));
  useChecklist.setState(({ months }) => ({ months: { ...months, [month]: records } }));
}

/** Reads a month, unless it is in memory. */
export function useMonth(month: Month): Omit<Query<void>, 'data'> & { ready: boolean } {
  const ready = useChecklist((state) => month in state.months);
  const load = useCallback(async () => (ready ? undefined : loadMonth(month)), [month, ready]);
  const { failed, retry } = useQuery(load, null);
  return { ready, failed, retry };
}
