import type { Folder } from './folders';
import { bytesOf, directory, existingDirectory, nullIfMissing, removeDirectory } from './opfs';

interface Movable extends FileSystemFileHandle {
  move(to: FileSystemDirectoryHandle, name: string): Promise<void>;
}

function fromBase64(base64: string): Uint8Array {
  const text = atob(base64);
  return new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
}

export async function writeFile(
  folder: Folder,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const file = await (await directory(folder)).getFileHandle(name, { create: true });
  const stream = await file.createWritable();
  await stream.write((typeof content === 'string' ? fromBase64(content) : content) as BufferSource);
  await stream.close();
}

export async function readFile(folder: Folder, name: string): Promise<Uint8Array> {
  return bytesOf(await (await (await directory(folder)).getFileHandle(name)).getFile());
}

export async function moveFile(from: Folder, to: Folder, name: string): Promise<void> {
  const file = (await (await directory(from)).getFileHandle(name)) as Movable;
  await file.move(await directory(to), name);
}

export async function removeFile(folder: Folder, name: string): Promise<void> {
  await (await directory(folder)).removeEntry(name).catch(nullIfMissing);
}

export async function listFiles(folder: Folder): Promise<string[]> {
  return Array.fromAsync((await existingDirectory(folder))?.keys() ?? []);
}

export function removeFolder(folder: Folder): Promise<void> {
  return removeDirectory(folder);
}
