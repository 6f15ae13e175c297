import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import type { Sink } from '@/backup/zipWriter';
import type { Folder } from './folders';

/** Built on each use, and never stored: iOS moves the documents folder on update. */
const directory = (folder: Folder): Directory => new Directory(Paths.document, folder);

export const fileIn = (folder: Folder, name: string): File => new File(directory(folder), name);

/** On Android, `File.write` of bytes ignores a short write. A handle throws. */
export async function fillFile(file: File, fill: (sink: Sink) => Promise<void>): Promise<void> {
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  await fill(async (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
}

/** Text is taken as base64. */
export async function writeFile(
  folder: Folder,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  directory(folder).create({ idempotent: true });
  if (typeof content === 'string') fileIn(folder, name).write(content, { encoding: 'base64' });
  else await fillFile(fileIn(folder, name), (sink) => sink(content));
}

export function readFile(folder: Folder, name: string): Promise<Uint8Array> {
  return fileIn(folder, name).bytes();
}

/** It replaces a file of the same name. */
export async function moveFile(from: Folder, to: Folder, name: string): Promise<void> {
  directory(to).create({ idempotent: true });
  await fileIn(from, name).move(fileIn(to, name), { overwrite: true });
}

export async function removeFile(folder: Folder, name: string): Promise<void> {
  const file = fileIn(folder, name);
  if (file.exists) file.delete();
}

/** `Directory.list` would block the screen while it builds a native object for every file. */
export async function listFiles(folder: Folder): Promise<string[]> {
  return directory(folder).exists ? readDirectoryAsync(directory(folder).uri) : [];
}

export async function removeFolder(folder: Folder): Promise<void> {
  if (directory(folder).exists) directory(folder).delete();
}
