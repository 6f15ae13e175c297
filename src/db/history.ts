import { FIRST_DAY, rangeOf } from '@/domain/dates';
import type { MonthRecords, RecordedDay } from '@/domain/history';
import type { Day, Month, Step } from '@/domain/records';
import { FIRST_TICK_DAY, readTicks } from './completions';
import type { Sql, Stored } from './sql';
import { CURRENT_STEPS, parseStep, type StoredStep } from './steps';

export const NEWEST_VERSION = '(SELECT max(id) FROM versions)';

/** Puts the routines as they stand into the newest version. */
export const FILL_NEWEST_VERSION = `
  INSERT OR IGNORE INTO version_steps
    (version, stepId, name, position, activeDays, rhythm, paused, products)
    SELECT ${NEWEST_VERSION}, id, name, position, activeDays, rhythm, paused, products
    FROM (${CURRENT_STEPS} WHERE NOT s.archived);`;

/** Saves the routines as they stand as a new version, and ties `today` to it. */
export async function recordVersion(sql: Sql, today: Day): Promise<void> {
  await sql.execAsync(`INSERT INTO versions DEFAULT VALUES; ${FILL_NEWEST_VERSION}`);
  await sql.runAsync(
    `INSERT INTO days (date, version) VALUES (?, ${NEWEST_VERSION})
     ON CONFLICT (date) DO UPDATE SET version = excluded.version`,
    [today],
  );
  // A version that no day shows would only keep text that the user has since removed.
  await sql.execAsync(
    'DELETE FROM versions WHERE NOT EXISTS (SELECT 1 FROM days WHERE version = versions.id)',
  );
}

/** Ties a ticked day to the version that it showed. With none given it is today, and the newest. */
export async function recordTickedDay(sql: Sql, day: Day, version?: number): Promise<void> {
  await sql.runAsync(
    `INSERT INTO days (date, version, tickedAsToday)
     VALUES (?1, coalesce(?2, ${NEWEST_VERSION}), ?2 IS NULL)
     ON CONFLICT (date) DO UPDATE SET version = excluded.version, tickedAsToday = 1
     WHERE excluded.tickedAsToday`,
    [day, version ?? null],
  );
}

/** The days from ?1 to ?2 that are recorded, and those that the others inherit from. */
const DAYS_IN_FORCE = `
  SELECT * FROM days
  WHERE date BETWEEN coalesce((SELECT max(date) FROM days WHERE date < ?1), ?1) AND ?2
  UNION SELECT days.* FROM settings JOIN days ON date = onboardedOn`;

type WholeJournal = Omit<MonthRecords, 'days' | 'versions' | 'ticks'>;

export async function readMonth(sql: Sql, month: Month): Promise<MonthRecords> {
  const range = rangeOf(month);
  const [dayRows, stepRows, ticks, [journal]] = await Promise.all([
    sql.getAllAsync<Stored<RecordedDay> & { date: Day }>(`${DAYS_IN_FORCE} ORDER BY date`, range),
    sql.getAllAsync<StoredStep & { version: number }>(
      `SELECT v.version, s.id, r.slot, v.name, v.position, v.activeDays, v.rhythm,
         v.paused, 0 AS fromStarter, 0 AS archived, v.products
       FROM version_steps v JOIN steps s ON s.id = v.stepId JOIN routines r ON r.id = s.routineId
       WHERE v.version IN (SELECT version FROM (${DAYS_IN_FORCE}) UNION SELECT ${NEWEST_VERSION})
       ORDER BY r.slot, v.position`,
      range,
    ),
    readTicks(sql, ...range),
    sql.getAllAsync<WholeJournal>(
      `SELECT (${FIRST_TICK_DAY}) AS firstTickOn, ${NEWEST_VERSION} AS newestVersion,
         productsFromVersion FROM settings`,
      [],
    ),
  ]);

  const days: Record<Day, RecordedDay> = {};
  for (const { date, version, tickedAsToday } of dayRows) {
    days[date] = { version, tickedAsToday: !!tickedAsToday };
  }
  const versions: Record<number, Step[]> = {};
  for (const { version, ...row } of stepRows) (versions[version] ??= []).push(parseStep(row));
  return { days, versions, ticks, ...(journal as WholeJournal) };
}

/** The earliest date with a tick or an entry, or of onboarding. Unreal dates of format 1 are left out. */
export async function readFirstRecordDay(sql: Sql): Promise<Day | null> {
  const firstIn = (table: string): string =>
    `SELECT min(date) FROM ${table} WHERE date >= ?1 AND length(date) = length(?1)`;
  const [row] = await sql.getAllAsync<{ day: Day | null }>(
    `SELECT min(day) AS day FROM (SELECT onboardedOn AS day FROM settings
     UNION ALL ${['completions', 'notes', 'photos'].map(firstIn).join(' UNION ALL ')})`,
    [FIRST_DAY],
  );
  return row?.day ?? null;
}
