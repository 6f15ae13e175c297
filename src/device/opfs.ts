// The browser's private file system, where the preview keeps everything.

export async function directory(name: string): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
}

export function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

export async function existingDirectory(name: string): Promise<FileSystemDirectoryHandle | null> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(name).catch(nullIfMissing);
}

export async function removeDirectory(name: string): Promise<void> {
  const root = await navigator.storage.getDirectory();
  await root.removeEntry(name, { recursive: true }).catch(nullIfMissing);
}

export async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}
