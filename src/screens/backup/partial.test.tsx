// A copy gives back all that it still holds, and says beforehand what it does not.
import { jan } from '@test/actions';
import { forged, journal, newPhone, pickBackup, rezipped, saveBackup, strays } from '@test/backups';
import { launch, press, screen, shows } from '@test/screens';
import { media } from '@test/standIns/media';
import { sqlite } from '@test/standIns/sqlite';
import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import fs from 'node:fs';
import { generate } from '../../../bench/generate';

const SIZE = { days: 20, edits: 6, products: 30, notes: 40, photos: 4, morning: 6 };
const PAGE = 4096;

let zip, whole, photos;

const stored = (name) => `documents/photos/${name}`;
const said = (text) => screen.queryByText(text)?.props.children ?? '';
const promise = () => [said(/ticked day/), said(/The rest can be restored/)];

beforeEach(async () => {
  const generated = await generate(SIZE, jan(4), 5);
  photos = generated.fileNames;
  await sqlite.reset(generated.bytes);
  // One note goes on in a page of its own.
  sqlite.rows(`UPDATE notes SET body = '${'🧴'.repeat(2000)}' WHERE rowid = 9`);
  photos.forEach((name, n) => {
    media.files.set(stored(name), `300x400 of photo ${n}`).set(stored(`thumb-${name}`), '300x400');
  });
  await launch();
  zip = await saveBackup();
  whole = journal();
});

async function restoreOnNewPhone(bytes) {
  await newPhone();
  await pickBackup(bytes);
  const promised = promise();
  await press('Restore');
  expect(strays()).toEqual([]);
  return promised;
}

const ALL = ['19 ticked days, 40 notes and 4 photos', ''];
const bytesOf = (text) => new Uint8Array(Buffer.from(text));
const flipped = (at) => Buffer.from(zip).fill(zip[at] ^ 64, at, at + 1);

test.each(
  Object.entries({
    'a thumbnail left out': () =>
      rezipped(zip, (files) => delete files[`photos/thumb-${photos[0]}`]),
    'a flipped bit in a thumbnail': () => flipped(zip.indexOf('300x400PK')),
    'a flipped bit in the manifest': () => flipped(zip.indexOf('"layout"')),
    "a flipped bit in a thumbnail's line of the directory": () =>
      flipped(zip.lastIndexOf(`photos/thumb-${photos[1]}`) - 46),
  }),
)('with %s, everything restores', async (_name, damaged) => {
  expect(await restoreOnNewPhone(damaged())).toEqual(ALL);
  expect(journal()).toMatchObject({ ...whole, rows: { ...whole.rows, settings: [{}] } });
});

test('a picture that was rotated and enlarged is kept, through the encoder', async () => {
  const changed = rezipped(
    zip,
    (files) => (files[`photos/${photos[0]}`] = bytesOf('4000x3000 GPS')),
  );
  expect(await restoreOnNewPhone(changed)).toEqual(ALL);
  expect(journal().photos).toEqual({
    ...whole.photos,
    [stored(photos[0])]: '2048x1536',
    [stored(`thumb-${photos[0]}`)]: '400x300',
  });
  expect(sqlite.dump().photos[0]).toEqual({ ...whole.rows.photos[0], width: 2048, height: 1536 });
});

test('with 2 of 4 photo files gone, both the save and the restore say so', async () => {
  for (const name of photos.slice(2)) media.files.delete(stored(name));
  jest.advanceTimersByTime(1000);
  const short = await saveBackup();
  expect([shows(/^2 photos are missing/), shows('Copy saved')]).toEqual([true, false]);
  await press('Back');
  await pickBackup(short);
  expect(screen.getAllByText('19 ticked days, 40 notes and 2 photos')).toHaveLength(2);
  expect(shows(/^2 photos in the copy are missing/)).toBe(true);
});

