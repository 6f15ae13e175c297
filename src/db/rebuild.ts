// Any database's file, sound or damaged, becomes a fresh one in the newest format. Only its
// rows are taken: none of its indexes, and nothing of its schema.
import { deserializeDatabaseAsync } from 'expo-sqlite';
import type { JournalPart } from '@/domain/holdings';
import type { Day } from '@/domain/records';
import { mendReferences, mendSettings } from './mend';
import { migrate, MIGRATIONS, NewerFormat } from './migrations';
import { ifReadable, salvage, tablesOf } from './salvage';
import { LENIENT, PRAGMAS, sessionOn } from './session';
import { readFormat } from './settings';
import type { Sql } from './sql';

/** `versions` holds only numbers, which other tables repeat. */
const TABLES: Record<JournalPart, string[]> = {
  routines: ['routines', 'steps', 'step_products'],
  history: ['completions', 'days', 'version_steps', 'schedule'],
  products: ['products'],
  notes: ['notes'],
  drafts: ['note_drafts'],
  photos: ['photos'],
  settings: ['settings', 'reminders'],
};

const HEADER = { length: 100, pageSizeAt: 16, pageCountAt: 28 };

/** SQLite opens no file that is shorter than its header says. In the browser, it reads past the end. */
function withTrueLength(file: Uint8Array): Uint8Array {
  const header = new DataView(file.buffer, file.byteOffset, file.length);
  const pageSize = file.length > HEADER.length && header.getUint16(HEADER.pageSizeAt);
  if (!pageSize || pageSize > file.length) return new Uint8Array(4096);
  header.setUint32(HEADER.pageCountAt, Math.floor(file.length / pageSize));
  return file;
}

/** Creates the tables of the format that `from` states, or else of the one that it looks like. */
async function createTables(from: Sql, to: Sql, today: Day): Promise<number> {
  const stated = Number(await ifReadable(readFormat(from)));
  if (stated > MIGRATIONS.length) throw new NewerFormat();
  const looks = stated ? '' : JSON.stringify(await ifReadable(tablesOf(from)));
  let format = 0;
  for (const migration of MIGRATIONS) {
    await migration(to, today, 0);
    if (++format === stated || JSON.stringify(await tablesOf(to)) === looks) break;
  }
  await to.execAsync('DELETE FROM settings');
  return format;
}

/** Fills the empty database `to`. Returns the parts of which some rows could not be read. */
export async function rebuild(to: Sql, file: Uint8Array, today: Day): Promise<JournalPart[]> {
  const source = await deserializeDatabaseAsync(withTrueLength(file), { useNewConnection: true });
  const incomplete: string[] = [];
  try {
    const from = sessionOn(source);
    await from.execAsync(LENIENT);
    await to.execAsync(`${PRAGMAS} PRAGMA foreign_keys = OFF;`);
    const format = await createTables(from, to, today);
    for (const table of await tablesOf(to)) {
      if (!(await salvage(from, to, table))) incomplete.push(table.name);
    }
    await mendSettings(to, format);
  } finally {
    await source.closeAsync();
  }
  await migrate(to, today);
  await mendReferences(to);
  const parts = Object.keys(TABLES) as JournalPart[];
  return parts.filter((part) => TABLES[part].some((table) => incomplete.includes(table)));
}
