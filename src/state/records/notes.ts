import { copy } from '@/copy';
import { removeNoteDraft } from '@/db/noteDrafts';
import { removeNote, writeNote } from '@/db/notes';
import { timestamp } from '@/device/clock';
import { newId } from '@/device/ids';
import type { Note, Source } from '@/domain/records';
import { validNote, type NoteDraft } from '@/domain/validation';
import { attempt, type Outcome } from '@/state/core/attempt';
import { syncClock } from '@/state/core/clock';
import { tellNextScreen } from '@/state/core/toast';
import { saveEntry } from './journal';

function storeNote(note: Note, draftId: string): Promise<void> {
  return saveEntry(note, async (sql) => {
    await writeNote(sql, note);
    await removeNoteDraft(sql, draftId);
  });
}

/** It takes the place of its stored draft, and never of another note. */
export function addNote(draft: NoteDraft, source: Source, draftId = ''): Promise<Outcome> {
  return attempt(async () => {
    const now = timestamp();
    const values = validNote(draft, syncClock().today);
    await storeNote({ ...values, id: newId(), source, createdAt: now, updatedAt: now }, draftId);
    tellNextScreen(copy.note.saved);
  });
}

export function changeNote(saved: Note, draft: NoteDraft): Promise<Outcome> {
  return attempt(async () => {
    const values = validNote(draft, syncClock().today, saved);
    await storeNote({ ...saved, ...values, updatedAt: timestamp() }, saved.id);
    // Under another date it leaves the place where the user found it.
    if (values.date !== saved.date) tellNextScreen(copy.note.saved);
  });
}

export function deleteNote(id: string): Promise<Outcome> {
  return attempt(() =>
    saveEntry({ id }, async (sql) => {
      await removeNote(sql, id);
      await removeNoteDraft(sql, id);
    }),
  );
}
