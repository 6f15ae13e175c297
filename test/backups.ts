import { unzipSync, zipSync } from 'fflate';
import { crc32 } from 'node:zlib';
import { choose, launch, onboard, press, savePhoto, tab, tick, writeNote } from './screens';
import { media } from './standIns/media';
import { sqlite } from './standIns/sqlite';

const filesUnder = (folder) =>
  Object.fromEntries(media.under(folder).map((path) => [path, media.files.get(path)]));

/** Every row and every byte of every photo. */
export const journal = () => ({ rows: sqlite.dump(), photos: filesUnder('documents/photos') });

/** Whatever a backup has left in the app's own folders. */
export const strays = () =>
  [...media.files.keys()].filter((path) => !/^(documents\/photos|outside)\//.test(path));

export const savedBackups = () =>
  Object.values(filesUnder('outside')).map((text) => Buffer.from(text, 'latin1'));

export async function saveBackup() {
  await tab('Settings');
  await press('Save a copy', 'Save the file');
  return savedBackups().at(-1);
}

export async function pickBackup(bytes) {
  media.pickedFile = bytes;
  await press('Restore from a copy');
}

export async function restore(bytes) {
  await pickBackup(bytes);
  await press(/^(Replace everything|Restore)$/);
}

/** The app's first start, on a phone with nothing on it. */
export async function newPhone() {
  await sqlite.reset();
  media.files = new Map();
  await launch();
}

/** The database's file with the first page of a table or an index zeroed. */
export function withoutPageOf(name) {
  const [{ rootpage }] = sqlite.rows(`SELECT rootpage FROM sqlite_master WHERE name = '${name}'`);
  return sqlite.file().fill(0, (rootpage - 1) * 4096, rootpage * 4096);
}

export async function live() {
  await onboard();
  await tick('Cleanse, AM');
  await writeNote('Kept note');
  await savePhoto('Kept photo');
}

/** A backup, the journal that it holds, and the journal one photo later. It ends in Settings. */
export async function backUpAndCarryOn() {
  await live();
  await tab('Settings');
  await choose('switch', 'AM reminder');
  const zip = await saveBackup();
  const saved = journal();
  await tab('Today');
  await savePhoto('Later photo');
  await tab('Settings');
  return { zip, saved, current: journal() };
}

const MANIFEST = 'skincare-journal.json';

export function rezipped(zip, change) {
  const files = unzipSync(zip);
  change(files);
  return zipSync(files);
}

/** A backup with other contents, and a manifest that agrees with them. */
export const forged = (zip, { database, photos = {}, ...rest }) =>
  rezipped(zip, (files) => {
    const manifest = { ...JSON.parse(Buffer.from(files[MANIFEST]).toString()), ...rest };
    const put = (path, bytes) => {
      files[path] = new Uint8Array(bytes);
      return { size: bytes.length, crc: crc32(Buffer.from(bytes)) };
    };
    if (database) manifest.database = put('journal.db', database);
    for (const [name, bytes] of Object.entries(photos)) {
      manifest.photos[name] = put(`photos/${name}`, bytes);
    }
    files[MANIFEST] = new Uint8Array(Buffer.from(JSON.stringify(manifest)));
  });
