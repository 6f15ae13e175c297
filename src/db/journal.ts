import { rangeOf } from '@/domain/dates';
import {
  oldestFirst,
  type Day,
  type JournalEntry,
  type JournalFilter,
  type Month,
} from '@/domain/records';
import type { Sql, SqlValue } from './sql';

const TABLES = { all: ['notes', 'photos'], notes: ['notes'], photos: ['photos'] } as const;

/** Each table is read along its own index, and the two short lists are merged. */
async function newestFirst(
  sql: Sql,
  filter: JournalFilter,
  where: string,
  values: SqlValue[],
  limit: number,
): Promise<JournalEntry[]> {
  const lists = await Promise.all(
    TABLES[filter].map((table) =>
      sql.getAllAsync<JournalEntry>(
        `SELECT * FROM ${table} WHERE ${where} ORDER BY date DESC, createdAt DESC, id DESC LIMIT ?`,
        [...values, limit],
      ),
    ),
  );
  return lists.flat().sort((a, b) => oldestFirst(b, a));
}

/** Up to `limit` entries, from the newest or from the one that follows `after`. */
export async function readJournalPage(
  sql: Sql,
  filter: JournalFilter,
  limit: number,
  after?: JournalEntry,
): Promise<JournalEntry[]> {
  const where = after ? '(date, createdAt, id) < (?, ?, ?)' : 'TRUE';
  const values = after ? [after.date, after.createdAt, after.id] : [];
  return (await newestFirst(sql, filter, where, values, limit)).slice(0, limit);
}

export function readJournalDay(sql: Sql, day: Day): Promise<JournalEntry[]> {
  return newestFirst(sql, 'all', 'date = ?', [day], -1);
}

/** The days of a month that have a note or a photo. */
export async function readEntryDays(sql: Sql, month: Month): Promise<Day[]> {
  const rows = await sql.getAllAsync<{ date: Day }>(
    TABLES.all
      .map((table) => `SELECT date FROM ${table} WHERE date BETWEEN ?1 AND ?2`)
      .join(' UNION '),
    rangeOf(month),
  );
  return rows.map((row) => row.date);
}
