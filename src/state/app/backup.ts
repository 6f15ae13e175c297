import { Cancelled, paceUntil } from '@/backup/pace';
import { Refusal } from '@/backup/refusal';
import { writeBackup } from '@/backup/write';
import { copy } from '@/copy';
import { DATABASE_NAME, read, serializeDatabase, write } from '@/db/connection';
import { readPhotoFileNames } from '@/db/photos';
import { writeBackupSavedOn } from '@/db/settings';
import { chooseDestination, readRawDatabase } from '@/device/backupFiles';
import { listFiles, readFile } from '@/device/files';
import type { Folder } from '@/device/folders';
import { logError } from '@/device/log';
import { filesOf, photosAmong, type PhotoGaps } from '@/domain/photos';
import type { Day } from '@/domain/records';
import { attempt } from '@/state/core/attempt';
import { syncClock } from '@/state/core/clock';
import { notify } from '@/state/core/toast';
import { useSettings } from '@/state/records/settings';

export interface Saved {
  /** `rescued`: SQLite cannot read it, so the backup holds its raw file. `lost`: not even that. */
  journal: 'sound' | 'rescued' | 'lost';
  gaps: PhotoGaps;
}

async function takeDatabase(): Promise<[Saved['journal'], Uint8Array]> {
  const sound = await serializeDatabase().catch(logError);
  if (sound) return ['sound', sound];
  const raw = await readRawDatabase(DATABASE_NAME).catch(logError);
  return raw ? ['rescued', raw] : ['lost', new Uint8Array()];
}

/** The photos of a restore may still be waiting to move in. */
async function locateFiles(): Promise<Map<string, Folder>> {
  const folders = new Map<string, Folder>();
  for (const folder of ['incoming', 'photos'] as const) {
    for (const name of await listFiles(folder)) folders.set(name, folder);
  }
  return folders;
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
  const [journal, database] = await takeDatabase();
  const folders = await locateFiles();
  const photos = new Set(
    journal === 'sound'
      ? await read(readPhotoFileNames)
      : photosAmong([...(await read(readPhotoFileNames).catch(() => [])), ...folders.keys()]),
  );
  const photoNames = [...photos].flatMap(filesOf);
  const gaps = { missing: 0, unreadable: 0 };
  let taken = 0;
  const readPhoto = async (name: string): Promise<Uint8Array | void> => {
    onProgress(taken++ / photoNames.length);
    const folder = folders.get(name);
    const bytes = folder && (await readFile(folder, name).catch(logError));
    // A restore makes a thumbnail again.
    if (!bytes && photos.has(name)) gaps[folder ? 'unreadable' : 'missing'] += 1;
    return bytes;
  };
  await destination(copy.backup.fileStem(savedOn, journal === 'sound'), async (sink) => {
    await writeBackup(sink, { savedOn, database, photoNames, readPhoto }, paceUntil(signal));
    onProgress(1);
  });
  // The file is there, whether or not its date can be recorded.
  if (journal === 'sound') await recordBackup(savedOn).catch(logError);
  return { journal, gaps };
}

/**
 * Resolves once the file is in its place, or with nothing if it was cancelled or has failed. Once
 * its progress is 1, the file is being delivered, and that cannot be cancelled.
 */
export async function saveBackup(
  signal: AbortSignal,
  onProgress: (part: number) => void,
): Promise<Saved | undefined> {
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
