import type { ReactElement } from 'react';
import { EditorFrame } from '@/components/editor/EditorFrame';
import { useForm } from '@/components/editor/useForm';
import { Field } from '@/components/Field';
import { copy } from '@/copy';
import { TEXT_RULES } from '@/domain/validation';
import type { ScreenProps } from '@/navigation/routes';
import { changeCaption } from '@/state/photos';

export function CaptionEditor({ route }: ScreenProps<'CaptionEditor'>): ReactElement {
  const { photo } = route.params;
  const form = useForm({ caption: photo.caption ?? '' });
  return (
    <EditorFrame
      guarded
      title={copy.photo.editCaption}
      form={form}
      save={({ caption }) => changeCaption(photo, caption)}
    >
      <Field
        autoFocus
        label={copy.photo.caption}
        rule={TEXT_RULES.caption}
        value={form.draft.caption}
        problem={form.problems.caption}
        onChangeText={(caption) => form.change({ caption })}
      />
    </EditorFrame>
  );
}
