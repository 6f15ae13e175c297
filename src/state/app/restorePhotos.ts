// Gets the photos of a rebuilt journal ready. It changes nothing of the journal in use.
import type { Backup } from '@/backup/read';
import { readPhotoFileNames, writePhoto, writePhotoSize } from '@/db/photos';
import type { Sql } from '@/db/sql';
import { timestamp } from '@/device/clock';
import { listFiles, removeFile, writeFile } from '@/device/files';
import { newId } from '@/device/ids';
import {
  photosAmong,
  thumbnailName,
  type PhotoGap,
  type PhotoGaps,
  type Size,
} from '@/domain/photos';
import type { Day } from '@/domain/records';
import { encodeFile } from '@/state/records/photos';

export interface PhotoSource {
  files: string[];
  /** Gives the picture's size, unless it is `recorded` and has not changed. */
  bring: (name: string, recorded: boolean) => Promise<Size | PhotoGap | undefined>;
}

/** Unpacks to `incoming`. A picture that has changed goes through the encoder, as a new one would. */
export function photosIn({ photoNames, readPhoto }: Backup): PhotoSource {
  return {
    files: photoNames,
    async bring(name, recorded) {
      const thumbnail = await readPhoto(thumbnailName(name));
      if (thumbnail.state === 'asSaved')
        await writeFile('incoming', thumbnailName(name), thumbnail.bytes);
      const picture = await readPhoto(name);
      if (!('bytes' in picture)) return picture.state;
      await writeFile('incoming', name, picture.bytes);
      const changed = picture.state === 'changed';
      if (recorded && !changed && thumbnail.state === 'asSaved') return undefined;

      const image = await encodeFile('incoming', name);
      if (changed)
        await (image ? writeFile('incoming', name, image.full) : removeFile('incoming', name));
      if (image) await writeFile('incoming', thumbnailName(name), image.thumbnail);
      return image ?? 'unreadable';
    },
  };
}

/** They stay where they are. */
export async function photosOnPhone(): Promise<PhotoSource> {
  const files = new Set(await listFiles('photos'));
  return {
    files: [...files],
    async bring(name, recorded) {
      if (!files.has(name)) return 'missing';
      return recorded ? undefined : ((await encodeFile('photos', name)) ?? 'unreadable');
    },
  };
}

/** With `strayDay`, a picture whose row was lost gets a new one, of that date. */
export async function gatherPhotos(
  source: PhotoSource,
  sql: Sql,
  strayDay: Day | null,
  onProgress: (part: number) => void,
): Promise<{ brought: string[]; gaps: PhotoGaps }> {
  const recorded = new Set(await readPhotoFileNames(sql));
  const names = photosAmong([...recorded, ...(strayDay ? source.files : [])]);
  const brought = [];
  const gaps = { missing: 0, unreadable: 0 };
  for (const [index, fileName] of names.entries()) {
    onProgress(index / names.length);
    const found = await source.bring(fileName, recorded.has(fileName));
    if (typeof found === 'string') {
      gaps[found] += 1;
      continue;
    }
    brought.push(fileName);
    if (!found) continue;
    if (recorded.has(fileName)) await writePhotoSize(sql, fileName, found);
    else if (strayDay) {
      const details = { date: strayDay, caption: null, area: 'other', source: 'progress' } as const;
      await writePhoto(sql, {
        ...found,
        ...details,
        id: newId(),
        fileName,
        createdAt: timestamp(),
      });
    }
  }
  return { brought, gaps };
}
