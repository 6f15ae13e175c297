// Copies the rows that can still be read from one database to another with the same tables.
import { isPhotoFileName } from '@/domain/photos';
import { isDamage } from './damage';
import type { Sql, SqlValue } from './sql';

export interface Table {
  name: string;
  /** Lists of names, with commas. `key` is what the table is stored by. */
  columns: string;
  key: string;
}

type Row = Record<string, SqlValue>;

const BATCH = 2048;
/** Many pages' worth. What lies beyond a longer stretch is reached from the table's other end. */
const MOST_ROWS_SKIPPED = 300;

/** Null where damage is in the way. Any other failure must not pass for lost rows. */
export function ifReadable<T>(reading: Promise<T>): Promise<T | null> {
  return reading.catch((error) =>
    isDamage(error) || /no such (table|column)|too big/.test(String(error))
      ? null
      : Promise.reject(error),
  );
}

export function tablesOf(sql: Sql): Promise<Table[]> {
  const names = 'SELECT group_concat(name ORDER BY pk, cid) FROM pragma_table_info(m.name)';
  return sql.getAllAsync(
    `SELECT name, (${names}) AS columns, iif(sql LIKE '%WITHOUT ROWID', (${names} WHERE pk), 'rowid') AS key
     FROM sqlite_master m WHERE type = 'table' ORDER BY name`,
    [],
  );
}

function isJson(text: string): boolean {
  try {
    return typeof JSON.parse(text) === 'object';
  } catch {
    return false;
  }
}

const isDate = (text: string): boolean =>
  /^\d{4,6}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text);

/** A wrong value here would stop the app, lead out of the photo folder, or mean a garbled row. */
const CHECKS: Record<string, (text: string) => boolean> = {
  fileName: isPhotoFileName,
  activeDays: isJson,
  rhythm: isJson,
  products: isJson,
  date: isDate,
  onboardedOn: isDate,
  openedOn: isDate,
  copySavedOn: isDate,
  createdAt: (text) => /^[\dTZ:.+-]*$/.test(text),
};

/** A long row goes on in another page. SQLite does not notice if that one is overwritten. */
function isIntact(row: Row): boolean {
  for (const column in row) {
    const value = row[column];
    if (value === null) continue;
    if (typeof value === 'string' ? value.includes('\0\0') : typeof value !== 'number')
      return false;
    if (CHECKS[column]?.(String(value)) === false) return false;
  }
  return true;
}

/** Reads from one end, in batches that shrink towards damage. True if it met none. */
async function walk(
  from: Sql,
  { name, columns, key }: Table,
  step: 1 | -1,
  take: (rows: Row[]) => Promise<void>,
): Promise<boolean> {
  const keys = key.split(',');
  const beyond = `WHERE (${key}) ${step > 0 ? '>' : '<'} (${keys.map(() => '?').join()})`;
  const order = keys.map((part) => `${part} ${step > 0 ? 'ASC' : 'DESC'}`).join();
  const byRowid = key === 'rowid';
  let last: SqlValue[] = byRowid && step > 0 ? [0] : [];
  let [size, skipped, smooth] = [BATCH, 0, true];
  for (;;) {
    const rows = await ifReadable(
      from.getAllAsync<Row>(
        `SELECT ${byRowid ? 'rowid AS rowid,' : ''} ${columns} FROM ${name} NOT INDEXED
         ${last.length > 0 ? beyond : ''} ORDER BY ${order} LIMIT ?`,
        [...last, size],
      ),
    );
    const intact = rows?.filter(isIntact) ?? [];
    smooth &&= intact.length === rows?.length;
    if (intact.length > 0) await take(intact);
    if (rows) {
      if (rows.length < size) return smooth;
      last = keys.map((part) => rows.at(-1)?.[part] ?? null);
      [size, skipped] = [Math.min(BATCH, size * 2), 0];
    } else if (size > 1) size /= 2;
    else if (byRowid && last.length > 0 && ++skipped <= MOST_ROWS_SKIPPED)
      last = [Number(last[0]) + step];
    else return false;
  }
}

/** It uses no index of `from`. True if every row has arrived. */
export async function salvage(from: Sql, to: Sql, table: Table): Promise<boolean> {
  let taken = 0;
  const take = (rows: Row[]): Promise<void> => {
    const columns = [...new Set(`${table.key},${table.columns}`.split(','))];
    taken += rows.length;
    return to.runAsync(
      `INSERT OR IGNORE INTO ${table.name} (${columns.join()})
       SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?)`,
      [JSON.stringify(rows)],
    );
  };
  const countIn = async (sql: Sql): Promise<SqlValue | undefined> =>
    (await sql.getAllAsync<Row>(`SELECT count(*) AS n FROM ${table.name}`, []))[0]?.n;

  if (await walk(from, table, 1, take)) return (await countIn(to)) === taken;
  await walk(from, table, -1, take);
  // A sound index still knows how many rows there were.
  return (await countIn(to)) === (await ifReadable(countIn(from)));
}
