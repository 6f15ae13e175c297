import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Guarded } from '@/components/Guarded';
import { entryHeading } from '@/components/journal/EntryCard';
import { StoredImage } from '@/components/journal/StoredImage';
import { common, Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { BackButton, Screen, useScrollProps } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { asUtc } from '@/domain/dates';
import { thumbnailName } from '@/domain/photos';
import { isPhoto, oldestFirst, type Photo } from '@/domain/records';
import type { ScreenProps } from '@/navigation/routes';
import { useTimeline } from '@/state/journal';
import { themed } from '@/theme/colors';
import { radius, space, stroke } from '@/theme/measures';

/** The two photos, the earlier one on the left. */
function Pair({ photos }: { photos: Photo[] }): ReactElement {
  const styles = useStyles();
  return (
    <View testID="compared" style={styles.pair}>
      {[...photos].sort(oldestFirst).map((photo) => (
        <Stack key={photo.id} gap="sm" style={common.fill}>
          <StoredImage
            fileName={photo.fileName}
            label={photo.caption ?? copy.photo.title}
            fit="contain"
            style={styles.large}
          />
          <Text variant="smallStrong" style={common.centerText}>
            {entryHeading(photo)}
          </Text>
        </Stack>
      ))}
      {photos.length === 1 && <View style={[common.fill, styles.large, styles.vacant]} />}
    </View>
  );
}

interface Props {
  first: Photo;
  second: Photo | undefined;
  onChoose: (photo: Photo) => void;
}

function Comparison({ first, second, onChoose }: Props): ReactElement {
  const styles = useStyles();
  const list = useRef<FlashListRef<Photo>>(null);
  const { data, error, retry, more } = useTimeline('photos');
  const others = data?.filter(isPhoto).filter(({ id }) => id !== first.id);

  return (
    <FlashList
      {...useScrollProps()}
      ref={list}
      numColumns={3}
      data={others}
      keyExtractor={(photo) => photo.id}
      onEndReached={more}
      renderItem={({ item }) => (
        <Tappable
          aria-label={[copy.photo.from(entryHeading(item)), item.caption]
            .filter(Boolean)
            .join(', ')}
          style={[styles.choice, item.id === second?.id && styles.chosen]}
          onPress={() => {
            onChoose(item);
            list.current?.scrollToTop({ animated: false });
          }}
        >
          <StoredImage
            fileName={thumbnailName(item.fileName)}
            label={copy.photo.title}
            fit="cover"
            style={styles.small}
          />
          <Text variant="tiny" tone="secondary" style={common.centerText}>
            {format.date(asUtc(item.date))}
          </Text>
        </Tappable>
      )}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <Text variant="page" heading={1}>
            {copy.photo.compare}
          </Text>
          <Pair photos={second ? [first, second] : [first]} />
          {error && <LoadFailed retry={retry} />}
          <Text tone="secondary">
            {others?.length === 0 ? copy.photo.compareAlone : copy.photo.compareHint}
          </Text>
        </Stack>
      }
    />
  );
}

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const [second, setSecond] = useState<Photo>();
  return (
    <Guarded top={<BackButton />}>
      <Screen list top={<BackButton />}>
        <Comparison first={route.params.photo} second={second} onChoose={setSecond} />
      </Screen>
    </Guarded>
  );
}

const useStyles = themed((colors) => ({
  header: { paddingBottom: space.sm },
  pair: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  large: { aspectRatio: 3 / 4 },
  vacant: {
    borderRadius: radius.tile,
    borderWidth: stroke.hairline,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  choice: {
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.choice,
    borderWidth: stroke.control,
    borderColor: colors.page,
  },
  chosen: { borderColor: colors.accent },
  small: { aspectRatio: 1 },
}));
