import type { Folder } from './folders';
import { directory, nullIfMissing } from './opfs';

export async function openPhotoFile(folder: Folder, name: string): Promise<string | null> {
  const file = await (await directory(folder)).getFileHandle(name).catch(nullIfMissing);
  return file && URL.createObjectURL(await file.getFile());
}

export function closePhotoFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** The browser's camera and picker cache nothing. */
export async function clearPhotoCache(): Promise<void> {}
