import type { ReactElement } from 'react';
import { Chips } from '@/components/Chips';
import { DateField } from '@/components/DateField';
import type { Form } from '@/components/editor/useForm';
import { Field } from '@/components/Field';
import { copy } from '@/copy';
import { MOODS } from '@/domain/records';
import { TEXT_RULES, type NoteDraft } from '@/domain/validation';

export function NoteFields(props: Form<NoteDraft> & { autoFocus?: boolean }): ReactElement {
  const { draft, change, problems, autoFocus } = props;
  return (
    <>
      <DateField value={draft.date} problem={problems.date} onChange={(date) => change({ date })} />
      <Field
        multiline
        label={copy.note.body}
        rule={TEXT_RULES.noteBody}
        autoFocus={autoFocus}
        value={draft.body}
        problem={problems.body}
        onChangeText={(body) => change({ body })}
      />
      <Chips
        label={copy.note.mood}
        options={MOODS}
        value={draft.mood}
        nameOf={(mood) => copy.note.moods[mood]}
        onPress={(mood) => change({ mood: mood === draft.mood ? null : mood })}
      />
    </>
  );
}
