import {
  journal,
  newPhone,
  pickBackup,
  restore,
  saveBackup,
  savedBackups,
  withoutPageOf,
} from '@test/backups';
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
  tick,
  writeNote,
} from '@test/screens';
import { auth } from '@test/standIns/authentication';
import { media } from '@test/standIns/media';
import { sqlite } from '@test/standIns/sqlite';
import { unzipSync } from 'fflate';

let zip, whole, file;

beforeEach(async () => {
  await onboard();
  await tick('Cleanse, AM');
  await writeNote('Secret note');
  await savePhoto('Secret caption');
  zip = await saveBackup();
  whole = journal();
  file = sqlite.file();
  media.files.delete(media.under('outside')[0]);
});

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

describe('a database without a page of an index', () => {
  beforeEach(async () => {
    await sqlite.reset(withoutPageOf('completions_date'));
    await launch();
  });

  test('is repaired in place, with every row', async () => {
    await press('Repair the journal');
    expect([shows('1 ticked day, 1 note and 1 photo'), shows(/loses nothing/)]).toEqual([
      true,
      true,
    ]);
    await press('Repair');
    expect([journal(), shows('1 of 3 done')]).toEqual([whole, true]);
  });

  test('gives a copy that restores every row', async () => {
    await press('Save a copy', 'Save the file');
    const [rescued] = savedBackups();
    await newPhone();
    await pickBackup(rescued);
    expect(shows(/can't be read/)).toBe(false);
    await press('Restore');
    expect(journal()).toEqual(whole);
  });
});

test.each(['routines', 'steps'])(
  'a repair without the %s says so, and keeps the ticks on their steps',
  async (table) => {
    await sqlite.reset(withoutPageOf(table));
    await launch();
    await press('Repair the journal');
    expect(shows("Some of the routines can't be read. The rest can be kept.")).toBe(true);
    await press('Repair');
    expect(get('checkbox', 'Cleanse, AM')).toBeChecked();
  },
);

test('a repair of a file that is cut short never removes it first', async () => {
  await sqlite.reset(file.subarray(0, -4096));
  await launch();
  sqlite.fail(/DELETE FILE/);
  await press('Repair the journal', 'Repair');
  expect(sqlite.dump().notes).toEqual(whole.rows.notes);
});

test('an unsupported file format is damage', async () => {
  await sqlite.reset(Buffer.from(file).fill(9, 47, 48));
  await launch();
  expect(shows(/^Its file is damaged/)).toBe(true);
});

test("where not even the journal's file can be read, the photos are saved, and restore", async () => {
  await sqlite.reset(Buffer.alloc(0));
  await launch();
  media.before = (_stage, name) => {
    if (name === 'journal.db') throw new Error('EIO');
  };
  await press('Save a copy', 'Save the file');
  expect(shows(/^Your photos are saved. The journal's file can't be read/)).toBe(true);
  const [rescued] = savedBackups();
  await newPhone();
  await pickBackup(rescued);
  expect(shows('0 ticked days, 0 notes and 1 photo')).toBe(true);
  await press('Restore');
  await onboard();
  expect([journal().photos, sqlite.dump().photos.length]).toEqual([whole.photos, 1]);
});

test("where the lock's setting cannot be read, each way out asks for the passcode", async () => {
  await sqlite.reset(withoutPageOf('settings'));
  await launch();
  auth.succeeds = false;
  media.pickedFile = zip;
  await press('Save a copy', 'Save the file', 'Back', 'Restore from a copy', 'Repair the journal');
  await eraseFromHere();
  expect([auth.prompts, savedBackups(), media.under('documents/photos').length]).toEqual([
    4,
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
