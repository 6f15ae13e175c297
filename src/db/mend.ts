// What is left of a damaged database is made to hang together. A sound one is left as it is.
import { FILL_NEWEST_VERSION, NEWEST_VERSION } from './history';
import type { Sql } from './sql';

/** Before migrating, so it fits every format. */
export async function mendSettings(sql: Sql, format: number): Promise<void> {
  await sql.runAsync(
    `INSERT INTO settings (id, schemaVersion, onboardedOn) VALUES (1, ?, coalesce(
       (SELECT date(min(createdAt), 'localtime') FROM (
         SELECT createdAt FROM routines UNION ALL SELECT createdAt FROM steps)),
       (SELECT min(date) FROM completions)))
     ON CONFLICT (id) DO UPDATE SET schemaVersion = excluded.schemaVersion`,
    [format],
  );
}

const SLOTS = "(SELECT 'AM' AS slot UNION ALL SELECT 'PM')";

/** A routine's ticks say which one it was. Failing that, AM was made first. */
const ROUTINES = `
  INSERT OR IGNORE INTO routines (id, slot, starterKey, createdAt)
    SELECT s.routineId, c.slot, 'blank', min(s.createdAt) FROM steps s CROSS JOIN completions c
    WHERE s.routineId NOT IN (SELECT id FROM routines) AND c.stepId = s.id GROUP BY s.routineId;
  INSERT OR IGNORE INTO routines (id, slot, starterKey, createdAt)
    SELECT routineId, slot, 'blank', createdAt FROM steps, ${SLOTS} ORDER BY steps.rowid, slot;
  INSERT OR IGNORE INTO routines (id, slot, starterKey, createdAt)
    SELECT slot, slot, 'blank', onboardedOn FROM settings, ${SLOTS} WHERE onboarded;`;

const VERSIONS = `
  INSERT OR IGNORE INTO versions SELECT version FROM days UNION SELECT version FROM version_steps;
  INSERT INTO versions SELECT NULL FROM settings WHERE onboarded AND ${NEWEST_VERSION} IS NULL;`;

/** A step with ticks comes back as the newest version has it, or else archived. */
const STEPS = `
  INSERT INTO steps (id, routineId, name, position, activeDays, rhythm, paused, archived, createdAt)
    SELECT c.stepId, r.id, coalesce(v.name, c.stepNameSnapshot), coalesce(v.position, 0),
      coalesce(v.activeDays, '[1,2,3,4,5,6,7]'), v.rhythm, coalesce(v.paused, 0), v.stepId IS NULL,
      max(c.completedAt)
    FROM completions c JOIN routines r USING (slot)
    LEFT JOIN version_steps v ON v.version = ${NEWEST_VERSION} AND v.stepId = c.stepId
    WHERE c.stepId NOT IN (SELECT id FROM steps) GROUP BY c.stepId;`;

const LINKS = `
  DELETE FROM version_steps WHERE stepId NOT IN (SELECT id FROM steps);
  DELETE FROM step_products
    WHERE stepId NOT IN (SELECT id FROM steps) OR productId NOT IN (SELECT id FROM products);`;

export function mendReferences(sql: Sql): Promise<void> {
  return sql.execAsync(ROUTINES + VERSIONS + STEPS + LINKS + FILL_NEWEST_VERSION);
}
