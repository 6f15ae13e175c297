import type { ReactElement } from 'react';
import { EditorFrame } from '@/components/editor/EditorFrame';
import { Notice } from '@/components/Notice';
import { copy } from '@/copy';
import type { Note } from '@/domain/records';
import type { ScreenProps } from '@/navigation/routes';
import { keepDraft, useStoredDraft, type StoredDraft } from '@/state/records/noteDrafts';
import { changeNote, deleteNote } from '@/state/records/notes';
import { NoteFields } from './NoteFields';
import { useNoteForm } from './useNoteForm';

function SavedNote({ note, resumed }: { note: Note; resumed: StoredDraft | null }): ReactElement {
  const form = useNoteForm(note.id, { date: note.date, body: note.body, mood: note.mood }, resumed);
  return (
    <EditorFrame
      guarded
      title={copy.note.editTitle}
      form={form}
      save={(values) => changeNote(note, values)}
      onDiscard={() => keepDraft(note.id, null)}
      removal={{
        title: copy.note.deleteTitle,
        body: copy.note.deleteBody,
        confirm: copy.note.deleteConfirm,
        run: () => deleteNote(note.id),
      }}
    >
      {resumed && <Notice calm text={copy.note.resumed} />}
      <NoteFields {...form} />
    </EditorFrame>
  );
}

export function SavedNoteEditor({ route }: ScreenProps<'SavedNoteEditor'>): ReactElement | null {
  const { note } = route.params;
  const stored = useStoredDraft(note.id);
  return stored === undefined ? null : <SavedNote note={note} resumed={stored} />;
}
