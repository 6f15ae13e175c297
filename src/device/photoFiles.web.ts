const FOLDER = 'photos';

/** Photos live in the origin's private file system, beside the database. */
async function folder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER, { create: true });
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function writePhotoFile(name: string, base64: string): Promise<void> {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
  const file = await (await folder()).getFileHandle(name, { create: true });
  const stream = await file.createWritable();
  await stream.write(bytes);
  await stream.close();
}

export async function removePhotoFile(name: string): Promise<void> {
  await (await folder()).removeEntry(name).catch(nullIfMissing);
}

export async function listPhotoFiles(): Promise<string[]> {
  return Array.fromAsync((await folder()).keys());
}

export async function removePhotoFolder(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.removeEntry(FOLDER, { recursive: true }).catch(nullIfMissing);
}

export async function openPhotoFile(name: string): Promise<string | null> {
  const file = await (await folder()).getFileHandle(name).catch(nullIfMissing);
  return file && URL.createObjectURL(await file.getFile());
}

export function closePhotoFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** The browser's camera and picker keep no copies. */
export async function clearPhotoCopies(): Promise<void> {}