test.each([
  ["UPDATE photos SET fileName = '../SQLite/journal.db' WHERE rowid = 1", /photos' dates/],
  ["UPDATE notes SET date = '2027-41-01' WHERE rowid = 1", /notes/],
  ["UPDATE steps SET activeDays = '[1,' WHERE rowid = 1", /routines/],
  ['DROP TABLE days', /history/],
])('after %s, the rest restores without it', async (statement, part) => {
  sqlite.rows(statement);
  const [, losses] = await restoreOnNewPhone(forged(zip, { database: sqlite.file() }));
  expect(losses).toMatch(part);
  expect(JSON.stringify(sqlite.dump())).not.toMatch(/SQLite|2027-41|\[1,"/);
  expect([shows('0 of 6 done'), journal().photos]).toEqual([true, whole.photos]);
});

test.each([1, 2, 3])(
  'format %i is known by its tables when its settings are lost',
  async (format) => {
    const database = fs.readFileSync(`test/fixtures/version-${format}.db`);
    await sqlite.reset(database);
    const { notes, settings } = sqlite.dump();
    await restoreOnNewPhone(forged(zip, { database: database.fill(0, PAGE, 2 * PAGE) }));
    expect(sqlite.dump()).toMatchObject({
      notes,
      settings: [{ onboardedOn: settings[0].onboardedOn }],
    });
  },
);

test('two damaged pages of one table cost only their own rows', async () => {
  const database = Buffer.from(unzipSync(zip)['journal.db']);
  const place = ({ id, stepId }) => database.indexOf(id + stepId);
  for (const tick of [70, 150].map((n) => whole.rows.completions[n])) {
    const start = place(tick) - (place(tick) % PAGE);
    database.fill(0, start, start + PAGE);
  }
  await restoreOnNewPhone(forged(zip, { database }));
  expect(sqlite.dump().completions).toEqual(
    whole.rows.completions.filter((tick) => place(tick) >= 0),
  );
});

const PARTS = {
  routines: /routines/,
  steps: /routines/,
  step_products: /routines|products/,
  version_steps: /history|routines/,
  versions: /history/,
  days: /history/,
  completions: /history/,
  products: /products/,
  notes: /notes/,
  photos: /photos' dates/,
  settings: /settings/,
};
/** Where other rows or files need a row that is lost, one is made in its place. */
const REMADE = ['routines', 'steps', 'photos', 'settings', 'versions', 'version_steps'];

test('with any one page or photo damaged, what is restored is what was promised', async () => {
  const database = unzipSync(zip)['journal.db'];
  const pageDamage = fc
    .record({ page: fc.noBias(fc.nat(database.length / PAGE - 1)), byte: fc.constantFrom(0, 0xff) })
    .map(
      ({ page, byte }) =>
        () =>
          forged(zip, { database: database.slice().fill(byte, page * PAGE, (page + 1) * PAGE) }),
    );
  const photoDamage = fc
    .record({
      n: fc.nat(3),
      prefix: fc.constantFrom('', 'thumb-'),
      contents: fc.constantFrom(null, '', 'noise', '300x400'),
    })
    .map(
      ({ n, prefix, contents }) =>
        () =>
          rezipped(zip, (files) => {
            const name = `photos/${prefix}${photos[n]}`;
            if (contents === null) delete files[name];
            else files[name] = bytesOf(contents);
          }),
    );

  const holds = async (damaged) => {
    const [counts, losses] = await restoreOnNewPhone(damaged());
    const { rows, photos: files } = journal();
    const days = new Set(rows.completions.map(({ date }) => date)).size;
    const pictures = rows.photos.filter(({ fileName }) => files[stored(fileName)]);
    expect(counts).toBe(
      `${days} ticked days, ${rows.notes.length} notes and ${pictures.length} photos`,
    );
    expect(/1 photo in the copy/.test(losses)).toBe(pictures.length === 3);
    for (const { fileName } of pictures) {
      expect([files[stored(fileName)].slice(0, 7), files[stored(`thumb-${fileName}`)]]).toEqual([
        '300x400',
        '300x400',
      ]);
    }
    for (const [table, part] of Object.entries(PARTS)) {
      const [before, after] = [whole.rows, rows].map((all) =>
        all[table].map((row) => JSON.stringify(row)),
      );
      if (!part.test(losses)) expect(after).toEqual(before);
      else if (!REMADE.includes(table))
        expect(after.filter((row) => !before.includes(row))).toEqual([]);
    }
    // Lost settings come back as the defaults, which these are.
    if (losses && !/settings/.test(losses)) expect({ rows, photos: files }).not.toEqual(whole);
    expect(sqlite.rows('PRAGMA foreign_key_check')).toEqual([]);
    expect(shows(/damaged|went wrong|won't open/)).toBe(false);
  };
  const damage = fc.oneof(
    { arbitrary: pageDamage, weight: 4 },
    { arbitrary: photoDamage, weight: 1 },
  );
  await fc.assert(fc.asyncProperty(damage, holds), {
    seed: 24,
    numRuns: 40,
    endOnFailure: true,
  });
});
