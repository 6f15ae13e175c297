import type { NoteDraft } from '@/domain/validation';
import type { Sql } from './sql';

export type StoredDraft = NoteDraft & { id: string };

/** The one that was written last. */
export async function readNoteDraft(sql: Sql): Promise<StoredDraft | null> {
  const [draft] = await sql.getAllAsync<StoredDraft>(
    'SELECT * FROM note_drafts ORDER BY rowid DESC LIMIT 1',
    [],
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
