import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';
import { Cancelled } from '@/backup/pace';
import type { Destination, Origin } from './backupPlaces';
import { logError } from './log';

const staging = (): Directory => new Directory(Paths.cache, 'JournalCopy');

export async function clearStagedBackup(): Promise<void> {
  if (staging().exists) staging().delete();
}

async function withStagedFile<T>(name: string, task: (file: File) => Promise<T>): Promise<T> {
  try {
    await clearStagedBackup();
    staging().create();
    return await task(new File(staging(), name));
  } finally {
    await clearStagedBackup().catch(logError);
  }
}

/** A provider may hide a file's name, so the new one is told by its address and its size. */
async function deliver(staged: File, folder: Directory, signal: AbortSignal): Promise<void> {
  const before = new Set(folder.list().map((entry) => entry.uri));
  const arrivals = (): (File | Directory)[] => folder.list().filter(({ uri }) => !before.has(uri));
  try {
    await staged.copy(folder);
    if (signal.aborted) throw new Cancelled();
    if (!arrivals().some(({ size }) => size === staged.size))
      throw new Error('It arrived incomplete');
  } catch (error) {
    for (const file of arrivals()) if (file.name.endsWith(staged.name)) file.delete();
    throw error;
  }
}

/** Undefined if the user cancels. */
export async function chooseDestination(): Promise<Destination | undefined> {
  const folder = await Directory.pickDirectoryAsync().catch((error) =>
    /cancel/i.test(String(error)) ? undefined : Promise.reject(error),
  );
  if (!folder) return undefined;
  // With the time in its name, a second backup on one day replaces nothing.
  const time = new Date().toTimeString().slice(0, 8).replace(/:/g, '');
  return (stem, fill, signal) =>
    withStagedFile(`${stem}-${time}.zip`, async (file) => {
      file.create();
      const handle = file.open(FileMode.WriteOnly);
      await fill(async (bytes) => handle.writeBytes(bytes)).finally(() => handle.close());
      await deliver(file, folder, signal);
    });
}

/** Undefined if the user cancels. Any file can be chosen: a renamed backup may have any type. */
export async function chooseOrigin(): Promise<Origin | undefined> {
  const { result: picked } = await File.pickFileAsync();
  if (!picked) return undefined;
  return (task) =>
    withStagedFile('picked.zip', async (file) => {
      // iOS hands over a temporary file of its own. Android's address is not one to keep open.
      await (Platform.OS === 'ios' ? picked.move(file) : picked.copy(file));
      const handle = file.open(FileMode.ReadOnly);
      const read = async (offset: number, length: number): Promise<Uint8Array> => {
        handle.offset = offset;
        return handle.readBytes(length);
      };
      return task({ size: file.size, read }).finally(() => handle.close());
    });
}

/** The database's file as it is, for when SQLite cannot read it. */
export function readRawDatabase(name: string): Promise<Uint8Array> {
  return new File(`file://${defaultDatabaseDirectory}`, name).bytes();
}
