import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { SourceImage } from '@/domain/photos';
import { PhotoFailure, type PhotoCause } from './errors';
import { readTakenAt } from './takenAt';

/** From the codes of the native exceptions, and the browser's one message. */
function causeOf({ code, message }: Error & { code?: string }): PhotoCause {
  const said = `${code} ${message}`;
  if (/PERMISSION|SecurityException/i.test(said)) return 'libraryDenied';
  if (/FAILED_TO_(WRITE|CREATE)/.test(said)) return 'storage';
  return /INVALID_MEDIA_TYPE|Unsupported file type/.test(said) ? 'unreadable' : 'library';
}

async function toSource(asset?: ImagePickerAsset): Promise<SourceImage | undefined> {
  return asset && { ...asset, takenAt: await readTakenAt(asset) };
}

/** The system picker needs no permission. Asking would request the blocked storage ones. */
export async function pickFromLibrary(): Promise<SourceImage | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 1,
    exif: true,
  }).catch((error) => Promise.reject(new PhotoFailure(causeOf(error), error)));
  return toSource(assets?.[0]);
}

/** The picture that was chosen while Android had closed the app behind the picker. */
export async function interruptedPick(): Promise<SourceImage | undefined> {
  if (Platform.OS !== 'android') return undefined;
  const result = await getPendingResultAsync();
  return toSource(result && 'assets' in result ? result.assets?.[0] : undefined);
}
