import type { Slot, StarterKey } from '@/domain/records';
import type { Sql } from './sql';

export async function readStarters(sql: Sql): Promise<Record<Slot, StarterKey>> {
  const rows = await sql.getAllAsync<{ slot: Slot; starterKey: StarterKey }>(
    'SELECT slot, starterKey FROM routines',
    [],
  );
  const starters: Record<Slot, StarterKey> = { AM: 'blank', PM: 'blank' };
  for (const row of rows) starters[row.slot] = row.starterKey;
  return starters;
}

/** Creates the slot's routine, or changes only the starter of the one that it has. */
export async function writeRoutine(
  sql: Sql,
  routine: { id: string; slot: Slot; starterKey: StarterKey; createdAt: string },
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO routines (id, slot, starterKey, createdAt) VALUES (?, ?, ?, ?)
     ON CONFLICT (slot) DO UPDATE SET starterKey = excluded.starterKey`,
    [routine.id, routine.slot, routine.starterKey, routine.createdAt],
  );
}
