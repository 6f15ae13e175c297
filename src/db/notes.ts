import type { Note } from '@/domain/records';
import type { Sql } from './sql';

export async function writeNote(sql: Sql, note: Note): Promise<void> {
  await sql.runAsync(
    `REPLACE INTO notes (id, date, body, mood, source, createdAt, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [note.id, note.date, note.body, note.mood, note.source, note.createdAt, note.updatedAt],
  );
}

export async function removeNote(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM notes WHERE id = ?', [id]);
}
