import { writeBackup } from '@/backup/layout';
import { Cancelled, paceUntil } from '@/backup/pace';
import { Refusal } from '@/backup/refusal';
import { copy } from '@/copy';
import { DATABASE_NAME, read, serializeDatabase, write } from '@/db/connection';
import { readPhotoFileNames } from '@/db/photos';
import { writeBackupSavedOn } from '@/db/settings';
import { chooseDestination, readRawDatabase } from '@/device/backupFiles';
import { listFiles, readFile } from '@/device/files';
import { logError } from '@/device/log';
import { filesOf, isPhotoFileName } from '@/domain/photos';
import type { Day } from '@/domain/records';
import { attempt } from '@/state/core/attempt';
import { syncClock } from '@/state/core/clock';
import { notify } from '@/state/core/toast';
import { useSettings } from '@/state/records/settings';
import { moveInPhotos } from './leftovers';
import { confirmOwner } from './lock';

/** `rescued`: the database could not be read, so the backup holds its raw file. */
export type Saved = 'saved' | 'rescued';

interface Snapshot {
  kind: Saved;
  database: Uint8Array;
  photoNames: string[];
}

async function takeSnapshot(): Promise<Snapshot> {
  await moveInPhotos();
  const files = (await listFiles('photos')).filter(isPhotoFileName);
  try {
    const recorded = new Set((await read(readPhotoFileNames)).flatMap(filesOf));
    const database = await serializeDatabase();
    return { kind: 'saved', database, photoNames: files.filter((name) => recorded.has(name)) };
  } catch (error) {
    logError(error);
    return { kind: 'rescued', database: await readRawDatabase(DATABASE_NAME), photoNames: files };
  }
}

async function recordBackup(backupSavedOn: Day): Promise<void> {
  await write((sql) => writeBackupSavedOn(sql, backupSavedOn));
  useSettings.setState({ backupSavedOn });
}

async function save(
  signal: AbortSignal,
  onProgress: (part: number) => void,
): Promise<Saved | undefined> {
  const destination = await chooseDestination();
  if (!destination) return undefined;
  const { today: savedOn } = syncClock();
  const { kind, database, photoNames } = await takeSnapshot();
  let taken = 0;
  const readPhoto = (name: string): Promise<Uint8Array> => {
    onProgress(taken++ / photoNames.length);
    return readFile('photos', name);
  };
  await destination(copy.backup.fileStem(savedOn, kind), async (sink) => {
    await writeBackup(sink, { savedOn, database, photoNames, readPhoto }, paceUntil(signal));
    onProgress(1);
  });
  // The file is there, whether or not its date can be recorded.
  if (kind === 'saved') await recordBackup(savedOn).catch(logError);
  return kind;
}

/**
 * Resolves once the file is in its place, or with nothing if it was cancelled or has failed. Once
 * its progress is 1, the file is being delivered, and that cannot be cancelled.
 */
export async function saveBackup(
  signal: AbortSignal,
  onProgress: (part: number) => void,
): Promise<Saved | undefined> {
  if (!(await confirmOwner())) return undefined;
  const failure = { text: copy.backup.failed };
  const outcome = await attempt(
    () =>
      save(signal, onProgress).catch((error) => {
        if (error instanceof Refusal) notify({ ...failure, detail: copy.backup.tooLarge });
        else if (!(error instanceof Cancelled)) throw error;
        return undefined;
      }),
    failure,
  );
  return outcome.ok ? outcome.value : undefined;
}
