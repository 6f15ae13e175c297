import type { Slot, Step } from '@/domain/records';
import type { Sql, SqlValue } from './sql';

/** A step as SQLite returns it, with its lists and its rhythm as JSON. */
export interface StoredStep extends Pick<Step, 'id' | 'slot' | 'name' | 'position'> {
  fromStarter: number;
  activeDays: string;
  rhythm: string | null;
  paused: number;
  archived: number;
  products: string;
}

export function parseStep(row: StoredStep): Step {
  return {
    ...row,
    fromStarter: !!row.fromStarter,
    activeDays: JSON.parse(row.activeDays),
    rhythm: row.rhythm ? JSON.parse(row.rhythm) : null,
    paused: !!row.paused,
    archived: !!row.archived,
    products: JSON.parse(row.products),
  };
}

/** The steps as they stand now, in the shape of `StoredStep`. */
export const CURRENT_STEPS = `
  SELECT s.id, r.slot, s.name, s.fromStarter, s.position, s.activeDays, s.rhythm, s.paused,
    s.archived,
    (SELECT json_group_array(json_object('id', p.id, 'name', p.name, 'brand', p.brand,
        'type', p.type, 'hasNamesake', json(iif(
          (SELECT count(*) FROM products WHERE nameKey = p.nameKey) > 1, 'true', 'false')))
        ORDER BY sp.position)
      FROM step_products sp JOIN products p ON p.id = sp.productId
      WHERE sp.stepId = s.id) AS products
  FROM steps s JOIN routines r ON r.id = s.routineId`;

async function select(sql: Sql, where: string, values: SqlValue[]): Promise<Step[]> {
  const rows = await sql.getAllAsync<StoredStep>(
    `${CURRENT_STEPS} WHERE ${where} ORDER BY r.slot, s.position, s.archived DESC, s.createdAt`,
    values,
  );
  return rows.map(parseStep);
}

export function readActiveSteps(sql: Sql): Promise<Step[]> {
  return select(sql, 'NOT s.archived', []);
}

/** A routine's steps, archived ones too. */
export function readAllSteps(sql: Sql, slot: Slot): Promise<Step[]> {
  return select(sql, 'r.slot = ?', [slot]);
}

/** The steps that hold a product, archived ones too. */
export function readStepsWith(sql: Sql, productId: string): Promise<Step[]> {
  return select(sql, 's.id IN (SELECT stepId FROM step_products WHERE productId = ?)', [productId]);
}

/** Saves a whole routine in this order, apart from its steps' products. */
export async function writeSteps(sql: Sql, steps: readonly Step[], now: string): Promise<void> {
  await sql.runAsync(
    `INSERT INTO steps
       (id, routineId, name, fromStarter, position, activeDays, rhythm, paused, archived, createdAt)
     SELECT value ->> 'id', (SELECT id FROM routines WHERE slot = value ->> 'slot'),
       value ->> 'name', value ->> 'fromStarter', key, value ->> 'activeDays', value ->> 'rhythm',
       value ->> 'paused', value ->> 'archived', ?
     FROM json_each(?) WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, fromStarter = excluded.fromStarter,
       position = excluded.position, activeDays = excluded.activeDays, rhythm = excluded.rhythm,
       paused = excluded.paused, archived = excluded.archived`,
    [now, JSON.stringify(steps)],
  );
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

/** It leaves every version too, and so every day. */
export async function removeStep(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM steps WHERE id = ?', [id]);
}
