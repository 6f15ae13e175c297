import { pickBackup } from '@test/backups';
import {
  appState,
  awayFor,
  choose,
  entries,
  eraseFromHere,
  field,
  find,
  get,
  launch,
  onboard,
  openDay,
  openEntry,
  press,
  rebuildActivity,
  run,
  savePhoto,
  screen,
  shows,
  tab,
  tick,
  type,
  writeNote,
} from '@test/screens';
import { auth } from '@test/standIns/authentication';
import { sqlite } from '@test/standIns/sqlite';
import { copy } from '@/copy';
import * as addButtons from './journal/AddButtons';

const locked = () => find('button', 'Unlock') !== null;

/** Leaves the next prompt open. Returns a function that answers it. */
function answerLater() {
  let answer;
  auth.succeeds = new Promise((resolve) => (answer = resolve));
  return (success) => run(() => answer(success));
}

/** Looks at every mounted screen, those out of view too. */
function expectNothingRendered() {
  const everywhere = { includeHiddenElements: true };
  expect(screen.queryAllByText(/Secret/, everywhere)).toEqual([]);
  expect(screen.queryAllByDisplayValue(/Secret/, everywhere)).toEqual([]);
  expect(screen.queryAllByTestId(/^(image|day-|step-count)/, everywhere)).toEqual([]);
}

beforeEach(async () => {
  await onboard();
  await writeNote('Secret note');
  await savePhoto('Secret caption');
  await tab('Settings');
});

test('the lock needs a passcode and authentication, to go on and to go off', async () => {
  const flip = async () => {
    await choose('switch', 'App lock');
    return [sqlite.dump().settings[0].lockEnabled, auth.covered];
  };
  auth.level = 0;
  expect([await flip(), shows('Set a passcode on this device first.')]).toEqual([[0, false], true]);
  Object.assign(auth, { level: 1, succeeds: false });
  expect(await flip()).toEqual([0, false]);
  auth.succeeds = true;
  expect(await flip()).toEqual([1, true]);
  auth.succeeds = false;
  expect(await flip()).toEqual([1, true]);
  auth.succeeds = true;
  expect(await flip()).toEqual([0, false]);
});

