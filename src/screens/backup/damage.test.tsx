import { journal, restore, saveBackup, savedBackups } from '@test/backups';
import {
  erase,
  eraseFromHere,
  get,
  launch,
  onboard,
  press,
  savePhoto,
  shows,
  tab,
  writeNote,
} from '@test/screens';
import { auth } from '@test/standIns/authentication';
import { media } from '@test/standIns/media';
import { sqlite } from '@test/standIns/sqlite';
import { unzipSync } from 'fflate';

let zip, whole, file;

beforeEach(async () => {
  await onboard();
  await writeNote('Secret note');
  await savePhoto('Secret caption');
  zip = await saveBackup();
  whole = journal();
  file = sqlite.file();
  media.files.delete(media.under('outside')[0]);
});

function withoutPageOf(table) {
  const [{ rootpage }] = sqlite.rows(`SELECT rootpage FROM sqlite_master WHERE name = '${table}'`);
  return Buffer.from(file).fill(0, (rootpage - 1) * 4096, rootpage * 4096);
}

describe.each([
  ['cut short', () => file.subarray(0, 10_000)],
  ['cut to nothing', () => Buffer.alloc(0)],
  ['without the page of its steps', () => withoutPageOf('steps')],
  ['without the page of its notes', () => withoutPageOf('notes')],
])('a database %s', (name, damage) => {
  let damaged;

  beforeEach(async () => {
    await sqlite.reset((damaged = damage()));
    await launch();
    if (!name.endsWith('notes')) return;
    await tab('Progress');
    await press('See what you can do');
  });

  test('is never reset, and can be saved as it is, with the photos', async () => {
    expect([shows(/damaged/), shows(/Nothing is lost/)]).toEqual([true, false]);
    await press('Save a copy', 'Save the file');
    const { 'journal.db': raw, ...others } = unzipSync(savedBackups()[0]);
    expect([damaged.equals(raw), damaged.equals(sqlite.file())]).toEqual([true, true]);
    expect([Object.keys(others).length, shows(/may not restore/)]).toEqual([3, true]);
  });

  test('can be replaced by a copy', async () => {
    auth.level = 0;
    await launch();
    if (name.endsWith('notes')) await tab('Settings');
    await restore(zip);
    expect(journal()).toEqual(whole);
  });

  test('can be erased', async () => {
    await eraseFromHere();
    expect(get('button', 'Get started')).toBeVisible();
    expect([...media.files.keys()]).toEqual([]);
    expect(sqlite.file().toString('latin1')).not.toMatch(/secret/i);
  });
});

test("where the lock's setting cannot be read, each way out asks for the passcode", async () => {
  await sqlite.reset(withoutPageOf('settings'));
  await launch();
  auth.succeeds = false;
  media.pickedFile = zip;
  await press('Save a copy', 'Save the file', 'Back', 'Restore from a copy');
  await eraseFromHere();
  expect([auth.prompts, savedBackups(), media.under('documents/photos').length]).toEqual([
    3,
    [],
    2,
  ]);
});

test('on a full disk, a write says so, and Erase works', async () => {
  await launch();
  const [{ page_count: pages }] = sqlite.rows('VACUUM; PRAGMA page_count');
  sqlite.rows(`PRAGMA max_page_count = ${pages}`);
  await writeNote('🧴'.repeat(2000));
  expect(shows(/^This device is out of space/)).toBe(true);
  await press('Cancel', 'Discard');
  media.before = (stage) => {
    if (stage !== 'delete') throw new Error('ENOSPC');
  };
  await erase();
  expect(get('button', 'Get started')).toBeVisible();
  expect(media.under('documents')).toEqual([]);
});

describe('where storage refuses a write and gives no cause', () => {
  beforeEach(async () => {
    await launch();
    sqlite.before = (source) => {
      if (source === 'COMMIT') throw new Error('Error code 10: disk I/O error');
    };
  });

  test('the message suggests a lack of space', async () => {
    await writeNote('Dry');
    expect(shows(/^The device may be out of space/)).toBe(true);
  });

  test('an erase that leaves no room to begin again is not denied', async () => {
    await erase();
    expect([shows(/has free space/), shows(/Nothing has been erased/)]).toEqual([true, false]);
    sqlite.before = undefined;
    await press('Try again');
    expect(get('button', 'Get started')).toBeVisible();
  });
});
