import type { Day } from '@/domain/records';
import type { Sql } from '../sql';

const TABLES = `
  ALTER TABLE steps ADD paused INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE version_steps ADD paused INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE completions DROP addedLater;
  ALTER TABLE settings ADD productsFromVersion INTEGER NOT NULL DEFAULT 0;`;

/** A starter step that has another name becomes the user's own. */
const STARTER_STEPS = `
  ALTER TABLE steps ADD fromStarter INTEGER NOT NULL DEFAULT 0;
  UPDATE steps SET fromStarter = 1 WHERE (kind, lower(name)) IN (VALUES ('cleanser', 'cleanse'),
    ('serum', 'serum'), ('moisturizer', 'moisturize'), ('sunscreen', 'sunscreen'));
  ALTER TABLE steps DROP kind;
  ALTER TABLE version_steps DROP kind;`;

/**
 * A draft under a saved note's id is now an edit of that note. In format 2 it was a new note, so it
 * gets an id of its own, unless it only repeats the note.
 */
const DRAFTS = `
  DELETE FROM note_drafts WHERE (id, body) IN (SELECT id, body FROM notes);
  UPDATE note_drafts SET id = 'after-' || id WHERE id IN (SELECT id FROM notes);`;

/**
 * Marks the first version with products, if those before it are format 1's. In a journal that is in
 * format 2 already, the sign of that is that they have ticks, and no day marked as ticked as today.
 */
const PRODUCTS_FROM = `
  WITH first (id) AS (SELECT min(version) FROM version_steps WHERE products != '[]')
  UPDATE settings SET productsFromVersion = first.id FROM first
  WHERE first.id AND (?1 = 1 OR 0 = (SELECT max(tickedAsToday) FROM days
    WHERE version < first.id AND date >= onboardedOn AND date IN (SELECT date FROM completions)))`;

export async function toFormat3(sql: Sql, _today: Day, openedAs: number): Promise<void> {
  await sql.execAsync(TABLES + STARTER_STEPS + DRAFTS);
  await sql.runAsync(PRODUCTS_FROM, [openedAs]);
}
