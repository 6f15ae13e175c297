import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { SourceImage } from '@/domain/photos';
import { UnreadableImage } from './errors';

/** The system picker needs no permission. Asking would request the blocked storage ones. */
export async function pickFromLibrary(): Promise<SourceImage | undefined> {
  try {
    return (await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 })).assets?.[0];
  } catch {
    throw new UnreadableImage();
  }
}

/** The picture that was chosen while Android had closed the app behind the picker. */
export async function interruptedPick(): Promise<SourceImage | undefined> {
  if (Platform.OS !== 'android') return undefined;
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0] : undefined;
}
