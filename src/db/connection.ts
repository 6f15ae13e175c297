import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import pLimit from 'p-limit';
import { assertSound, isDamage } from './damage';
import { LENIENT, PRAGMAS, sessionOn } from './session';
import { readSettings } from './settings';
import type { Sql } from './sql';

export const DATABASE_NAME = 'journal.db';

/** Everything passes through one queue: overlapping transactions on a connection would merge. */
const inTurn = pLimit(1);
let database: SQLiteDatabase | undefined;

async function close(): Promise<void> {
  const open = database;
  database = undefined;
  await open?.closeAsync();
}

async function reopen(pragmas: string = PRAGMAS): Promise<SQLiteDatabase> {
  await close();
  database = await openDatabaseAsync(DATABASE_NAME);
  await database.execAsync(pragmas);
  return database;
}

async function remove(): Promise<void> {
  await close();
  await deleteDatabaseAsync(DATABASE_NAME);
}

function opened(): SQLiteDatabase {
  if (!database) throw new Error('The database is not open');
  return database;
}

/** Opens the file, and runs `prepare` before anything else can use it. */
export function openDatabase(prepare: (sql: Sql) => Promise<void>): Promise<void> {
  return inTurn(async () => prepare(sessionOn(await reopen())));
}

/** Runs a task with the connection to itself. */
export function read<T>(task: (sql: Sql) => Promise<T>): Promise<T> {
  return inTurn(() => task(sessionOn(opened())));
}

/** Runs a task in a transaction: all of it is saved, or none. */
export function write<T>(task: (sql: Sql) => Promise<T>): Promise<T> {
  return inTurn(async () => {
    const sql = sessionOn(opened());
    let result!: T;
    await sql.withTransactionAsync(async () => {
      result = await task(sql);
    });
    return result;
  });
}

/** The whole database, if it is sound. */
export function serializeDatabase(): Promise<Uint8Array> {
  return inTurn(async () => {
    await assertSound(sessionOn(opened()));
    // An empty file passes that check.
    await readSettings(sessionOn(opened()));
    return opened().serializeAsync();
  });
}

/** It needs no free space, and reads no page. */
export function removeDatabase(): Promise<void> {
  return inTurn(remove);
}

/** One transaction. Only a file that is too damaged to take one is removed first. */
function replaceDatabase(sourceDatabase: SQLiteDatabase): Promise<void> {
  const overwrite = async (): Promise<void> =>
    backupDatabaseAsync({ sourceDatabase, destDatabase: await reopen(LENIENT + PRAGMAS) });
  return inTurn(() =>
    overwrite().catch(async (error) => {
      if (!isDamage(error)) throw error;
      await remove();
      await overwrite();
    }),
  );
}

/** Lends a task an empty database in memory, which `install` makes the journal. */
export async function withSpareDatabase(
  task: (sql: Sql, install: () => Promise<void>) => Promise<void>,
): Promise<void> {
  const spare = await openDatabaseAsync(':memory:', { useNewConnection: true });
  await task(sessionOn(spare), () => replaceDatabase(spare)).finally(() => spare.closeAsync());
}
