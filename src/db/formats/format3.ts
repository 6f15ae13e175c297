import type { Sql } from '../sql';

const TABLES = `
  ALTER TABLE steps ADD paused INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE version_steps ADD paused INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE completions DROP addedLater;`;

export function toFormat3(sql: Sql): Promise<void> {
  return sql.execAsync(TABLES);
}
