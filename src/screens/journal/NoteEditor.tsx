import type { ReactElement } from 'react';
import { Chips } from '@/components/Chips';
import { DateField } from '@/components/DateField';
import { EditorFrame } from '@/components/editor/EditorFrame';
import { useForm } from '@/components/editor/useForm';
import { Field } from '@/components/Field';
import { copy } from '@/copy';
import { MOODS } from '@/domain/records';
import { TEXT_RULES, type NoteDraft } from '@/domain/validation';
import type { ScreenProps } from '@/navigation/routes';
import { useToday } from '@/state/clock';
import { addNote, changeNote, deleteNote } from '@/state/notes';

export function NoteEditor({ route: { params } }: ScreenProps<'NoteEditor'>): ReactElement {
  const { note } = params;
  const today = useToday();
  const form = useForm<NoteDraft>({
    date: note?.date ?? today,
    body: note?.body ?? '',
    mood: note?.mood ?? null,
  });
  const { draft, change, problems } = form;

  return (
    <EditorFrame
      title={note ? copy.note.editTitle : copy.note.newTitle}
      guarded={!!note}
      form={form}
      save={(values) =>
        params.note ? changeNote(params.note, values) : addNote(values, params.source)
      }
      removal={
        note && {
          title: copy.note.deleteTitle,
          body: copy.note.deleteBody,
          confirm: copy.note.deleteConfirm,
          run: () => deleteNote(note.id),
        }
      }
    >
      <DateField value={draft.date} problem={problems.date} onChange={(date) => change({ date })} />
      <Field
        multiline
        label={copy.note.body}
        rule={TEXT_RULES.noteBody}
        autoFocus={!note}
        value={draft.body}
        problem={problems.body}
        onChangeText={(body) => change({ body })}
      />
      <Chips
        role="radio"
        label={copy.note.mood}
        options={MOODS}
        selected={[draft.mood]}
        nameOf={(mood) => copy.note.moods[mood]}
        onPress={(mood) => change({ mood: mood === draft.mood ? null : mood })}
      />
    </EditorFrame>
  );
}
