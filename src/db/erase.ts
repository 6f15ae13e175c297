import type { Sql } from './sql';

/** Empties every table, and records that the rest of the erase is still to do. */
export function clearTables(sql: Sql): Promise<void> {
  return sql.execAsync(`
    DELETE FROM completions;
    DELETE FROM step_products;
    DELETE FROM days;
    DELETE FROM versions;
    DELETE FROM note_drafts;
    DELETE FROM steps;
    DELETE FROM routines;
    DELETE FROM products;
    DELETE FROM notes;
    DELETE FROM photos;
    DELETE FROM reminders;
    REPLACE INTO settings (id, schemaVersion, erasePending) SELECT 1, schemaVersion, 1 FROM settings;`);
}

/** Rebuilds the file from its live rows. It cannot run inside a transaction. */
export function compact(sql: Sql): Promise<void> {
  return sql.execAsync('VACUUM');
}

export function markErased(sql: Sql): Promise<void> {
  return sql.execAsync('UPDATE settings SET erasePending = 0');
}
