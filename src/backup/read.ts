import { strFromU8 } from 'fflate';
import { isRealDay } from '@/domain/dates';
import { isPhotoFileName, type PhotoGap } from '@/domain/photos';
import type { Day } from '@/domain/records';
import { DATABASE, LAYOUT, MANIFEST, PHOTOS, type Manifest } from './layout';
import type { Pace } from './pace';
import { LIMITS, Refusal } from './refusal';
import { listEntries, readEntry, type ByteSource, type ZipEntry } from './zipReader';

type PhotoFile = { state: 'asSaved' | 'changed'; bytes: Uint8Array } | { state: PhotoGap };

export interface Backup {
  /** Null if the manifest cannot be read. */
  savedOn: Day | null;
  database: Uint8Array;
  photoNames: string[];
  readPhoto: (name: string) => Promise<PhotoFile>;
}

/** It may lie in a folder, among other files, as it does after a computer has zipped it again. */
function folderOf(entries: readonly ZipEntry[]): string {
  for (const sign of [MANIFEST, DATABASE]) {
    const [found] = entries
      .filter(({ name }) => `/${name}`.endsWith(`/${sign}`))
      .sort((a, b) => a.name.length - b.name.length);
    if (found) return found.name.slice(0, -sign.length);
  }
  throw new Refusal(entries.some(({ name }) => /\.zip$/i.test(name)) ? 'nested' : 'notOurs');
}

function parseManifest(bytes: Uint8Array): Manifest | undefined {
  let manifest: Partial<Manifest> | null;
  try {
    manifest = JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
  const { layout, savedOn, database, photos } = manifest ?? {};
  if (Number(layout) > LAYOUT) throw new Refusal('newer');
  const dated = typeof savedOn === 'string' && isRealDay(savedOn);
  return layout === LAYOUT && dated && database && photos
    ? { layout, savedOn, database, photos }
    : undefined;
}

/** Only a database that has changed is refused: nothing could tell which of its rows are wrong. */
export async function readBackup(source: ByteSource, pace: Pace): Promise<Backup> {
  const entries = await listEntries(source);
  const folder = folderOf(entries);
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  const photos = new Map(
    entries
      .filter(({ name }) => name.startsWith(folder + PHOTOS))
      .map((entry) => [entry.name.slice((folder + PHOTOS).length), entry] as const)
      .filter(([name]) => isPhotoFileName(name)),
  );

  let unpacked = 0;
  const ifReadable = async (entry: ZipEntry) => {
    if (unpacked > LIMITS.bytes) throw new Refusal('tooLarge');
    const file = await readEntry(source, entry, pace).catch((error) =>
      error instanceof Refusal && error.reason !== 'unsupported'
        ? undefined
        : Promise.reject(error),
    );
    unpacked += file?.size ?? 0;
    return file;
  };

  const [manifestEntry, databaseEntry] = [MANIFEST, DATABASE].map((name) =>
    byName.get(folder + name),
  );
  const listing = manifestEntry && (await ifReadable(manifestEntry));
  const manifest =
    listing && listing.crc === manifestEntry.crc ? parseManifest(listing.bytes) : undefined;
  const database = databaseEntry && (await readEntry(source, databaseEntry, pace));
  if (database && database.crc !== (manifest?.database ?? databaseEntry).crc)
    throw new Refusal('altered');

  return {
    savedOn: manifest?.savedOn ?? null,
    database: database?.bytes ?? new Uint8Array(),
    photoNames: [...photos.keys()],
    async readPhoto(name) {
      const entry = photos.get(name);
      if (!entry) return { state: 'missing' };
      const file = await ifReadable(entry);
      if (!file) return { state: 'unreadable' };
      const saved = manifest ? manifest.photos[name] : entry;
      return { state: file.crc === saved?.crc ? 'asSaved' : 'changed', bytes: file.bytes };
    },
  };
}
