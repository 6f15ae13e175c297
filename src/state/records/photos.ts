import pLimit from 'p-limit';
import { copy } from '@/copy';
import { read } from '@/db/connection';
import { readPhotoFileNames, removePhoto, writePhoto } from '@/db/photos';
import { timestamp } from '@/device/clock';
import { PhotoFailure } from '@/device/errors';
import { listFiles, removeFile, removeFolder, writeFile } from '@/device/files';
import type { Folder } from '@/device/folders';
import { newId } from '@/device/ids';
import { logError } from '@/device/log';
import { encodePhoto } from '@/device/photoEncoder';
import { clearPhotoCache, openPhotoFile } from '@/device/photoFiles';
import {
  dayTaken,
  filesOf,
  MAX_IMAGE_BYTES,
  thumbnailName,
  type PreparedPhoto,
  type SourceImage,
} from '@/domain/photos';
import type { Day, Photo, Source } from '@/domain/records';
import { InvalidInput, validPhotoDetails, type PhotoDetails } from '@/domain/validation';
import { attempt, type Outcome } from '@/state/core/attempt';
import { syncClock } from '@/state/core/clock';
import { tellNextScreen, notify, withdraw } from '@/state/core/toast';
import { saveEntry } from './journal';

export interface PhotoDraft extends PhotoDetails {
  image: PreparedPhoto | null;
}

/** File work takes turns, so that a sweep never meets a photo that is half saved. */
const inTurn = pLimit(1);

/** For clean-up that the next start's sweep repeats. */
const leaveToSweep = logError;

/** A picture that is ready to save, and the day on which it was taken, if that is known. */
export interface Picked {
  image: PreparedPhoto;
  takenOn: Day | null;
}

/**
 * Gets a picture and encodes it in memory. Whatever happens, the cache is cleared. The
 * picker stays outside the queue: if Android closes the window behind it, it never answers.
 */
export async function preparePhoto(
  getSource: () => Promise<SourceImage | undefined>,
  onDenied?: () => void,
): Promise<Picked | undefined> {
  const { failed, causes } = copy.photo;
  withdraw(failed);
  let source: SourceImage | undefined;
  try {
    const picked = (source = await getSource());
    if (!picked) return undefined;
    if ((picked.fileSize ?? 0) > MAX_IMAGE_BYTES) throw new PhotoFailure('tooLarge');
    const image = await inTurn(() => encodePhoto(picked));
    return { image, takenOn: dayTaken(picked, syncClock().today) };
  } catch (error) {
    if (!(error instanceof PhotoFailure)) logError(error);
    const reason = error instanceof PhotoFailure ? error.reason : source ? 'storage' : 'camera';
    if (reason === 'libraryDenied') onDenied?.();
    else notify({ text: failed, detail: causes[reason] });
    return undefined;
  } finally {
    await inTurn(clearPhotoCache).catch(leaveToSweep);
  }
}

/** Encodes a file afresh, taking it for a large one. Null if it is no picture. */
export async function encodeFile(folder: Folder, name: string): Promise<PreparedPhoto | null> {
  const uri = await openPhotoFile(folder, name);
  try {
    return uri ? await inTurn(() => encodePhoto({ uri, width: Infinity, height: Infinity })) : null;
  } catch (error) {
    if (error instanceof PhotoFailure) return null;
    throw error;
  } finally {
    await inTurn(clearPhotoCache).catch(leaveToSweep);
  }
}

async function removeFiles(fileName: string): Promise<void> {
  await Promise.all(filesOf(fileName).map((name) => removeFile('photos', name)));
}

/** Writes the files before the row, so that a record never lacks its picture. */
export function addPhoto({ image, ...details }: PhotoDraft, source: Source): Promise<Outcome> {
  const store = async (): Promise<void> => {
    if (!image) throw new InvalidInput({ image: { code: 'noPhoto' } });
    const id = newId();
    const photo: Photo = {
      id,
      ...validPhotoDetails(details, syncClock().today),
      fileName: `${id}.jpg`,
      width: image.width,
      height: image.height,
      source,
      createdAt: timestamp(),
    };
    try {
      await writeFile('photos', photo.fileName, image.full);
      await writeFile('photos', thumbnailName(photo.fileName), image.thumbnail);
      await saveEntry(photo, (sql) => writePhoto(sql, photo));
    } catch (error) {
      await removeFiles(photo.fileName).catch(leaveToSweep);
      throw error;
    }
    tellNextScreen(copy.photo.saved);
  };
  return attempt(() => inTurn(store), {
    text: copy.photo.failed,
    detail: copy.photo.causes.storage,
  });
}

export function changePhoto(saved: Photo, details: PhotoDetails): Promise<Outcome> {
  return attempt(async () => {
    const photo = { ...saved, ...validPhotoDetails(details, syncClock().today, saved) };
    await saveEntry(photo, (sql) => writePhoto(sql, photo));
  });
}

export function deletePhoto(photo: Photo): Promise<Outcome> {
  return attempt(() =>
    inTurn(async () => {
      await saveEntry({ id: photo.id }, (sql) => removePhoto(sql, photo.id));
      await removeFiles(photo.fileName)
        .then(clearPhotoCache)
        .catch(() => notify({ text: copy.photo.filesRemain }));
    }),
  );
}

/** Removes the files that have no record, and clears the cache. */
export function sweepPhotos(): Promise<void> {
  return inTurn(async () => {
    const wanted = new Set((await read(readPhotoFileNames)).flatMap(filesOf));
    if (wanted.size === 0) await removeFolder('photos');
    else
      for (const name of await listFiles('photos'))
        if (!wanted.has(name)) await removeFile('photos', name);
    await clearPhotoCache();
  });
}
