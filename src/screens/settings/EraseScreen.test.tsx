import { productDraft } from '@test/actions';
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
import { write } from '@/db/connection';
import { clearTables } from '@/db/erase';
import { saveProduct } from '@/state/products';

let empty;

beforeEach(async () => {
  await launch();
  empty = sqlite.dump();
  await onboard();
  await tick('Cleanse, AM');
  await writeNote('Secret note');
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

test('an erase that stopped after the tables finishes at the next start', async () => {
  await write(clearTables);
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
  expect([reminders.scheduled, sqlite.dump().settings[0].erasePending]).toEqual([
    { PM: '21:30' },
    0,
  ]);
});
