import { write } from '@/db/connection';
import { readNoteDraft, removeNoteDraft, writeNoteDraft, type StoredDraft } from '@/db/noteDrafts';
import { logError } from '@/device/log';
import { tidyText } from '@/domain/text';
import type { NoteDraft } from '@/domain/validation';
import { useFreshRead } from '@/state/core/queries';

export type { StoredDraft };

/** What was being written in this note, or in a new one, when the app closed. Undefined until read. */
export function useStoredDraft(noteId?: string): StoredDraft | null | undefined {
  const { data, error } = useFreshRead((sql) => readNoteDraft(sql, noteId));
  return error ? null : data;
}

/** Null forgets it. A failure leaves the stored one, and shows when the note is saved. */
export function keepDraft(id: string, draft: NoteDraft | null): void {
  const body = tidyText(draft?.body ?? '');
  write((sql) =>
    draft && body ? writeNoteDraft(sql, id, { ...draft, body }) : removeNoteDraft(sql, id),
  ).catch(logError);
}
