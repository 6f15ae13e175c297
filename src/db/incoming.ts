// A backup's database, checked and upgraded in memory before it replaces the journal.
import { deserializeDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { isPhotoFileName } from '@/domain/photos';
import type { Day, Settings } from '@/domain/records';
import { replaceDatabase } from './connection';
import { assertSound, Damaged } from './damage';
import { migrate, versionOf } from './migrations';
import { readPhotoFileNames } from './photos';
import { PRAGMAS, sessionOn } from './session';
import type { Sql } from './sql';

export interface Holdings {
  days: number;
  notes: number;
  photos: number;
  /** How many reminders are on. */
  reminders: number;
}

export interface IncomingDatabase {
  holdings: Holdings;
  /** Makes it the journal, with these settings, and with its photos marked as still to move in. */
  install: (settings: Pick<Settings, 'lockEnabled' | 'backupSavedOn'>) => Promise<void>;
  close: () => Promise<void>;
}

/** Every table, index, view and trigger, with its columns. */
async function shapeOf(sql: Sql): Promise<string> {
  const parts = await sql.getAllAsync(
    `SELECT m.type, m.name, (SELECT group_concat(name) FROM pragma_table_info(m.name)) AS columns
     FROM sqlite_master m WHERE m.name NOT LIKE 'sqlite%' ORDER BY m.name`,
    [],
  );
  return JSON.stringify(parts);
}

async function expectedShape(today: Day): Promise<string> {
  const blank = await openDatabaseAsync(':memory:', { useNewConnection: true });
  try {
    await migrate(sessionOn(blank), today);
    return await shapeOf(sessionOn(blank));
  } finally {
    await blank.closeAsync();
  }
}

async function check(database: SQLiteDatabase, today: Day): Promise<Holdings> {
  const sql = sessionOn(database);
  await sql.execAsync(PRAGMAS);
  await assertSound(sql);
  if ((await versionOf(sql)) === 0) throw new Damaged('It is empty');
  await migrate(sql, today);
  if ((await shapeOf(sql)) !== (await expectedShape(today))) throw new Damaged('Other tables');
  // Deleting a photo removes the file that its row names.
  if (!(await readPhotoFileNames(sql)).every(isPhotoFileName)) throw new Damaged('A bad file name');
  const [holdings] = await sql.getAllAsync<Holdings>(
    `SELECT (SELECT count(DISTINCT date) FROM completions) AS days,
       (SELECT count(*) FROM notes) AS notes, (SELECT count(*) FROM photos) AS photos,
       (SELECT count(*) FROM reminders WHERE enabled) AS reminders`,
    [],
  );
  return holdings as Holdings;
}

export async function openIncoming(bytes: Uint8Array, today: Day): Promise<IncomingDatabase> {
  if (bytes.length === 0) throw new Damaged('It is empty');
  const database = await deserializeDatabaseAsync(bytes, { useNewConnection: true });
  const close = (): Promise<void> => database.closeAsync();
  const holdings = await check(database, today).catch(async (error) => {
    await close();
    throw error;
  });
  return {
    holdings,
    close,
    async install({ lockEnabled, backupSavedOn }) {
      await sessionOn(database).runAsync(
        'UPDATE settings SET lockEnabled = ?, copySavedOn = ?, restorePending = 1',
        [Number(lockEnabled), backupSavedOn],
      );
      await replaceDatabase(database);
    },
  };
}
