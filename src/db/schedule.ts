import { shiftDay } from '@/domain/dates';
import type { Day, ScheduleRow } from '@/domain/records';
import type { Sql, Stored } from './sql';

const COPY_STEPS = `
  REPLACE INTO schedule (stepId, fromDate, name, position, activeDays, archived)
  SELECT id, ?, name, position, activeDays, archived FROM steps`;

/** Makes the step's saved state its schedule from `today`, in place of any later rows. */
export async function recordSchedule(sql: Sql, stepId: string, today: Day): Promise<void> {
  await sql.runAsync('DELETE FROM schedule WHERE stepId = ? AND fromDate > ?', [stepId, today]);
  await sql.runAsync(`${COPY_STEPS} WHERE id = ?`, [today, stepId]);
}

/**
 * After flying west, Today shows edits that are dated up to two days ahead. This dates them today
 * as well, so that the day keeps the list that was ticked. Returns whether there were any.
 */
export async function pinScheduleTo(sql: Sql, today: Day): Promise<boolean> {
  const { changes } = await sql.runAsync(
    `${COPY_STEPS} WHERE id IN (SELECT stepId FROM schedule WHERE fromDate > ? AND fromDate <= ?)`,
    [today, today, shiftDay(today, 2)],
  );
  return changes > 0;
}

/** The rows in force from `first` to `last`, oldest first. */
export async function readSchedule(sql: Sql, first: Day, last: Day): Promise<ScheduleRow[]> {
  const rows = await sql.getAllAsync<Stored<ScheduleRow>>(
    `SELECT s.id, r.slot, s.kind, d.fromDate, d.name, d.position, d.activeDays, d.archived
     FROM steps s JOIN routines r ON r.id = s.routineId
     JOIN schedule d ON d.stepId = s.id AND d.fromDate <= ?2 AND d.fromDate >= coalesce(
       (SELECT max(fromDate) FROM schedule WHERE stepId = s.id AND fromDate <= ?1), '')
     WHERE d.fromDate > ?1 OR NOT d.archived
     ORDER BY d.fromDate`,
    [first, last],
  );
  return rows.map((row) => ({
    ...row,
    activeDays: JSON.parse(row.activeDays),
    archived: !!row.archived,
  }));
}
