import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EditorFrame } from '@/components/editor/EditorFrame';
import { Notice } from '@/components/Notice';
import { copy } from '@/copy';
import { newId } from '@/device/ids';
import type { NewEntry } from '@/domain/records';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/state/core/clock';
import { keepDraft, useStoredDraft, type StoredDraft } from '@/state/records/noteDrafts';
import { addNote } from '@/state/records/notes';
import { NoteFields } from './NoteFields';
import { useNoteForm } from './useNoteForm';

interface Props extends NewEntry {
  resumed: StoredDraft | null;
  /** The resumed draft stays stored, for another time. */
  onStartAfresh: () => void;
}

function NewNote({ source, day, resumed, onStartAfresh }: Props): ReactElement {
  const [id] = useState(() => resumed?.id ?? newId());
  const today = useToday();
  const form = useNoteForm(id, { date: day ?? today, body: '', mood: null }, resumed);
  const startAfresh = { label: copy.note.startAfresh, onPress: onStartAfresh };
  return (
    <EditorFrame
      title={copy.note.newTitle}
      form={form}
      guarded={!!resumed}
      whileLocked={<Button {...startAfresh} />}
      save={(values) => addNote(values, source, id)}
      onDiscard={() => keepDraft(id, null)}
    >
      {resumed && <Notice calm text={copy.note.resumed} action={startAfresh} />}
      <NoteFields {...form} autoFocus />
    </EditorFrame>
  );
}

export function NoteEditor({ route }: ScreenProps<'NoteEditor'>): ReactElement | null {
  const stored = useStoredDraft();
  const [afresh, setAfresh] = useState(false);
  if (stored === undefined) return null;
  return (
    <NewNote
      key={String(afresh)}
      {...route.params}
      resumed={afresh ? null : stored}
      onStartAfresh={() => setAfresh(true)}
    />
  );
}
