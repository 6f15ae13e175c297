import fs from 'node:fs';
import * as addButtons from '@/components/journal/AddButtons';
import { read } from '@/db/connection';
import { migrate, MIGRATIONS } from '@/db/migrations';
import { openApp } from '@/state/start';
import { jan, setClock } from './actions';
import { checklist, dayName, entries, get, launch, openDay, press, shows, tab } from './screens';
import { reminders } from './standIns/scheduler';
import { sqlite } from './standIns/sqlite';

const VERSION_1 = fs.readFileSync('test/fixtures/version-1.db');

beforeEach(async () => {
  await sqlite.reset(VERSION_1);
  setClock(jan(7));
});

afterEach(() => jest.restoreAllMocks());

test('every format version has a fixture', () => {
  expect(fs.readdirSync('test/fixtures')).toEqual(MIGRATIONS.map((_, n) => `version-${n + 1}.db`));
});

test('a version 1 database opens whole', async () => {
  const before = sqlite.dump();
  expect(Object.values(before).every((rows) => rows.length > 0)).toBe(true);
  before.settings[0].schemaVersion = MIGRATIONS.length;
  await launch();
  expect(sqlite.dump()).toMatchObject(before);

  expect(checklist('AM')).toEqual([
    'Cleanse, AM',
    'Toner 🧴, AM',
    'Cream, AM, Crème Riche',
    'Sunscreen, AM',
  ]);
  expect(reminders.scheduled).toEqual({ PM: '22:10' });
  await tab('Settings');
  expect(get('radio', 'Dark')).toBeChecked();
  expect(get('switch', 'App lock')).toBeChecked();
  await tab('Progress');
  expect([4, 5, 6].map((day) => dayName(jan(day)).match(/(\w+) steps done/)[1])).toEqual([
    'all',
    'some',
    'no',
  ]);
  expect(entries()).toEqual([
    expect.stringMatching(/Left, Week 1$/),
    expect.stringMatching(/Dry, Felt tight\nبشرة جافة$/),
  ]);
  await openDay(jan(5));
  expect([shows('2 of 5 done'), shows('Serum'), shows('Added later')]).toEqual([true, true, true]);
});

test('a migrated version 1 database has the schema of a new one', async () => {
  const schema = async () => {
    await openApp();
    return sqlite.rows('SELECT sql FROM sqlite_master ORDER BY name');
  };
  const migrated = await schema();
  await sqlite.reset();
  expect(await schema()).toEqual(migrated);
});

test('an interrupted migration rolls back, and runs whole the next time', async () => {
  await openApp();
  const before = sqlite.dump();
  const next = [...MIGRATIONS, "ALTER TABLE notes ADD extra; UPDATE notes SET extra = 'x'"];
  for (const statement of [/SET schemaVersion/, /COMMIT/]) {
    sqlite.fail(statement);
    await expect(read((sql) => migrate(sql, next))).rejects.toThrow();
    expect(sqlite.dump()).toEqual(before);
  }
  sqlite.before = undefined;
  await read((sql) => migrate(sql, next));
  expect(sqlite.dump()).toMatchObject({
    notes: [{ extra: 'x' }],
    settings: [{ schemaVersion: next.length }],
  });
});

test('a database from a newer version is explained and left alone', async () => {
  sqlite.rows('UPDATE settings SET schemaVersion = 99');
  const before = sqlite.file();
  await launch();
  await press('Try again');
  expect([shows('This journal needs a newer app'), sqlite.file().equals(before)]).toEqual([
    true,
    true,
  ]);
});

test('a damaged database is never reset, and "Try again" opens it once it is sound', async () => {
  const damaged = Buffer.from(VERSION_1).fill('x', 4096);
  await sqlite.reset(damaged);
  await launch();
  expect([shows("Your journal won't open"), sqlite.file().equals(damaged)]).toEqual([true, true]);
  await sqlite.reset(VERSION_1);
  await press('Try again');
  expect(shows('1 of 4 done')).toBe(true);
});

test('a render error shows a recovery screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(addButtons, 'AddButtons').mockImplementation(() => {
    throw new Error('Broken');
  });
  await launch();
  expect(shows('Something went wrong')).toBe(true);
  broken.mockRestore();
  await press('Try again');
  expect(shows('1 of 4 done')).toBe(true);
});
