// Every write action fails at each of its statements in turn.
import { read } from '@/db/connection';
import { readJournalPage } from '@/db/journal';
import { setLockEnabled } from '@/state/app/lock';
import { beginJournal } from '@/state/app/onboarding';
import { openApp } from '@/state/app/start';
import { clearToast, useToast } from '@/state/core/toast';
import { addNote, changeNote, deleteNote } from '@/state/records/notes';
import { addPhoto, changePhoto, deletePhoto } from '@/state/records/photos';
import { deleteProduct, saveProduct, saveProductFor } from '@/state/records/products';
import { changeReminder, useReminders } from '@/state/records/reminders';
import { useRoutines } from '@/state/records/routines';
import { chooseTheme, useSettings } from '@/state/records/settings';
import { changeStarter } from '@/state/records/starters';
import { moveStep } from '@/state/records/steps';
import { tickOverlay } from '@/state/records/tickOverlay';
import { tickAll } from '@/state/view/taps';
import {
  addStep,
  begin,
  editStep,
  goTo,
  items,
  jan,
  photoDraft,
  productDraft,
  remove,
  step,
  tap,
  tapOn,
} from './actions';
import { media } from './standIns/media';
import { reminders } from './standIns/scheduler';
import { sqlite } from './standIns/sqlite';

const noteDraft = (body) => ({ date: jan(4), body, mood: null });

/** The database, the files, the scheduled reminders, and all that the screens draw from. */
async function everything() {
  const shown = useSettings.getState().onboardedOn && (await items(jan(5)));
  const view = [useRoutines.getState(), tickOverlay.getState().waiting, shown];
  const stores = [useSettings.getState(), useReminders.getState()];
  return [sqlite.dump(), [...media.files.keys()], { ...reminders.scheduled }, view, stores];
}

async function failEachStatement(action) {
  const before = await everything();
  for (let failing = 1; ; failing++) {
    let statements = 0;
    let committed = false;
    sqlite.before = (source) => {
      if (!committed && ++statements === failing) throw new Error('disk I/O error');
      committed ||= source === 'COMMIT';
    };
    clearToast();
    await action();
    sqlite.before = undefined;
    if (committed) {
      expect(failing).toBeGreaterThan(3);
      expect(await everything()).not.toEqual(before);
      return;
    }
    expect(statements).toBeGreaterThanOrEqual(failing);
    expect(await everything()).toEqual(before);
    expect(useToast.getState().message.text).toMatch(/^Couldn't save/);
  }
}

test('finishing onboarding', async () => {
  await openApp();
  await failEachStatement(beginJournal);
});

let product, note, photo;

test.each(
  Object.entries({
    ticking: () => tapOn(jan(5), step('Moisturize').id),
    unticking: () => tapOn(jan(5), step('Cleanse').id),
    'ticking all': () => tickAll({ view: 'todayTab', day: jan(5), slot: 'AM' }),
    "adding a step's product": () => saveProductFor(step('Moisturize').id, productDraft('Oil')),
    'adding a step': () => addStep('Toner', { productIds: [product.id] }),
    'changing a step': () => editStep('Cleanse', { name: 'Wash', productIds: [] }),
    'archiving a step': () => remove('Cleanse'),
    'removing a step': () => remove('Sunscreen'),
    'moving a step': () => moveStep('AM', step('Cleanse').id, 2),
    'a longer starter': () => changeStarter('AM', 'hydrating'),
    'a shorter starter': () => changeStarter('AM', 'blank'),
    'adding a product': () => saveProduct(productDraft('Oil')),
    'changing a product': () => saveProduct(productDraft('Foam'), product),
    'deleting a product': () => deleteProduct(product.id),
    'adding a note': () => addNote(noteDraft('New'), 'today'),
    'changing a note': () => changeNote(note, noteDraft('Changed')),
    'deleting a note': () => deleteNote(note.id),
    'adding a photo': () => addPhoto(photoDraft(), 'today'),
    'changing a photo': () => changePhoto(photo, photoDraft({ caption: 'Changed' })),
    'deleting a photo': () => deletePhoto(photo),
    'switching a reminder on': () => changeReminder('PM', { enabled: true }),
    'switching a reminder off': () => changeReminder('AM', { enabled: false }),
    "changing a reminder's time": () => changeReminder('AM', { time: '08:00' }),
    'choosing a theme': () => chooseTheme('dark'),
    'turning the lock on': () => setLockEnabled(true),
  }),
)('%s', async (_name, action) => {
  await begin();
  goTo(jan(5));
  await saveProduct(productDraft('Gel'));
  [product] = sqlite.dump().products;
  await editStep('Cleanse', { productIds: [product.id] });
  await tap(jan(5), 'Cleanse');
  await addNote(noteDraft('Old'), 'progress');
  await addPhoto(photoDraft({ date: jan(5) }), 'progress');
  [photo, note] = await read((sql) => readJournalPage(sql, 'all', 2));
  await changeReminder('AM', { enabled: true });
  await failEachStatement(action);
});
