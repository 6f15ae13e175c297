// Reads and fills the origin's private file system, where the browser build keeps everything.
import type { Page } from '@playwright/test';

/** expo-sqlite keeps each file in a pool, behind a header of this size that starts with its path. */
const HEADER = 4096;

/** Every file in a folder, by name. */
export async function filesIn(page: Page, folder: string): Promise<Record<string, Buffer>> {
  const files = await page.evaluate(async (folder) => {
    const root = await navigator.storage.getDirectory();
    const found = [];
    for await (const [name, handle] of await root.getDirectoryHandle(folder, { create: true })) {
      // The app may remove a file meanwhile.
      const bytes = await handle
        .getFile()
        .then((file) => file.arrayBuffer())
        .catch(() => null);
      if (bytes) found.push([name, new Uint8Array(bytes)]);
    }
    return found;
  }, folder);
  return Object.fromEntries(files.map(([name, bytes]) => [name, Buffer.from(bytes)]));
}

export function writeFiles(page: Page, folder: string, names: string[], bytes: Buffer) {
  return page.evaluate(
    async ({ folder, names, bytes }) => {
      const root = await navigator.storage.getDirectory();
      const directory = await root.getDirectoryHandle(folder, { create: true });
      for (const name of names) {
        const stream = await (
          await directory.getFileHandle(name, { create: true })
        ).createWritable();
        await stream.write(bytes);
        await stream.close();
      }
    },
    { folder, names, bytes: new Uint8Array(bytes) },
  );
}

/** Closes the app, so that it lets go of its files, and returns the pool. */
export async function databasePool(page: Page) {
  const closed = page.workers().map((worker) => worker.waitForEvent('close'));
  await page.goto('/blank');
  await Promise.all(closed);
  return filesIn(page, 'expo-sqlite');
}

async function mainFile(page: Page) {
  const pool = Object.entries(await databasePool(page));
  return pool.find(([, bytes]) => bytes.subarray(0, HEADER).includes('journal.db\0'));
}

export const readDatabase = async (page: Page) => (await mainFile(page))[1].subarray(HEADER);

/** Replaces the database of an app that has been opened once. */
export async function writeDatabase(page: Page, database: Buffer) {
  const [name, old] = await mainFile(page);
  await writeFiles(page, 'expo-sqlite', [name], Buffer.concat([old.subarray(0, HEADER), database]));
}