describe('with the lock on', () => {
  beforeEach(async () => {
    await choose('switch', 'App lock');
    await tab('Progress');
    Object.assign(auth, { succeeds: false, prompts: 0 });
  });

  test('a cold start is locked, but Today and new entries stay open', async () => {
    await launch();
    await tick('Cleanse, AM');
    await writeNote('Another');
    expect([auth.prompts, sqlite.dump().notes.length]).toEqual([0, 2]);
    await tab('Progress');
    expect([locked(), auth.prompts]).toEqual([true, 1]);
    expectNothingRendered();
  });

  test.each([
    [59_000, false],
    [61_000, true],
    [-5_000, true],
  ])('after %i ms in the background, locked is %s', async (ms, expected) => {
    await awayFor(ms);
    expect([locked(), entries().length]).toEqual([expected, expected ? 0 : 2]);
  });

  test('content is hidden while in the background, and `inactive` starts no timer', async () => {
    await appState('inactive');
    jest.setSystemTime(Date.now() + 120_000);
    const [entry] = screen.getAllByTestId('journal-entry');
    await appState('background');
    expect(entries()).toEqual([]);
    expect(entry).not.toBeVisible();
    await appState('active');
    expect([locked(), auth.prompts]).toEqual([false, 0]);
    // The very same view, so the timeline has kept its place.
    expect(screen.getAllByTestId('journal-entry')[0] === entry).toBe(true);
  });

  test('the app switcher is covered at a cold start, and in a rebuilt window', async () => {
    auth.covered = false;
    await launch();
    expect(auth.covered).toBe(true);
    await rebuildActivity();
    expect(auth.covered).toBe(true);
  });

  test('a rebuilt activity keeps the time of leaving', async () => {
    await appState('background');
    jest.setSystemTime(Date.now() + 3_600_000);
    await rebuildActivity();
    await appState('active');
    await tab('Progress');
    await awayFor(1_000);
    expect(locked()).toBe(true);
    auth.succeeds = true;
    await press('Unlock');
    expect(entries()).toHaveLength(2);
  });

  test('a prompt that its window took with it does not block the next', async () => {
    auth.succeeds = new Promise(() => {});
    await awayFor(61_000);
    await rebuildActivity();
    auth.succeeds = true;
    await tab('Progress');
    await press('Unlock');
    expect(entries()).toHaveLength(2);
  });

  test('a prompt that was lost on a trip away does not block the next', async () => {
    auth.succeeds = new Promise(() => {});
    await awayFor(61_000);
    await awayFor(1_000);
    auth.succeeds = true;
    await press('Unlock');
    expect(entries()).toHaveLength(2);
  });

  test.each([
    ['Save the file', () => press('Save a copy', 'Save the file'), 'Copy saved'],
    ['Restore from a copy', () => pickBackup(Buffer.from('words')), /isn't a copy/],
    ['Erase everything', eraseFromHere, 'Get started'],
  ])('after a lost prompt, "%s" asks once more and works', async (button, begin, result) => {
    await tab('Settings');
    auth.succeeds = new Promise(() => {});
    await begin();
    await awayFor(1_000);
    const answer = answerLater();
    await press(button, button);
    expect([auth.prompts, shows(copy.lock.notConfirmed), shows(result)]).toEqual([2, false, false]);
    await answer(true);
    expect(shows(result)).toBe(true);
  });

  test.each(['before', 'after'])(
    'a slow answer on the passcode screen counts when it arrives %s the return',
    async (order) => {
      const answer = answerLater();
      await awayFor(61_000);
      await appState('background');
      jest.setSystemTime(Date.now() + 90_000);
      if (order === 'before') await answer(true);
      await appState('active');
      await answer(true);
      expect([entries().length, auth.prompts]).toEqual([2, 1]);
    },
  );

  test('staying away after the passcode screen locks it again', async () => {
    const answer = answerLater();
    await awayFor(61_000);
    await appState('background');
    await answer(true);
    auth.succeeds = false;
    await awayFor(61_000);
    expect(locked()).toBe(true);
  });

  test('an hour away from the crash screen locks it', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(addButtons, 'AddButtons').mockImplementation(() => {
      throw new Error('Broken');
    });
    await rebuildActivity();
    await awayFor(3_600_000);
    jest.restoreAllMocks();
    await press('Try again');
    await tab('Progress');
    expect(locked()).toBe(true);
  });

  test('a cancel keeps it hidden, and only "Unlock" asks again, one prompt at a time', async () => {
    await awayFor(61_000);
    await awayFor(1_000);
    expect([locked(), auth.prompts]).toEqual([true, 1]);
    const answer = answerLater();
    await press('Unlock', 'Unlock');
    await answer(true);
    expect([entries().length, auth.prompts]).toEqual([2, 2]);
  });

  test.each([
    ['Day detail', () => openDay('2027-01-04')],
    ['a saved note', () => openEntry(1)],
    ['the viewer', () => openEntry(0)],
    ['its delete sheet', () => openEntry(0).then(() => press('Delete'))],
    ['the caption editor', () => openEntry(0).then(() => press('Edit photo'))],
    ['compare', () => openEntry(0).then(() => press('Compare'))],
  ])('it covers %s', async (_name, open) => {
    await open();
    await awayFor(61_000);
    expect([locked(), auth.prompts, find('button', /^(Save|Delete)/)]).toEqual([true, 1, null]);
    expectNothingRendered();
  });

  test('changes to a saved note survive locking', async () => {
    await openEntry(1);
    await type('Note', 'Secret, changed');
    await awayFor(61_000);
    expectNothingRendered();
    auth.succeeds = true;
    await press('Unlock');
    expect(field('Note')).toHaveDisplayValue('Secret, changed');
  });

  test('a picked image stays open, and can be saved', async () => {
    await press('Add photo', 'Library');
    await awayFor(61_000);
    expect([get('radio', 'Face').props.accessibilityState.checked, auth.prompts]).toEqual([
      true,
      0,
    ]);
    await press('Save');
    expect([locked(), sqlite.dump().photos.length]).toEqual([true, 2]);
  });

  test('if the passcode was removed, the journal opens and says so', async () => {
    auth.level = 0;
    await awayFor(61_000);
    expect([entries().length, shows(/no passcode now/)]).toEqual([2, true]);
  });
});
