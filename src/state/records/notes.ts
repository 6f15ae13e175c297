import { copy } from '@/copy';
import { removeNoteDraft } from '@/db/noteDrafts';
import { removeNote, writeNote } from '@/db/notes';
import { timestamp } from '@/device/clock';
import { newId } from '@/device/ids';
import type { Note, Source } from '@/domain/records';
import { validNote, type NoteDraft } from '@/domain/validation';
import { attempt, type Outcome } from '@/state/core/attempt';
import { syncClock } from '@/state/core/clock';
import { save } from '@/state/core/queries';
import { tellNextScreen } from '@/state/core/toast';

/** It takes the place of the stored draft with the same id. */
export function addNote(draft: NoteDraft, source: Source, id = newId()): Promise<Outcome> {
  return attempt(async () => {
    const now = timestamp();
    const values = validNote(draft, syncClock().today);
    const note = { ...values, id, source, createdAt: now, updatedAt: now };
    await save(['journal', 'drafts'], async (sql) => {
      await writeNote(sql, note);
      await removeNoteDraft(sql, id);
    });
    tellNextScreen(copy.note.saved);
  });
}

export function changeNote(saved: Note, draft: NoteDraft): Promise<Outcome> {
  return attempt(async () => {
    const values = validNote(draft, syncClock().today, saved);
    await save(['journal'], (sql) =>
      writeNote(sql, { ...saved, ...values, updatedAt: timestamp() }),
    );
    // Under another date it leaves the place where the user found it.
    if (values.date !== saved.date) tellNextScreen(copy.note.saved);
  });
}

export function deleteNote(id: string): Promise<Outcome> {
  return attempt(() => save(['journal'], (sql) => removeNote(sql, id)));
}
