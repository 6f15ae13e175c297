import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { fileIn } from './files';
import type { Folder } from './folders';

/** What the camera, the picker and the manipulator leave in the cache folder. */
const CACHED = /^(Camera|ImagePicker|ImageManipulator|[0-9a-f-]{36}\.\w+)$/i;

/** An address to show the file from, or null if it is missing. Pass it to `closePhotoFile` after. */
export async function openPhotoFile(folder: Folder, name: string): Promise<string | null> {
  const file = fileIn(folder, name);
  return file.exists ? file.uri : null;
}

export function closePhotoFile(_uri: string): void {}

export async function clearPhotoCache(): Promise<void> {
  for (const entry of Paths.cache.list()) if (CACHED.test(entry.name)) entry.delete();
  // `Image.loadAsync` always writes to the disk cache.
  await Image.clearDiskCache();
  await Image.clearMemoryCache();
}
