import type { MonthRecords } from '@/domain/history';
import type { Day, Tick } from '@/domain/records';
import type { Sql } from './sql';

export async function readTicks(sql: Sql, first: Day, last: Day): Promise<MonthRecords['ticks']> {
  const rows = await sql.getAllAsync<Tick>(
    'SELECT stepId, date, slot, stepNameSnapshot AS name FROM completions WHERE date BETWEEN ? AND ?',
    [first, last],
  );
  const ticks: Record<Day, Tick[]> = {};
  for (const row of rows) (ticks[row.date] ??= []).push(row);
  return ticks;
}

export const FIRST_TICK_DAY = 'SELECT min(date) AS day FROM completions';

export async function readFirstTickDay(sql: Sql): Promise<Day | null> {
  const [row] = await sql.getAllAsync<{ day: Day | null }>(FIRST_TICK_DAY, []);
  return row?.day ?? null;
}

export async function wasEverTicked(sql: Sql, stepId: string): Promise<boolean> {
  const rows = await sql.getAllAsync('SELECT 1 FROM completions WHERE stepId = ? LIMIT 1', [
    stepId,
  ]);
  return rows.length > 0;
}

/** Saves ticks. One that is there already stays as it is. */
export async function writeTicks(
  sql: Sql,
  ticks: readonly (Tick & { id: string })[],
  now: string,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO completions (id, stepId, stepNameSnapshot, slot, date, completedAt)
     SELECT value ->> 'id', value ->> 'stepId', value ->> 'name', value ->> 'slot',
       value ->> 'date', ?
     FROM json_each(?) WHERE TRUE ON CONFLICT (stepId, date) DO NOTHING`,
    [now, JSON.stringify(ticks)],
  );
}

export async function removeTicks(sql: Sql, date: Day, stepIds: readonly string[]): Promise<void> {
  await sql.runAsync(
    'DELETE FROM completions WHERE date = ? AND stepId IN (SELECT value FROM json_each(?))',
    [date, JSON.stringify(stepIds)],
  );
}
