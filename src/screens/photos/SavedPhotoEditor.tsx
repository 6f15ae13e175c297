import type { ReactElement } from 'react';
import { EditorFrame } from '@/components/editor/EditorFrame';
import { useForm } from '@/components/editor/useForm';
import { copy } from '@/copy';
import type { ScreenProps } from '@/navigation/routes';
import { changePhoto } from '@/state/records/photos';
import { PhotoFields } from './PhotoFields';

export function SavedPhotoEditor({ route }: ScreenProps<'SavedPhotoEditor'>): ReactElement {
  const { photo } = route.params;
  const form = useForm({ date: photo.date, area: photo.area, caption: photo.caption ?? '' });
  return (
    <EditorFrame
      guarded
      title={copy.photo.edit}
      form={form}
      save={(details) => changePhoto(photo, details)}
    >
      <PhotoFields {...form} />
    </EditorFrame>
  );
}
