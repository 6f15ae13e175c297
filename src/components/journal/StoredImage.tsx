import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { copy } from '@/copy';
import { closePhotoFile, openPhotoFile } from '@/device/photoFiles';
import { themed } from '@/theme/colors';
import { radius, space } from '@/theme/measures';
import { Icon } from '../Icon';
import { common } from '../layout';
import { Text } from '../Text';

/** The file's address: undefined while it opens, null if it is missing. */
function useFileUri(name: string): [string | null | undefined, () => void] {
  const [opened, setOpened] = useState<{ name: string; uri: string | null }>();
  useEffect(() => {
    let current = true;
    const opening = openPhotoFile('photos', name).catch(() => null);
    void opening.then((uri) => current && setOpened({ name, uri }));
    return () => {
      current = false;
      void opening.then((uri) => uri && closePhotoFile(uri));
    };
  }, [name]);
  return [opened?.name === name ? opened.uri : undefined, () => setOpened({ name, uri: null })];
}

interface Props {
  fileName: string;
  label: string;
  fit: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

/** A saved picture, or a placeholder if its file is missing. It is never cached on disk. */
export function StoredImage({ fileName, label, fit, style }: Props): ReactElement {
  const styles = useStyles();
  const [uri, giveUp] = useFileUri(fileName);
  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          contentFit={fit}
          cachePolicy="memory"
          allowDownscaling={fit === 'cover'}
          recyclingKey={fileName}
          onError={giveUp}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && (
        <>
          <Icon name="image-outline" tone="onWash" />
          <Text variant="tiny" tone="onWash" style={common.centerText}>
            {copy.photo.missing}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.wash,
  },
}));
