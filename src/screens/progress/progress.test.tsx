import { addStep, begin, editStep, goTo, jan, remove, tap } from '@test/actions';
import { dayName, get, launch, openDay, press, shows, stepCounts, tab } from '@test/screens';
import { addNote } from '@/state/records/notes';

async function openProgress() {
  await launch();
  await tab('Progress');
}

test('a month five years ago takes seven taps, and the picker stops at the first record', async () => {
  await begin();
  await addNote({ date: '2022-03-09', body: 'Long ago', mood: null }, 'progress');
  await openProgress();
  await press(/^Choose month/);
  expect(get('button', 'February')).toBeDisabled();
  expect(get('button', 'Next year')).toBeDisabled();
  await press(...Array(5).fill('Previous year'));
  expect(get('button', 'Previous year')).toBeDisabled();
  expect(get('button', 'February')).toBeDisabled();
  await press('March');
  expect(dayName('2022-03-09')).toMatch(/2022, journal entry$/);
  expect(dayName('2022-03-10')).toMatch(/2022$/);
});

test('a new entry gets its dot at once, named before the marker', async () => {
  await begin();
  await tap(jan(4), 'Cleanse');
  await openProgress();
  await press('Add photo', 'Library', 'Save');
  expect(dayName(jan(4))).toMatch(/2027, journal entry, some steps done$/);
});

test('"Steps this month" is closed at first, and counts by the name at the tick, in the routine\'s order', async () => {
  await begin();
  await tap(jan(4), 'Cleanse', 'Sunscreen');
  goTo(jan(5));
  await editStep('Cleanse', { name: 'Wash' });
  await remove('Sunscreen');
  await addStep('Later', { rhythm: { days: 2, from: '2027-02-01' } });
  await addStep('Toner', { place: 1, paused: true });
  await tap(jan(5), 'Wash', 'Toner');
  await openProgress();
  expect(get('button', 'Steps this month')).toBeCollapsed();
  await press('Steps this month');
  expect(stepCounts()).toEqual([
    'Cleanse AM 1 day',
    'Wash AM 1 day',
    'Toner AM 1 day',
    'Moisturize AM 0 days',
    'Sunscreen AM 1 day',
  ]);
});

test('ten days of Moisturize stay its own when it becomes Retinol', async () => {
  await begin();
  for (let day = 4; day < 14; day++) {
    goTo(jan(day));
    await tap(jan(day), 'Moisturize');
  }
  goTo(jan(14));
  await editStep('Moisturize', { name: 'Retinol' });
  await tap(jan(14), 'Retinol');
  await openProgress();
  await press('Steps this month');
  expect(stepCounts().slice(1, 3)).toEqual(['Moisturize AM 10 days', 'Retinol AM 1 day']);
});

test('a day from before the journal began says so, until it is ticked', async () => {
  await begin();
  await tap(jan(3), 'Cleanse');
  await openProgress();
  await openDay(jan(2));
  expect([shows('Before you began'), shows(/of 3 done/)]).toEqual([true, false]);
  await press('Next day');
  expect([shows('Yesterday'), shows('1 of 3 done')]).toEqual([true, true]);
});
