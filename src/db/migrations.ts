import type { Day } from '@/domain/records';
import { toFormat1 } from './formats/format1';
import { toFormat2 } from './formats/format2';
import { toFormat3 } from './formats/format3';
import { readFormat } from './settings';
import type { Sql } from './sql';

/** `openedAs` is the format that the database had before any of these ran. */
type Migration = (sql: Sql, today: Day, openedAs: number) => Promise<void>;

/** Entry n takes format version n to n + 1. A released entry never changes. */
export const MIGRATIONS: readonly Migration[] = [toFormat1, toFormat2, toFormat3];

export class NewerFormat extends Error {}

/** 0 for a database with nothing in it. */
async function versionOf(sql: Sql): Promise<number> {
  const tables = await sql.getAllAsync("SELECT 1 FROM sqlite_master WHERE name = 'settings'", []);
  return tables.length === 0 ? 0 : readFormat(sql);
}

/** `beforeCreating` runs, and may throw, if the database is empty. */
export async function migrate(
  sql: Sql,
  today: Day,
  beforeCreating?: () => Promise<void>,
): Promise<void> {
  const version = await versionOf(sql);
  if (version > MIGRATIONS.length) throw new NewerFormat();
  if (version === 0) await beforeCreating?.();
  for (const [offset, migration] of MIGRATIONS.slice(version).entries()) {
    await sql.withTransactionAsync(async () => {
      await migration(sql, today, version);
      await sql.runAsync('UPDATE settings SET schemaVersion = ?', [version + offset + 1]);
    });
  }
}
