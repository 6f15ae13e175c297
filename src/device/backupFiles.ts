import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';
import type { Destination, Origin } from './backupPlaces';
import { fillFile } from './files';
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

/** `copy` writes every byte or throws. A cloud folder's sizes and names say nothing more. */
async function deliver(staged: File, folder: Directory): Promise<void> {
  try {
    await staged.copy(folder);
  } catch (error) {
    if (!/already exists/.test(String(error))) {
      for (const part of folder.list()) if (part.name.endsWith(staged.name)) part.delete();
    }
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
  return (stem, fill) =>
    withStagedFile(`${stem}-${time}.zip`, async (file) => {
      await fillFile(file, fill);
      await deliver(file, folder);
    });
}

/** Undefined if the user cancels. Any file can be chosen: a renamed backup may have any type. */
export async function chooseOrigin(): Promise<Origin | undefined> {
  const { result: picked } = await File.pickFileAsync();
  if (!picked) return undefined;
  return (task) =>
    withStagedFile('picked.zip', async (file) => {
      // iOS hands over a temporary file of its own. Android's address is not one to keep open, and
      // `File.copy` gets no bytes from a provider that streams.
      if (Platform.OS === 'ios') await picked.move(file);
      else await copyAsync({ from: picked.uri, to: file.uri });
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
