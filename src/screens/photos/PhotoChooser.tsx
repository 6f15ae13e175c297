import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { entryHeading } from '@/components/journal/EntryCard';
import { StoredImage } from '@/components/journal/StoredImage';
import { common, Row, Stack } from '@/components/layout';
import { LoadFailed } from '@/components/Notice';
import { useScrollProps } from '@/components/Scroll';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { thumbnailName } from '@/domain/photos';
import { isPhoto, type Photo } from '@/domain/records';
import { useTimeline } from '@/state/records/journal';
import { size, space } from '@/theme/measures';

interface Props {
  beside: Photo;
  onChoose: (photo: Photo) => void;
}

function SmallPhoto({ photo, small }: { photo: Photo; small?: boolean }): ReactElement {
  return (
    <StoredImage
      fileName={thumbnailName(photo.fileName)}
      label={copy.photo.title}
      fit="cover"
      style={[styles.square, small && styles.small]}
    />
  );
}

export function PhotoChooser({ beside, onChoose }: Props): ReactElement {
  const { data, error, retry, more } = useTimeline('photos');
  const others = data?.filter(isPhoto).filter(({ id }) => id !== beside.id);
  return (
    <FlashList
      {...useScrollProps()}
      numColumns={3}
      data={others}
      keyExtractor={(photo) => photo.id}
      onEndReached={more}
      renderItem={({ item }) => (
        <Tappable
          aria-label={[copy.photo.from(entryHeading(item)), item.caption]
            .filter(Boolean)
            .join(', ')}
          style={styles.choice}
          onPress={() => onChoose(item)}
        >
          <SmallPhoto photo={item} />
          <Text variant="tiny" tone="secondary" style={common.centerText}>
            {`${format.shortDate(item.date)}\n${copy.photo.areas[item.area]}`}
          </Text>
        </Tappable>
      )}
      ListHeaderComponent={
        <Row gap="md" style={styles.header}>
          <SmallPhoto small photo={beside} />
          <Stack gap="xs" style={common.fill}>
            <Text variant="smallStrong">{entryHeading(beside)}</Text>
            <Text tone="secondary">
              {others?.length === 0 ? copy.photo.compareAlone : copy.photo.compareHint}
            </Text>
          </Stack>
        </Row>
      }
      ListFooterComponent={<LoadFailed error={error} retry={retry} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.block },
  choice: { gap: space.xs, padding: space.xs },
  square: { aspectRatio: 1 },
  small: { width: size.thumbnail },
});
