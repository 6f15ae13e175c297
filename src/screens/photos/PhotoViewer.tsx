import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { useLeaving } from '@/components/editor/useLeaving';
import { Guarded } from '@/components/Guarded';
import { entryHeading } from '@/components/journal/EntryCard';
import { common, Row, Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { BackButton, Frame } from '@/components/Screen';
import { Scroll } from '@/components/Scroll';
import { Text } from '@/components/Text';
import { useRunOnce } from '@/components/useRunOnce';
import { copy } from '@/copy';
import type { ScreenProps } from '@/navigation/routes';
import { usePhoto } from '@/state/records/journal';
import { deletePhoto } from '@/state/records/photos';
import { space } from '@/theme/measures';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewer({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { data, error, retry } = usePhoto(route.params.photo.id);
  const photo = data ?? route.params.photo;
  const deleting = useRunOnce();
  const { askToDelete, deleteSheet } = useLeaving(deleting, {
    removal: {
      title: copy.photo.deleteTitle,
      body: copy.photo.deleteBody,
      confirm: copy.photo.deleteConfirm,
      run: () => deletePhoto(photo),
    },
  });

  return (
    <Guarded top={<BackButton />}>
      <Frame top={<BackButton />} sheet={deleteSheet} busy={deleting.stage !== 'idle'}>
        <View style={styles.picture}>
          <ZoomablePhoto photo={photo} />
        </View>
        <Scroll>
          <LoadFailed error={error} retry={retry} />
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
        </Scroll>
      </Frame>
    </Guarded>
  );
}

const styles = StyleSheet.create({
  picture: { height: '55%', paddingTop: space.sm, paddingHorizontal: space.gutter },
});
