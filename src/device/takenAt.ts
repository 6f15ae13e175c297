import type { ImagePickerAsset } from 'expo-image-picker';

/** The camera's own record of when it took the picture, as `YYYY:MM:DD HH:MM:SS`. */
export async function readTakenAt({ exif }: ImagePickerAsset): Promise<unknown> {
  return exif?.DateTimeOriginal ?? exif?.DateTimeDigitized;
}
