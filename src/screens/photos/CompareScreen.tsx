import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Guarded } from '@/components/Guarded';
import { entryHeading } from '@/components/journal/EntryCard';
import { common, Row, Stack } from '@/components/layout';
import { BackButton, Frame } from '@/components/Screen';
import { Scroll } from '@/components/Scroll';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { oldestFirst, type Photo } from '@/domain/records';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme/measures';
import { PhotoChooser } from './PhotoChooser';
import { ZoomablePhoto } from './ZoomablePhoto';

/** The two photos take the screen, the earlier one first. */
function Pair({ photos }: { photos: Photo[] }): ReactElement {
  const inOrder = [...photos].sort(oldestFirst);
  return (
    <View testID="compared" style={common.fill}>
      <View style={styles.pictures}>
        {inOrder.map((photo) => (
          <ZoomablePhoto key={photo.id} photo={photo} />
        ))}
      </View>
      <View style={styles.words}>
        <Scroll gutter={space.sm}>
          <View style={styles.captions}>
            {inOrder.map((photo) => (
              <Stack key={photo.id} gap="xs" style={common.fill}>
                <Text variant="smallStrong" style={common.centerText}>
                  {entryHeading(photo)}
                </Text>
                {photo.caption && (
                  <Text variant="small" tone="secondary" style={common.centerText}>
                    {photo.caption}
                  </Text>
                )}
              </Stack>
            ))}
          </View>
          <Text variant="small" tone="secondary" style={common.centerText}>
            {copy.photo.zoomHint}
          </Text>
        </Scroll>
      </View>
    </View>
  );
}

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const first = route.params.photo;
  const [second, setSecond] = useState<Photo>();
  const top = (
    <Row gap="md" wrap>
      <BackButton />
      <Text variant="sheet" heading={1}>
        {copy.photo.compare}
      </Text>
      {second && (
        <Button
          kind="quiet"
          style={common.atEnd}
          label={copy.photo.chooseAnother}
          onPress={() => setSecond(undefined)}
        />
      )}
    </Row>
  );
  return (
    <Guarded top={<BackButton />}>
      <Frame top={top}>
        {second ? (
          <Pair photos={[first, second]} />
        ) : (
          <PhotoChooser beside={first} onChoose={setSecond} />
        )}
      </Frame>
    </Guarded>
  );
}

const styles = StyleSheet.create({
  pictures: { flex: 4, flexDirection: 'row', gap: space.tiny, paddingTop: space.sm },
  words: { flex: 1 },
  captions: { flexDirection: 'row', gap: space.sm },
});
