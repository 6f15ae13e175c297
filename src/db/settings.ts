import type { Day, Settings, ThemeChoice } from '@/domain/records';
import type { Sql, Stored } from './sql';

interface SavedSettings extends Settings {
  /** The database is a restored one, and its photos are still to move in. */
  restorePending: boolean;
}

export async function readFormat(sql: Sql): Promise<number> {
  const [row] = await sql.getAllAsync<{ schemaVersion: number }>(
    'SELECT schemaVersion FROM settings',
    [],
  );
  return row?.schemaVersion ?? 0;
}

export async function readSettings(sql: Sql): Promise<SavedSettings> {
  const [row] = await sql.getAllAsync<Stored<SavedSettings>>(
    `SELECT onboardedOn, lockEnabled, theme, copySavedOn AS backupSavedOn, restorePending
     FROM settings`,
    [],
  );
  if (!row) throw new Error('The settings row is missing');
  return { ...row, lockEnabled: !!row.lockEnabled, restorePending: !!row.restorePending };
}

export async function writeOnboardedOn(sql: Sql, day: Day): Promise<void> {
  await sql.runAsync('UPDATE settings SET onboardedOn = ?', [day]);
}

export async function writeTheme(sql: Sql, theme: ThemeChoice): Promise<void> {
  await sql.runAsync('UPDATE settings SET theme = ?', [theme]);
}

export async function writeLockEnabled(sql: Sql, enabled: boolean): Promise<void> {
  await sql.runAsync('UPDATE settings SET lockEnabled = ?', [Number(enabled)]);
}

/** On its own, for a database whose other parts cannot be read. */
export async function readLockEnabled(sql: Sql): Promise<boolean> {
  const [row] = await sql.getAllAsync<{ lockEnabled: number }>(
    'SELECT lockEnabled FROM settings',
    [],
  );
  if (!row) throw new Error('The settings row is missing');
  return !!row.lockEnabled;
}

export async function writeBackupSavedOn(sql: Sql, day: Day): Promise<void> {
  await sql.runAsync('UPDATE settings SET copySavedOn = ?', [day]);
}

export async function writeRestorePending(sql: Sql, pending: boolean): Promise<void> {
  await sql.runAsync('UPDATE settings SET restorePending = ?', [Number(pending)]);
}
