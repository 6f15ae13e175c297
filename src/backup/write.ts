import { strToU8 } from 'fflate';
import type { Day } from '@/domain/records';
import { DATABASE, LAYOUT, MANIFEST, PHOTOS, type Manifest } from './layout';
import type { Pace } from './pace';
import { writeZip, type Sink } from './zipWriter';

interface Contents {
  savedOn: Day;
  database: Uint8Array;
  photoNames: string[];
  /** A file for which it gives nothing is left out. */
  readPhoto: (name: string) => Promise<Uint8Array | void>;
}

export async function writeBackup(sink: Sink, contents: Contents, pace: Pace): Promise<void> {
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
