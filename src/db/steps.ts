import type { Day, Slot, Step } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { recordSchedule } from './schedule';
import type { Sql, SqlValue, Stored } from './sql';

async function select(sql: Sql, where: string, values: SqlValue[]): Promise<Step[]> {
  const rows = await sql.getAllAsync<Stored<Step>>(
    `SELECT s.id, r.slot, s.name, s.kind, s.position, s.activeDays, s.archived,
       (SELECT json_group_array(json_object('id', p.id, 'name', p.name) ORDER BY sp.position)
        FROM step_products sp JOIN products p ON p.id = sp.productId
        WHERE sp.stepId = s.id) AS products
     FROM steps s JOIN routines r ON r.id = s.routineId
     WHERE ${where} ORDER BY r.slot, s.position`,
    values,
  );
  return rows.map((row) => ({
    ...row,
    activeDays: JSON.parse(row.activeDays),
    products: JSON.parse(row.products),
    archived: !!row.archived,
  }));
}

export function readActiveSteps(sql: Sql): Promise<Step[]> {
  return select(sql, 'NOT s.archived', []);
}

/** A routine's steps, archived ones too. */
export function readAllSteps(sql: Sql, slot: Slot): Promise<Step[]> {
  return select(sql, 'r.slot = ?', [slot]);
}

/** Saves a step, with effect from `today`. */
export async function writeStep(
  sql: Sql,
  step: Omit<Step, 'products'>,
  today: Day,
  now: string,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO steps (id, routineId, name, nameKey, kind, position, activeDays, archived, createdAt)
     VALUES (?, (SELECT id FROM routines WHERE slot = ?), ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, nameKey = excluded.nameKey,
       position = excluded.position, activeDays = excluded.activeDays, archived = excluded.archived`,
    [
      step.id,
      step.slot,
      step.name,
      nameKey(step.name),
      step.kind,
      step.position,
      JSON.stringify(step.activeDays),
      Number(step.archived),
      now,
    ],
  );
  await recordSchedule(sql, step.id, today);
}

/** Products that were deleted while the editor was open are passed over. */
export async function writeStepProducts(
  sql: Sql,
  stepId: string,
  productIds: readonly string[],
): Promise<void> {
  await sql.runAsync('DELETE FROM step_products WHERE stepId = ?', [stepId]);
  await sql.runAsync(
    `INSERT INTO step_products (stepId, productId, position)
     SELECT ?, p.id, chosen.key FROM json_each(?) chosen JOIN products p ON p.id = chosen.value`,
    [stepId, JSON.stringify(productIds)],
  );
}

export async function removeStep(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM steps WHERE id = ?', [id]);
}
