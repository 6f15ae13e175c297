import { jan, setClock } from '@test/actions';
import {
  backUpAndCarryOn,
  forged,
  journal,
  live,
  newPhone,
  pickBackup,
  restore,
  rezipped,
  saveBackup,
  savedBackups,
  strays,
} from '@test/backups';
import {
  choose,
  entries,
  erase,
  find,
  get,
  launch,
  press,
  run,
  screen,
  shows,
  tab,
  tick,
} from '@test/screens';
import { auth } from '@test/standIns/authentication';
import { media } from '@test/standIns/media';
import { reminders } from '@test/standIns/scheduler';
import { sqlite } from '@test/standIns/sqlite';
import { unzipSync, zipSync } from 'fflate';
import fs from 'node:fs';
import initSqlJs from 'sql.js';

const fixture = (name) => fs.readFileSync(`test/fixtures/${name}`);

test('on a new phone, a copy from the first release that made them has a plain Restore', async () => {
  setClock(jan(7));
  await launch();
  await pickBackup(fixture('copy-1.zip'));
  expect(shows(/^The copy, saved on (6 January|January 6,) 2027$/)).toBe(true);
  expect([shows(/^This phone/), shows(/undone/), find('button', 'Replace everything')]).toEqual([
    false,
    false,
    null,
  ]);
  await press('Restore');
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

  test('shows what each journal holds, and Cancel changes nothing', async () => {
    setClock(jan(6));
    await launch();
    await tick('Cleanse, AM');
    current = journal();
    await tab('Settings');
    await pickBackup(zip);
    expect(
      screen.getAllByText(/^(The copy,|This phone)|ticked day/).map((text) => text.props.children),
    ).toEqual([
      expect.stringMatching(/^The copy, saved on (4 January|January 4,) 2027$/),
      '1 ticked day, 1 note and 1 photo',
      expect.stringMatching(/^This phone, up to (6 January|January 6,) 2027$/),
      '2 ticked days, 1 note and 2 photos',
    ]);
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
    [1, 1],
    [0, 0],
  ])(
    'a locked journal on a new phone of security level %i has the lock at %i',
    async (level, lockEnabled) => {
      await choose('switch', 'App lock');
      const locked = await saveBackup();
      await newPhone();
      Object.assign(auth, { level, succeeds: false });
      await pickBackup(locked);
      expect(shows(/App lock is off/)).toBe(!lockEnabled);
      await press('Restore');
      expect([sqlite.dump().settings[0].lockEnabled, shows(/App lock is off/)]).toEqual([
        lockEnabled,
        !lockEnabled,
      ]);
      await tab('Progress');
      expect(shows('Your journal is locked')).toBe(!!lockEnabled);
    },
  );

  test.each([
    ['can', /FROM reminders/],
    ['cannot', /FROM settings/],
  ])(
    'keeps its photos through a second look at the copy, when the journal that would not reopen %s be read',
    async (_name, failing) => {
      await erase();
      await pickBackup(zip);
      sqlite.before = (source, inMemory) => {
        if (!inMemory && failing.test(source)) throw new Error('disk I/O error');
      };
      await press('Restore');
      await pickBackup(zip);
      await press('Cancel');
      sqlite.before = undefined;
      await press('Try again');
      expect([journal(), strays()]).toEqual([saved, []]);
    },
  );

  test('installs no other copy than the one that was confirmed', async () => {
    let answer;
    reminders.permitted = new Promise((resolve) => (answer = resolve));
    await restore(zip);
    await press('Cancel');
    await pickBackup(fixture('copy-1.zip'));
    await run(() => answer(true));
    expect(journal()).toEqual(current);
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
    await press('Restore');
    await launch();
    expect(media.under('documents/incoming')).toHaveLength(2);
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
    expect(sqlite.dump().settings).toMatchObject([{ schemaVersion: 3, lockEnabled: 1 }]);
  });

  test('takes a copy that was zipped again: deflated, in a folder, beside a video of 260 MB', async () => {
    const stray = new Uint8Array(9);
    const again = Buffer.from(
      zipSync({
        'video.mov': stray,
        __MACOSX: { 'Mön journal': { '._skincare-journal.json': stray } },
        'Mön journal': { '.DS_Store': stray, 'photos/../evil.jpg': stray, ...unzipSync(zip) },
      }),
    );
    again.writeUInt32LE(260e6, again.indexOf('PK\x01\x02') + 24);
    await restore(again);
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

    for (const [bytes, cause] of [
      [Buffer.from('Dear diary'), /isn't a copy/],
      [zipSync({ 'a.txt': new Uint8Array(1) }), /isn't a copy/],
      [Buffer.alloc(0), /cut short/],
      [zip.subarray(0, zip.length / 2), /cut short/],
      [zip.subarray(0, -1), /cut short/],
      [flipped('Kept note'), /altered/],
      [rezipped(zip, (files) => files['journal.db'].fill(0, 8192, 8200)), /altered/],
      [zipSync({ 'My copy.zip': new Uint8Array(zip) }), /Unzip it first/],
      [zipSync({ 'journal.db': new Uint8Array(9000) }), /inside this copy is damaged/],
      [forged(zip, { layout: 2 }), /newer version/],
      [forged(zip, changed('UPDATE settings SET schemaVersion = 99')), /newer version/],
      [patched((bytes) => (bytes[directory + 8] |= 1)), /password/],
      [patched((bytes) => bytes.writeUInt32LE(3e8, directory + 24)), /too large/],
      [patched((bytes) => bytes.writeUInt32LE(3e7, zip.length - 10)), /too large/],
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
