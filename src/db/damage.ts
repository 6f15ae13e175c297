import type { Sql } from './sql';

export class Damaged extends Error {}

export function isDamage(error: unknown): boolean {
  return (
    error instanceof Damaged ||
    /malformed|not a database|unsupported file format/.test(String(error))
  );
}

/** Reads every page and index. */
export async function assertSound(sql: Sql): Promise<void> {
  const [row] = await sql.getAllAsync<{ integrity_check: string }>('PRAGMA integrity_check(1)', []);
  if (row?.integrity_check !== 'ok') throw new Damaged(row?.integrity_check);
}
