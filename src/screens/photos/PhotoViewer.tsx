import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/components/Button';
import { useLeaving } from '@/components/editor/useLeaving';
import { Guarded } from '@/components/Guarded';
import { entryHeading } from '@/components/journal/EntryCard';
import { StoredImage } from '@/components/journal/StoredImage';
import { common, Row, Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { BackButton, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import type { ScreenProps } from '@/navigation/routes';
import { usePhoto } from '@/state/journal';
import { deletePhoto } from '@/state/photos';
import { Zoomable } from './Zoomable';

export function PhotoViewer({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { data: photo, error, retry } = usePhoto(route.params.id);
  const { height } = useWindowDimensions();
  const { askToDelete, deleteSheet } = useLeaving(
    false,
    photo
      ? {
          title: copy.photo.deleteTitle,
          body: copy.photo.deleteBody,
          confirm: copy.photo.deleteConfirm,
          run: () => deletePhoto(photo),
        }
      : undefined,
  );

  return (
    <Guarded top={<BackButton />}>
      <Screen top={<BackButton />} sheet={deleteSheet}>
        {error && <LoadFailed retry={retry} />}
        {photo && (
          <>
            <Zoomable height={height * 0.55}>
              <StoredImage
                fileName={photo.fileName}
                label={photo.caption ?? copy.photo.title}
                fit="contain"
                style={common.fill}
              />
            </Zoomable>
            <Stack gap="xs">
              <Text variant="sheet" heading={1}>
                {entryHeading(photo)}
              </Text>
              {photo.caption && <Text>{photo.caption}</Text>}
              <Text variant="small" tone="secondary">
                {copy.photo.zoomHint}
              </Text>
            </Stack>
            <Row wrap gap="md">
              <Button
                icon="create-outline"
                label={copy.photo.edit}
                style={common.grow}
                onPress={() => navigation.navigate('SavedPhotoEditor', { photo })}
              />
              <Button
                icon="albums-outline"
                label={copy.photo.compare}
                style={common.grow}
                onPress={() => navigation.navigate('Compare', { photo })}
              />
            </Row>
            <Button
              kind="quietDanger"
              icon="trash-outline"
              label={copy.delete}
              onPress={askToDelete}
            />
          </>
        )}
      </Screen>
    </Guarded>
  );
}
