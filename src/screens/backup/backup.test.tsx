import { jan, setClock } from '@test/actions';
import {
  backUpAndCarryOn,
  forged,
  journal,
  live,
  pickBackup,
  restore,
  rezipped,
  saveBackup,
  savedBackups,
  strays,
} from '@test/backups';
import { choose, entries, erase, find, get, launch, press, run, shows, tab } from '@test/screens';
import { auth } from '@test/standIns/authentication';
import { media } from '@test/standIns/media';
import { reminders } from '@test/standIns/scheduler';
import { sqlite } from '@test/standIns/sqlite';
import { unzipSync, zipSync } from 'fflate';
import fs from 'node:fs';
import initSqlJs from 'sql.js';

const fixture = (name) => fs.readFileSync(`test/fixtures/${name}`);

test('a copy from the first release that made them restores', async () => {
  setClock(jan(7));
  await launch();
  await pickBackup(fixture('copy-1.zip'));
  expect(shows(/^Saved on (6 January|January 6,) 2027$/)).toBe(true);
  await press('Replace everything');
  expect([shows('Your journal is restored'), reminders.scheduled]).toEqual([true, { PM: '22:10' }]);
  expect(get('checkbox', 'Moisturize, AM, Crème Riche')).toBeVisible();
  await tab('Progress');
  expect([entries().length, shows('Photo file is missing')]).toEqual([2, false]);
});

