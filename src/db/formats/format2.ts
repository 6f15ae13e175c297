import type { Day } from '@/domain/records';
import { nameKey } from '@/domain/text';
import type { Sql } from '../sql';

const TABLES = `
  CREATE TABLE versions (id INTEGER PRIMARY KEY);

  CREATE TABLE version_steps (
    version INTEGER NOT NULL REFERENCES versions ON DELETE CASCADE,
    stepId TEXT NOT NULL REFERENCES steps ON DELETE CASCADE,
    name TEXT NOT NULL,
    kind TEXT,
    position INTEGER NOT NULL,
    activeDays TEXT NOT NULL,
    rhythm TEXT,
    products TEXT NOT NULL,
    PRIMARY KEY (version, stepId)
  ) WITHOUT ROWID;
  CREATE INDEX version_steps_step ON version_steps (stepId);

  CREATE TABLE days (
    date TEXT PRIMARY KEY,
    version INTEGER NOT NULL REFERENCES versions,
    tickedAsToday INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
  CREATE INDEX days_version ON days (version);

  CREATE TABLE note_drafts (id TEXT PRIMARY KEY, date TEXT NOT NULL, body TEXT NOT NULL, mood TEXT);

  ALTER TABLE settings DROP erasePending;
  ALTER TABLE settings ADD copySavedOn TEXT;
  ALTER TABLE settings ADD restorePending INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE steps ADD rhythm TEXT;`;

/** Names are no longer unique in the tables: format 1 let in twins that differ by an apostrophe. */
const NAMES = `
  DROP INDEX steps_name;
  ALTER TABLE steps DROP nameKey;

  CREATE TEMP TABLE old_products AS SELECT * FROM products;
  CREATE TEMP TABLE old_step_products AS SELECT * FROM step_products;
  DROP TABLE products;
  CREATE TABLE products (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    brand TEXT,
    type TEXT NOT NULL,
    openedOn TEXT,
    notes TEXT,
    createdAt TEXT NOT NULL,
    nameKey TEXT NOT NULL
  );
  CREATE INDEX products_name ON products (nameKey);
  INSERT INTO products
    SELECT id, name, brand, type, openedOn, notes, createdAt, nameKey FROM old_products;
  REPLACE INTO step_products SELECT * FROM old_step_products;
  DROP TABLE old_products;
  DROP TABLE old_step_products;`;

/**
 * One version for the onboarding day and for each later date with an edit, without products. Then
 * each ticked day is tied to the version that it showed. A tick that is older than the routines
 * and lies within a day of its date was made as today, under another reading of the clock.
 */
const HISTORY = `
  CREATE TEMP TABLE edits AS
    SELECT row_number() OVER (ORDER BY date) AS version, date FROM (
      SELECT onboardedOn AS date FROM settings WHERE onboarded
      UNION SELECT fromDate FROM schedule, settings WHERE fromDate > onboardedOn);
  INSERT INTO versions SELECT version FROM edits;
  INSERT INTO days (date, version) SELECT date, version FROM edits;
  INSERT INTO version_steps
    SELECT e.version, s.id, d.name, s.kind, d.position, d.activeDays, NULL, '[]'
    FROM edits e CROSS JOIN steps s JOIN schedule d ON d.stepId = s.id AND d.fromDate =
      (SELECT max(fromDate) FROM schedule WHERE stepId = s.id AND fromDate <= e.date)
    WHERE NOT d.archived;
  INSERT OR IGNORE INTO days
    SELECT c.date,
      coalesce((SELECT max(version) FROM edits WHERE date <= c.date), 1),
      max(c.completedAt < (SELECT min(createdAt) FROM routines)
        AND abs(julianday(c.completedAt) - julianday(c.date, '12:00')) <= 26 / 24.0)
    FROM completions c GROUP BY c.date;
  DROP TABLE edits;`;

/** The current routines, with their products, are the newest version. */
const CURRENT = `
  INSERT INTO versions SELECT NULL FROM settings WHERE onboarded;
  INSERT INTO version_steps
    SELECT (SELECT max(id) FROM versions), s.id, s.name, s.kind, s.position, s.activeDays, NULL,
      (SELECT json_group_array(json_object('id', p.id, 'name', p.name, 'brand', p.brand,
          'type', p.type, 'hasNamesake', json(iif(
            (SELECT count(*) FROM products WHERE nameKey = p.nameKey) > 1, 'true', 'false')))
          ORDER BY sp.position)
        FROM step_products sp JOIN products p ON p.id = sp.productId WHERE sp.stepId = s.id)
    FROM steps s WHERE NOT s.archived;`;

/** From `today` on, days list their products, unless the clock is behind the journal. */
const FROM_TODAY = `
  INSERT INTO days (date, version)
    SELECT ?1, (SELECT max(id) FROM versions) WHERE ?1 >= (SELECT max(date) FROM days)
    ON CONFLICT (date) DO UPDATE SET version = excluded.version`;

export async function toFormat2(sql: Sql, today: Day): Promise<void> {
  await sql.execAsync(TABLES + NAMES + HISTORY);
  const products = await sql.getAllAsync<{ id: string; name: string }>(
    'SELECT id, name FROM products',
    [],
  );
  await sql.runAsync(
    'UPDATE products SET nameKey = k.value FROM json_each(?) k WHERE products.id = k.key',
    [JSON.stringify(Object.fromEntries(products.map(({ id, name }) => [id, nameKey(name)])))],
  );
  await sql.execAsync(`${CURRENT} DROP TABLE schedule;`);
  await sql.runAsync(FROM_TODAY, [today]);
}
