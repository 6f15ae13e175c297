import { jan, productDraft } from '@test/actions';
import {
  choose,
  entries,
  erase,
  get,
  launch,
  onboard,
  press,
  run,
  savePhoto,
  shows,
  tab,
  tick,
  type,
  writeNote,
} from '@test/screens';
import { auth } from '@test/standIns/authentication';
import { media } from '@test/standIns/media';
import { reminders } from '@test/standIns/scheduler';
import { sqlite } from '@test/standIns/sqlite';
import { addNote } from '@/state/records/notes';
import { saveProduct } from '@/state/records/products';

let empty, freePages;

beforeEach(async () => {
  await launch();
  empty = sqlite.dump();
  freePages = sqlite.rows('PRAGMA freelist_count');
  await onboard();
  await tick('Cleanse, AM');
  await writeNote('Secret note');
  for (let n = 0; n < 20; n++) {
    await run(() => addNote({ date: jan(4), body: '…'.repeat(2000), mood: null }, 'today'));
  }
  await savePhoto('Secret caption');
  await run(() => saveProduct(productDraft('Secret gel')));
  await tab('Settings');
  await choose('switch', 'AM reminder');
  await choose('radio', 'Dark');
  await choose('switch', 'App lock');
});

function expectErased() {
  expect(get('button', 'Get started')).toBeVisible();
  expect([sqlite.dump(), [...media.files], reminders.scheduled]).toEqual([empty, [], {}]);
  expect(sqlite.file().toString('latin1')).not.toMatch(/secret|cleanse/i);
  // No page of the old file is left, emptied or not.
  expect(sqlite.rows('PRAGMA freelist_count')).toEqual(freePages);
}

test('check 12: with photos and the lock on, Erase all leaves nothing', async () => {
  const { prompts } = auth;
  await erase();
  expectErased();
  expect([auth.prompts, auth.covered]).toEqual([prompts + 1, false]);
  await press('Get started', 'Continue', 'Continue', 'Finish');
  await tab('Progress');
  expect([entries(), reminders.scheduled]).toEqual([[], {}]);
});

test('nothing is erased without the word, or without authentication', async () => {
  const before = sqlite.dump();
  await press('Erase all data');
  await type('Type ERASE to confirm', 'ERAS');
  await press('Erase everything');
  auth.succeeds = false;
  await type('Type ERASE to confirm', 'ERASE ');
  await press('Erase everything');
  expect([sqlite.dump(), shows(/^Not unlocked/)]).toEqual([before, true]);
});

test('another word gets a message, and the word in lower case erases', async () => {
  await press('Erase all data');
  await type('Type ERASE to confirm', 'delete');
  expect(shows('Type just the word ERASE.')).toBe(true);
  await type('Type ERASE to confirm', 'erase');
  await press('Erase everything');
  expectErased();
});

test('an erase that fails changes nothing, and says so', async () => {
  const before = [sqlite.dump(), media.under('documents/photos')];
  sqlite.fail(/DELETE FILE/);
  await erase();
  expect([sqlite.dump(), media.under('documents/photos')]).toEqual(before);
  expect(shows(/^Couldn't erase/)).toBe(true);
});

test('an erase that stopped after the database finishes at the next start', async () => {
  media.files.set('documents/erasing/mark', '');
  await sqlite.reset();
  await launch();
  expectErased();
});

test('finishing an erase later spares what the user has added since', async () => {
  media.before = (stage) => {
    if (stage === 'delete') throw new Error('Busy');
  };
  await erase();
  expect(shows(/will finish at its next start/)).toBe(true);
  media.before = undefined;
  await press('Get started', 'Continue', 'Continue');
  await choose('switch', 'PM reminder');
  await press('Finish');
  await savePhoto('New');
  await launch();
  const { fileName } = sqlite.dump().photos[0];
  expect([...media.files.keys()]).toEqual([
    `documents/photos/${fileName}`,
    `documents/photos/thumb-${fileName}`,
  ]);
  expect(reminders.scheduled).toEqual({ PM: '21:30' });
});
