import { copy } from '@/copy';
import { removeNote, writeNote } from '@/db/notes';
import { timestamp } from '@/device/clock';
import { newId } from '@/device/ids';
import type { Note, Source } from '@/domain/records';
import { validNote, type NoteDraft } from '@/domain/validation';
import { attempt, type Outcome } from './attempt';
import { syncClock } from './checklist';
import { editJournal } from './journal';
import { notify } from './toast';

export function addNote(draft: NoteDraft, source: Source): Promise<Outcome> {
  return attempt(async () => {
    const now = timestamp();
    const values = validNote(draft, syncClock());
    const note = { ...values, id: newId(), source, createdAt: now, updatedAt: now };
    await editJournal((sql) => writeNote(sql, note));
    // Today does not show the journal, so it says where the note went.
    if (source === 'today') notify(copy.note.saved);
  });
}

export function changeNote(saved: Note, draft: NoteDraft): Promise<Outcome> {
  return attempt(async () => {
    const note = { ...saved, ...validNote(draft, syncClock(), saved.date), updatedAt: timestamp() };
    await editJournal((sql) => writeNote(sql, note));
  });
}

export function deleteNote(id: string): Promise<Outcome> {
  return attempt(() => editJournal((sql) => removeNote(sql, id)));
}
