import { directory, nullIfMissing } from './opfs';

export async function openPhotoFile(name: string): Promise<string | null> {
  const file = await (await directory('photos')).getFileHandle(name).catch(nullIfMissing);
  return file && URL.createObjectURL(await file.getFile());
}

export function closePhotoFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** The browser's camera and picker cache nothing. */
export async function clearPhotoCache(): Promise<void> {}
