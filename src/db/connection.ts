import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';
import type { Day } from '@/domain/records';
import { migrate } from './migrations';
import type { Sql } from './sql';

/**
 * With a rollback journal and secure_delete, deleted text is gone from the files at commit.
 * A write-ahead log would keep it. The cache may grow to 16 MB, so that ten years fit in it when
 * Erase all rewrites every page.
 */
const PRAGMAS = `
  PRAGMA journal_mode = DELETE;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
  PRAGMA foreign_keys = ON;`;

/** Everything passes through one queue: overlapping transactions on a connection would merge. */
const inTurn = pLimit(1);
let database: SQLiteDatabase | undefined;

export function openDatabase(today: Day): Promise<void> {
  return inTurn(async () => {
    const previous = database;
    database = undefined;
    await previous?.closeAsync();
    database = await openDatabaseAsync('journal.db');
    await database.execAsync(PRAGMAS);
    await migrate(database, today);
  });
}

/** Runs a task with the connection to itself, outside any transaction. */
export function withConnection<T>(task: (sql: Sql) => Promise<T>): Promise<T> {
  return inTurn(() => {
    if (!database) throw new Error('The database is not open');
    return task(database);
  });
}

export const read = withConnection;

/** Runs a task in a transaction: all of it is saved, or none. */
export function write<T>(task: (sql: Sql) => Promise<T>): Promise<T> {
  return withConnection(async (sql) => {
    let result!: T;
    await sql.withTransactionAsync(async () => {
      result = await task(sql);
    });
    return result;
  });
}
