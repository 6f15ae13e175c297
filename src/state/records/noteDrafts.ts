import { readNoteDraft, removeNoteDraft, writeNoteDraft, type StoredDraft } from '@/db/noteDrafts';
import { logError } from '@/device/log';
import { tidyText } from '@/domain/text';
import type { NoteDraft } from '@/domain/validation';
import { keyedRead, save, useRead, type Answer } from '@/state/core/queries';

export type { StoredDraft };

/** A new note that was being written when the app was closed. */
export function useStoredDraft(): Answer<StoredDraft | null> {
  return useRead(keyedRead(['drafts'], readNoteDraft));
}

/** The latest text of each draft whose write has not begun, so that fast typing makes few writes. */
const queued = new Map<string, NoteDraft | null>();

/** Keeps a new note as it is typed. Null forgets it. A failure shows when the note is saved. */
export function keepDraft(id: string, draft: NoteDraft | null): void {
  const waiting = queued.has(id);
  queued.set(id, draft);
  if (waiting) return;
  save(['drafts'], (sql) => {
    const latest = queued.get(id);
    queued.delete(id);
    const body = tidyText(latest?.body ?? '');
    return latest && body ? writeNoteDraft(sql, id, { ...latest, body }) : removeNoteDraft(sql, id);
  }).catch((error) => {
    queued.delete(id);
    logError(error);
  });
}
