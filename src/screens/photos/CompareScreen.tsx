import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Guarded } from '@/components/Guarded';
import { entryHeading } from '@/components/journal/EntryCard';
import { common, Row, Stack } from '@/components/layout';
import { BackButton, Frame } from '@/components/Screen';
import { Scroll } from '@/components/Scroll';
import { Text } from '@/components/Text';
import { webOnly } from '@/components/webOnly';
import { copy } from '@/copy';
import { oldestFirst, type Photo } from '@/domain/records';
import type { ScreenProps } from '@/navigation/routes';
import { space } from '@/theme/measures';
import { PhotoChooser } from './PhotoChooser';
import { ZoomablePhoto } from './ZoomablePhoto';

/** However long or tall a photo is, its pane leaves room for a pinch, and for its words. */
const PANE = { widest: 3, tallest: 1 / 2 };

function Pane({ photo }: { photo: Photo }): ReactElement {
  const aspectRatio = Math.min(PANE.widest, Math.max(PANE.tallest, photo.width / photo.height));
  return (
    <View style={common.fill}>
      <View style={{ aspectRatio }}>
        <ZoomablePhoto photo={photo} />
      </View>
    </View>
  );
}

/** Side by side, the earlier one first. */
function Pair({ photos }: { photos: Photo[] }): ReactElement {
  const inOrder = [...photos].sort(oldestFirst);
  return (
    <View testID="compared" style={StyleSheet.absoluteFill}>
      <View style={styles.pictures}>
        {inOrder.map((photo) => (
          <Pane key={photo.id} photo={photo} />
        ))}
      </View>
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
        {/* Hidden rather than removed, so that it keeps its place. */}
        <View
          aria-hidden={!!second}
          {...webOnly({ inert: !!second })}
          style={[common.fill, second && common.unseen]}
        >
          <PhotoChooser beside={first} onChoose={setSecond} />
        </View>
        {second && <Pair photos={[first, second]} />}
      </Frame>
    </Guarded>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', alignItems: 'flex-end', gap: space.tiny, paddingTop: space.sm },
  captions: { flexDirection: 'row', gap: space.sm },
});
