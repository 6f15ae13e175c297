import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EditorFrame } from '@/components/editor/EditorFrame';
import { useForm } from '@/components/editor/useForm';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { newId } from '@/device/ids';
import type { NewEntry } from '@/domain/records';
import type { NoteDraft } from '@/domain/validation';
import type { ScreenProps } from '@/navigation/routes';
import { useJournalAccess } from '@/state/app/lock';
import { useToday } from '@/state/core/clock';
import { keepDraft, useStoredDraft, type StoredDraft } from '@/state/records/noteDrafts';
import { addNote } from '@/state/records/notes';
import { NoteFields } from './NoteFields';

interface Props extends NewEntry {
  /** Only its first value counts: later ones are this editor's own writes. */
  stored: StoredDraft | null;
  onStartAfresh: () => void;
}

function NewNote({ source, day, stored, onStartAfresh }: Props): ReactElement {
  const [resumed] = useState(stored);
  const [id] = useState(() => resumed?.id ?? newId());
  const today = useToday();
  const form = useForm<NoteDraft>(
    { date: day ?? today, body: '', mood: null },
    resumed ?? undefined,
  );
  const { draft } = form;
  const [untouched] = useState(draft);
  useEffect(() => {
    if (draft !== untouched) keepDraft(id, draft);
  }, [id, draft, untouched]);

  // A draft from before the app was closed is under the lock, and only its owner can discard it.
  const hidden = useJournalAccess() === 'locked' && !!resumed;
  return (
    <EditorFrame
      title={copy.note.newTitle}
      form={{ ...form, dirty: form.dirty && !hidden }}
      guarded={!!resumed}
      whileLocked={<Button label={copy.note.startAfresh} onPress={onStartAfresh} />}
      save={(values) => addNote(values, source, id)}
      onDiscard={() => keepDraft(id, null)}
    >
      {resumed && <Text tone="secondary">{copy.note.resumed}</Text>}
      <NoteFields {...form} autoFocus />
    </EditorFrame>
  );
}

export function NoteEditor({ route }: ScreenProps<'NoteEditor'>): ReactElement | null {
  const { data, error } = useStoredDraft();
  const [afresh, setAfresh] = useState(false);
  const [loaded, setLoaded] = useState(false);
  if (!loaded && (data !== undefined || error)) setLoaded(true);
  if (!loaded) return null;
  return (
    <NewNote
      key={String(afresh)}
      {...route.params}
      stored={afresh ? null : (data ?? null)}
      onStartAfresh={() => setAfresh(true)}
    />
  );
}
