import type { SQLiteDatabase, SQLiteExecuteAsyncResult } from 'expo-sqlite';
import type { Sql, SqlValue } from './sql';

/**
 * With a rollback journal and secure_delete, deleted text is gone from the files at commit.
 * A write-ahead log would keep it.
 */
export const PRAGMAS = `
  PRAGMA journal_mode = DELETE;
  PRAGMA synchronous = FULL;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA foreign_keys = ON;`;

/** Lets SQLite open a file that is cut short, or whose list of tables is damaged. */
export const LENIENT = 'PRAGMA writable_schema = ON;';

/** The clean-up after a failed statement fails too, and says less. */
const keepFirstError = (): void => {};

/**
 * expo-sqlite's own helpers throw their clean-up's error in place of the statement's, which hides a
 * full disk or a damaged file.
 */
export function sessionOn(database: SQLiteDatabase): Sql {
  async function execute<Row, T>(
    source: string,
    values: SqlValue[],
    take: (result: SQLiteExecuteAsyncResult<Row>) => Promise<T>,
  ): Promise<T> {
    const statement = await database.prepareAsync(source);
    try {
      return await take(await statement.executeAsync<Row>(values));
    } finally {
      await statement.finalizeAsync().catch(keepFirstError);
    }
  }

  return {
    execAsync: (source) => database.execAsync(source),
    runAsync: (source, values) => execute(source, values, async () => {}),
    getAllAsync: <Row>(source: string, values: SqlValue[]) =>
      execute<Row, Row[]>(source, values, (result) => result.getAllAsync()),
    async withTransactionAsync(task) {
      try {
        await database.execAsync('BEGIN');
        await task();
        await database.execAsync('COMMIT');
      } catch (error) {
        await database.execAsync('ROLLBACK').catch(keepFirstError);
        throw error;
      }
    },
  };
}
