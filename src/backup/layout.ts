// A backup, which users call a copy, is a ZIP of the database, the photos, and a manifest that lists
// both with their checksums.
import { strFromU8, strToU8 } from 'fflate';
import { isRealDay } from '@/domain/dates';
import { isPhotoFileName } from '@/domain/photos';
import type { Day } from '@/domain/records';
import type { Checksum } from './checksum';
import type { Pace } from './pace';
import { Refusal } from './refusal';
import { listEntries, readEntry, type ByteSource, type ZipEntry } from './zipReader';
import { writeZip, type Sink } from './zipWriter';

const MANIFEST = 'skincare-journal.json';
const DATABASE = 'journal.db';
const PHOTOS = 'photos/';
const LAYOUT = 1;

interface Manifest {
  layout: number;
  savedOn: Day;
  database: Checksum;
  photos: Record<string, Checksum>;
}

export interface Contents {
  savedOn: Day;
  database: Uint8Array;
  photoNames: string[];
  readPhoto: (name: string) => Promise<Uint8Array>;
}

interface Snapshot extends Omit<Contents, 'readPhoto'> {
  /** A file for which it gives nothing is left out. */
  readPhoto: (name: string) => Promise<Uint8Array | void>;
}

export async function writeBackup(sink: Sink, contents: Snapshot, pace: Pace): Promise<void> {
  const zip = writeZip(sink, pace);
  const manifest: Manifest = {
    layout: LAYOUT,
    savedOn: contents.savedOn,
    database: await zip.add(DATABASE, contents.database),
    photos: {},
  };
  for (const name of contents.photoNames) {
    const bytes = await contents.readPhoto(name);
    if (bytes) manifest.photos[name] = await zip.add(PHOTOS + name, bytes);
  }
  await zip.add(MANIFEST, strToU8(JSON.stringify(manifest)));
  await zip.end();
}

function parseManifest(bytes: Uint8Array): Manifest {
  let manifest: Partial<Manifest> | null;
  try {
    manifest = JSON.parse(strFromU8(bytes));
  } catch {
    throw new Refusal('altered');
  }
  const { layout, savedOn, database, photos } = manifest ?? {};
  if (Number(layout) > LAYOUT) throw new Refusal('newer');
  const dated = typeof savedOn === 'string' && isRealDay(savedOn);
  if (layout !== LAYOUT || !dated || !database || !photos) throw new Refusal('altered');
  if (!Object.keys(photos).every(isPhotoFileName)) throw new Refusal('altered');
  return { layout, savedOn, database, photos };
}

/**
 * Only what the manifest lists is ever read. It may lie in a folder, among other files, as it does
 * after a computer has zipped it again.
 */
export async function readBackup(source: ByteSource, pace: Pace): Promise<Contents> {
  const entries = await listEntries(source);
  const [found] = entries
    .filter(({ name }) => `/${name}`.endsWith(`/${MANIFEST}`))
    .sort((a, b) => a.name.length - b.name.length);
  if (!found) throw new Refusal('notOurs');
  const folder = found.name.slice(0, -MANIFEST.length);
  const manifest = parseManifest(await readEntry(source, found, pace));

  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  const listed = (path: string, saved?: Checksum): ZipEntry => {
    const entry = byName.get(folder + path);
    if (!entry || entry.size !== saved?.size || entry.crc !== saved.crc)
      throw new Refusal('altered');
    return entry;
  };
  const photoEntry = (name: string): ZipEntry => listed(PHOTOS + name, manifest.photos[name]);
  const photoNames = Object.keys(manifest.photos);
  // The directory alone shows a photo that was changed or taken out.
  photoNames.forEach(photoEntry);

  return {
    savedOn: manifest.savedOn,
    database: await readEntry(source, listed(DATABASE, manifest.database), pace),
    photoNames,
    readPhoto: (name) => readEntry(source, photoEntry(name), pace),
  };
}
