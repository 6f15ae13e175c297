import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { copy } from '@/copy';
import { format } from '@/copy/format';
import { thumbnailName } from '@/domain/photos';
import { isPhoto, type JournalEntry } from '@/domain/records';
import { size, space } from '@/theme/measures';
import { common, Stack, useSurface } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { StoredImage } from './StoredImage';

/** "20 January 2027 · Dry" */
export function entryHeading(entry: JournalEntry): string {
  const tag = isPhoto(entry)
    ? copy.photo.areas[entry.area]
    : entry.mood && copy.note.moods[entry.mood];
  return [format.date(entry.date), tag].filter(Boolean).join(' · ');
}

const SHORT_LINES = 4;

interface Props {
  entry: JournalEntry;
  /** All of its text, rather than the first lines. */
  whole?: boolean;
}

export function EntryCard({ entry, whole }: Props): ReactElement {
  const { navigate } = useNavigation();
  const photo = isPhoto(entry);
  const text = photo ? entry.caption : entry.body;
  return (
    <Tappable
      testID="journal-entry"
      aria-label={[photo ? copy.photo.title : copy.note.body, entryHeading(entry), text]
        .filter(Boolean)
        .join(', ')}
      style={[useSurface().card, styles.card]}
      onPress={() =>
        photo
          ? navigate('PhotoViewer', { photo: entry })
          : navigate('SavedNoteEditor', { note: entry })
      }
    >
      {photo && (
        <StoredImage
          fileName={thumbnailName(entry.fileName)}
          label={copy.photo.title}
          fit="cover"
          style={styles.thumbnail}
        />
      )}
      <Stack gap="xs" style={common.fill}>
        <Text variant="small" tone="secondary">
          {entryHeading(entry)}
        </Text>
        {text && <Text numberOfLines={whole ? undefined : SHORT_LINES}>{text}</Text>}
      </Stack>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: size.thumbnail, height: size.thumbnail },
});
