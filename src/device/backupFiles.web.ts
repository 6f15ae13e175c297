import type { Destination, Origin } from './backupPlaces';
import { bytesOf, directory, removeDirectory } from './opfs';

const STAGING = 'staged';
/** A page is not told when a download has opened its file. After that, the file can go. */
const DOWNLOAD_START_MS = 2000;
/** expo-sqlite keeps each file in a pool, behind a header of this size that starts with its path. */
const POOL_HEADER = 4096;

export function clearStagedBackup(): Promise<void> {
  return removeDirectory(STAGING);
}

/** The browser's download decides the place. */
export async function chooseDestination(): Promise<Destination | undefined> {
  return async (stem, fill) => {
    try {
      const file = await (await directory(STAGING)).getFileHandle('backup.zip', { create: true });
      const stream = await file.createWritable();
      await fill((bytes) => stream.write(bytes as BufferSource)).then(
        () => stream.close(),
        (error) => stream.abort().then(() => Promise.reject(error)),
      );
      const href = URL.createObjectURL(await file.getFile());
      Object.assign(document.createElement('a'), { href, download: `${stem}.zip` }).click();
      await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_START_MS));
      URL.revokeObjectURL(href);
    } finally {
      await clearStagedBackup();
    }
  };
}

export async function chooseOrigin(): Promise<Origin | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return undefined;
  return (task) =>
    task({
      size: file.size,
      read: (offset, length) => bytesOf(file.slice(offset, offset + length)),
    });
}

export async function readRawDatabase(name: string): Promise<Uint8Array> {
  for await (const handle of (await directory('expo-sqlite')).values()) {
    const file = await (handle as FileSystemFileHandle).getFile();
    const header = await file.slice(0, POOL_HEADER).text();
    if (header.includes(`${name}\0`)) return bytesOf(file.slice(POOL_HEADER));
  }
  return new Uint8Array();
}