describe('saving', () => {
  beforeEach(live);

  test('warns first, names the file with its date, and records the day', async () => {
    await tab('Settings');
    await press('Save a copy');
    expect([shows(/^Anyone who has the file can read it/), savedBackups()]).toEqual([true, []]);
    await press('Save the file');
    expect(media.under('outside')).toEqual([expect.stringMatching(/2027-01-04-\d{6}\.zip$/)]);
    expect([shows('Copy saved'), shows(/Last saved .*2027/), strays()]).toEqual([true, true, []]);
    const { fileName } = sqlite.dump().photos[0];
    expect(Buffer.from(unzipSync(savedBackups()[0])[`photos/${fileName}`]).toString()).toBe(
      '2048x1536',
    );
  });

  test.each(['write backup', 'copy'])(
    'that fails at "%s" says so, and leaves nothing',
    async (stage) => {
      media.before = (now) => {
        if (now === stage) throw new Error('ENOSPC (No space left on device)');
      };
      await saveBackup();
      expect([shows("Couldn't save the copy"), shows(/out of space/)]).toEqual([true, true]);
      expect([savedBackups(), strays(), sqlite.dump().settings[0].copySavedOn]).toEqual([
        [],
        [],
        null,
      ]);
    },
  );

  test('leaves out a photo that cannot be read, and says so', async () => {
    const { fileName } = sqlite.dump().photos[0];
    media.before = (stage, file) => {
      if (stage === 'read' && file === fileName) throw new Error('EIO');
    };
    const names = Object.keys(unzipSync(await saveBackup()));
    expect(names).toEqual(['journal.db', `photos/thumb-${fileName}`, 'skincare-journal.json']);
    expect(shows("1 photo can't be read. Everything else is saved in your copy.")).toBe(true);
  });

  test('to a cloud folder, which reports sizes late, succeeds', async () => {
    media.cloudFolder = true;
    await saveBackup();
    expect([shows('Copy saved'), savedBackups().length]).toEqual([true, 1]);
  });

  test('under a name that is taken leaves the earlier copy', async () => {
    for (const outcome of ['Copy saved', "Couldn't save the copy"]) {
      setClock(jan(4), '10:00');
      await saveBackup();
      expect([shows(outcome), savedBackups().length]).toEqual([true, 1]);
    }
  });

  test('keeps the screen awake, and can be cancelled', async () => {
    const release = media.hold('read');
    await saveBackup();
    expect(get('progressbar', 'Saving your copy')).toBeVisible();
    expect(media.awake.size).toBe(1);
    await press('Cancel');
    await run(release);
    expect([savedBackups(), strays(), shows(/Copy saved|Couldn't/)]).toEqual([[], [], false]);
    expect(get('button', 'Save the file')).toBeVisible();
    expect(media.awake.size).toBe(0);
  });

  test('offers no Cancel once delivery has begun, and tells a user who has left', async () => {
    const release = media.hold('copy');
    await saveBackup();
    expect(find('button', 'Cancel')).toBeNull();
    await press('Back');
    await run(release);
    expect([shows('Copy saved'), savedBackups().length]).toEqual([true, 1]);
  });

  test('does nothing if no folder is picked', async () => {
    media.picksFolder = false;
    await saveBackup();
    expect([savedBackups(), shows(/Copy saved|Couldn't/)]).toEqual([[], false]);
  });
});

describe('restoring', () => {
  let zip, saved, current;

  beforeEach(async () => {
    ({ zip, saved, current } = await backUpAndCarryOn());
  });

  test('asks first, and Cancel changes nothing', async () => {
    await pickBackup(zip);
    expect(shows('1 day of history, 1 note and 1 photo')).toBe(true);
    await press('Cancel');
    expect([journal(), strays()]).toEqual([current, []]);
  });

  test("needs the owner while the lock is on, and keeps this phone's setting", async () => {
    await choose('switch', 'App lock');
    auth.succeeds = false;
    await pickBackup(zip);
    expect(find('button', 'Replace everything')).toBeNull();
    const backups = savedBackups().length;
    await press('Save a copy', 'Save the file', 'Back');
    expect(savedBackups()).toHaveLength(backups);
    auth.succeeds = true;
    await restore(zip);
    expect([sqlite.dump().settings[0].lockEnabled, auth.covered]).toEqual([1, true]);
  });

  test.each([
    ['permitted', false],
    ['broken', true],
  ])('switches reminders off with %s %s', async (key, value) => {
    reminders[key] = value;
    await restore(zip);
    expect([sqlite.dump().reminders[0].enabled, reminders.scheduled]).toEqual([0, {}]);
  });

  test('keeps photos that could not move in yet, through a start, and saves them in a copy', async () => {
    await erase();
    await pickBackup(zip);
    media.before = (stage) => {
      if (stage === 'move') throw new Error('Busy');
    };
    await press('Replace everything');
    await launch();
    expect(media.under('documents/incoming')).toHaveLength(2);
    media.before = undefined;
    expect(Object.keys(unzipSync(await saveBackup()))).toEqual(Object.keys(unzipSync(zip)));
  });

  test('keeps the screen awake until the photos have moved in', async () => {
    await pickBackup(zip);
    const release = media.hold('move');
    await press('Replace everything');
    expect(media.awake.size).toBe(1);
    await run(release);
    expect(media.awake.size).toBe(0);
  });

  test('installs no photo that a full disk has cut', async () => {
    media.roomFor = (path) => (path.includes('incoming') ? 3 : Infinity);
    await pickBackup(zip);
    expect([shows(/no room/), journal(), strays()]).toEqual([true, current, []]);
  });

  test('migrates an older format', async () => {
    setClock(jan(7));
    await restore(forged(zip, { database: fixture('version-1.db') }));
    expect(shows('1 of 4 done')).toBe(true);
    expect(sqlite.dump().settings).toMatchObject([{ schemaVersion: 3, lockEnabled: 0 }]);
  });

  test('takes a copy that was zipped again: deflated, in a folder, with stray files', async () => {
    const stray = new Uint8Array(9);
    await restore(
      zipSync({
        __MACOSX: { 'Mön journal': { '._skincare-journal.json': stray } },
        'Mön journal': { '.DS_Store': stray, '../evil.jpg': stray, ...unzipSync(zip) },
      }),
    );
    expect([journal(), strays()]).toEqual([saved, []]);
  });

  test('refuses a bad file with its cause, and changes nothing', async () => {
    const { Database } = await initSqlJs();
    const database = unzipSync(zip)['journal.db'];
    const changed = (statement) => ({
      database: new Database(database.slice()).run(statement).export(),
    });
    const flipped = (text) => Buffer.from(zip).fill('!', zip.indexOf(text), zip.indexOf(text) + 1);
    const directory = zip.indexOf('PK\x01\x02');
    const patched = (patch) => {
      const bytes = Buffer.from(zip);
      patch(bytes);
      return bytes;
    };
    const photo = `photos/${saved.rows.photos[0].fileName}`;

    for (const [bytes, cause] of [
      [Buffer.from('Dear diary'), /isn't a copy/],
      [zipSync({ 'a.txt': new Uint8Array(1) }), /isn't a copy/],
      [Buffer.alloc(0), /cut short/],
      [zip.subarray(0, zip.length / 2), /cut short/],
      [zip.subarray(0, -1), /cut short/],
      [flipped('Kept note'), /altered/],
      [flipped('2048x1536'), /altered/],
      [rezipped(zip, (files) => delete files[photo]), /altered/],
      [rezipped(zip, (files) => (files[photo] = new Uint8Array(9))), /altered/],
      [forged(zip, { photos: { '../evil.jpg': Buffer.from('x') } }), /altered/],
      [forged(zip, { layout: 2 }), /newer version/],
      [forged(zip, changed('UPDATE settings SET schemaVersion = 99')), /newer version/],
      [
        forged(zip, changed("UPDATE photos SET fileName = '../SQLite/journal.db'")),
        /inside this copy is damaged/,
      ],
      [forged(zip, changed('DROP TABLE days')), /inside this copy is damaged/],
      [
        forged(zip, { database: database.slice().fill(0, 8192, 12288) }),
        /inside this copy is damaged/,
      ],
      [patched((bytes) => (bytes[directory + 8] |= 1)), /password/],
      [patched((bytes) => bytes.writeUInt32LE(3e8, directory + 24)), /too large/],
      [patched((bytes) => bytes.writeUInt16LE(60_000, zip.length - 12)), /too large/],
    ]) {
      await pickBackup(bytes);
      expect([String(cause), shows(cause), find('button', 'Replace everything')]).toEqual([
        String(cause),
        true,
        null,
      ]);
      expect([journal(), strays()]).toEqual([current, []]);
      await press('Back');
    }
  });
});
