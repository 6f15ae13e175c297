import type { NoteDraft } from '@/domain/validation';
import type { Sql } from './sql';

export type StoredDraft = NoteDraft & { id: string };

/** A saved note's draft has that note's id. With none given, it is the last new note's. */
export async function readNoteDraft(sql: Sql, noteId?: string): Promise<StoredDraft | null> {
  const [draft] = await sql.getAllAsync<StoredDraft>(
    `SELECT d.* FROM note_drafts d LEFT JOIN notes n USING (id) WHERE n.id IS ?
     ORDER BY d.rowid DESC LIMIT 1`,
    [noteId ?? null],
  );
  return draft ?? null;
}

export async function writeNoteDraft(sql: Sql, id: string, draft: NoteDraft): Promise<void> {
  await sql.runAsync('REPLACE INTO note_drafts (id, date, body, mood) VALUES (?, ?, ?, ?)', [
    id,
    draft.date,
    draft.body,
    draft.mood,
  ]);
}

export async function removeNoteDraft(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM note_drafts WHERE id = ?', [id]);
}
