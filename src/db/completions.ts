import type { MonthRecords, SavedTick } from '@/domain/history';
import type { Day, Tick } from '@/domain/records';
import type { Sql, Stored } from './sql';

export async function readTicks(sql: Sql, first: Day, last: Day): Promise<MonthRecords['ticks']> {
  const rows = await sql.getAllAsync<Stored<Omit<SavedTick, 'done'>>>(
    `SELECT c.stepId, c.date, c.slot, c.stepNameSnapshot AS name, c.addedLater,
       coalesce(s.kind, (SELECT p.type FROM step_products sp JOIN products p ON p.id = sp.productId
         WHERE sp.stepId = s.id ORDER BY sp.position LIMIT 1)) AS type
     FROM completions c JOIN steps s ON s.id = c.stepId WHERE c.date BETWEEN ? AND ?`,
    [first, last],
  );
  const ticks: Record<Day, SavedTick[]> = {};
  for (const row of rows) {
    (ticks[row.date] ??= []).push({ ...row, addedLater: !!row.addedLater, done: true });
  }
  return ticks;
}

export async function readFirstTickDay(sql: Sql): Promise<Day | null> {
  const [row] = await sql.getAllAsync<{ day: Day | null }>(
    'SELECT min(date) AS day FROM completions',
    [],
  );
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
    `INSERT INTO completions (id, stepId, stepNameSnapshot, slot, date, completedAt, addedLater)
     SELECT value ->> 'id', value ->> 'stepId', value ->> 'name', value ->> 'slot',
       value ->> 'date', ?, value ->> 'addedLater'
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
