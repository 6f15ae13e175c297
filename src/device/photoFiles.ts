import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { Image } from 'expo-image';

/** Where the camera, the picker and the manipulator leave copies in the cache folder. */
const COPIES = /^(Camera|ImagePicker|ImageManipulator|[0-9a-f-]{36}\.\w+)$/i;

/** Built on each use, and never stored: iOS moves the documents folder on update. */
const folder = (): Directory => new Directory(Paths.document, 'photos');

export async function writePhotoFile(name: string, base64: string): Promise<void> {
  folder().create({ idempotent: true });
  new File(folder(), name).write(base64, { encoding: 'base64' });
}

export async function removePhotoFile(name: string): Promise<void> {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

/** `Directory.list` would block the screen while it builds a native object for every file. */
export async function listPhotoFiles(): Promise<string[]> {
  return folder().exists ? readDirectoryAsync(folder().uri) : [];
}

export async function removePhotoFolder(): Promise<void> {
  if (folder().exists) folder().delete();
}

/** An address to show the file from, or null if it is missing. Pass it to `closePhotoFile` after. */
export async function openPhotoFile(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.uri : null;
}

export function closePhotoFile(_uri: string): void {}

export async function clearPhotoCopies(): Promise<void> {
  for (const entry of Paths.cache.list()) if (COPIES.test(entry.name)) entry.delete();
  // `Image.loadAsync` always writes to the disk cache.
  await Image.clearDiskCache();
  await Image.clearMemoryCache();
}
