import type { Day, Settings, ThemeChoice } from '@/domain/records';
import type { Sql, Stored } from './sql';

export async function readSettings(sql: Sql): Promise<Settings> {
  const [row] = await sql.getAllAsync<Stored<Settings>>(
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

export async function writeRestoreFinished(sql: Sql): Promise<void> {
  await sql.execAsync('UPDATE settings SET restorePending = 0');
}
