import type { ReactElement } from 'react';
import { EditorFrame } from '@/components/editor/EditorFrame';
import { useForm } from '@/components/editor/useForm';
import { copy } from '@/copy';
import type { ScreenProps } from '@/navigation/routes';
import { changeNote, deleteNote } from '@/state/records/notes';
import { NoteFields } from './NoteFields';

export function SavedNoteEditor({ route }: ScreenProps<'SavedNoteEditor'>): ReactElement {
  const { note } = route.params;
  const form = useForm({ date: note.date, body: note.body, mood: note.mood });
  return (
    <EditorFrame
      guarded
      title={copy.note.editTitle}
      form={form}
      save={(values) => changeNote(note, values)}
      removal={{
        title: copy.note.deleteTitle,
        body: copy.note.deleteBody,
        confirm: copy.note.deleteConfirm,
        run: () => deleteNote(note.id),
      }}
    >
      <NoteFields {...form} />
    </EditorFrame>
  );
}
