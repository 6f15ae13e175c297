import { addProduct, addStep, begin, editStep, goTo, jan, remove, step, tap } from '@test/actions';
import { checklist, labels, launch, press, screen, shows, tab } from '@test/screens';
import { sqlite } from '@test/standIns/sqlite';
import fs from 'node:fs';
import { format } from '@/copy/format';
import { openApp } from '@/state/app/start';
import { moveStep } from '@/state/records/steps';

const lines = () => labels(screen.queryAllByTestId('step-change'));
const line = (name, day, words) => `${name}, AM, ${format.dayOfMonth(day)}, ${words}`;
const use = async (name, product) => editStep(name, { productIds: [await addProduct(product)] });

async function openCounts() {
  await launch();
  await tab('Progress');
  await press('Steps this month');
}

test('the onboarding day, order, and a change that is taken back the same day show nothing', async () => {
  await begin();
  await tap(jan(2), 'Cleanse');
  await addStep('Retinoid', { rhythm: { days: 2, from: jan(4) } });
  goTo(jan(7));
  await moveStep('AM', step('Retinoid').id, -2);
  await editStep('Retinoid', { paused: true });
  await editStep('Retinoid', { paused: false, rhythm: { days: 2, from: jan(8) } });
  await openCounts();
  expect([shows('What changed'), lines()]).toEqual([false, []]);
});

test("each change has a line, newest first and across a month's edge, that opens its day", async () => {
  await begin();
  await tap(jan(4), 'Cleanse');
  const gel = await addProduct('Night Gel');
  const rhythm = { days: 3, from: jan(12) };
  for (const [day, edit] of [
    [jan(5), () => use('Sunscreen', 'Sun Milk')],
    [jan(6), () => addStep('Retinol', { productIds: [gel] })],
    [jan(7), () => editStep('Retinol', { name: 'Retinoid', rhythm })],
    [jan(8), () => editStep('Retinoid', { paused: true })],
    [jan(9), () => editStep('Retinoid', { paused: false, productIds: [] })],
    [jan(31), () => remove('Cleanse')],
    ['2027-02-01', () => use('Sunscreen', 'Zinc Fluid')],
    ['2027-02-03', () => editStep('Retinoid', { rhythm: null })],
  ]) {
    goTo(day);
    await edit();
  }
  await openCounts();
  expect(lines()).toEqual([
    line('Retinoid', '2027-02-03', 'Every day'),
    line('Sunscreen', '2027-02-01', 'Zinc Fluid, in place of Sun Milk'),
  ]);
  await press('Previous month');
  expect(lines()).toEqual([
    line('Cleanse', jan(31), 'Removed'),
    line('Retinoid', jan(9), 'Switched back on. No longer with Night Gel'),
    line('Retinoid', jan(8), 'Paused'),
    line(
      'Retinoid',
      jan(7),
      `Renamed from Retinol. Every 3 days, from ${format.dayOfMonth(jan(12))}`,
    ),
    line('Retinol', jan(6), 'Added, with Night Gel'),
    line('Sunscreen', jan(5), 'Now with Sun Milk'),
  ]);
  await press(/Added, with Night Gel$/);
  expect(checklist('AM').at(-1)).toBe('Retinol, AM, Night Gel');
});

test.each([
  ['at once, with no ticks', () => sqlite.rows('DELETE FROM completions')],
  ['by way of format 2', () => (sqlite.fail(/ADD paused/), openApp())],
])('products do not seem to arrive when format 1 is upgraded %s', async (_how, prepare) => {
  await sqlite.reset(fs.readFileSync('test/fixtures/version-1.db'));
  goTo('2027-02-02');
  await prepare();
  sqlite.before = undefined;
  await openApp();
  goTo('2027-02-03');
  await use('Cleanse', 'Oat Wash');
  await openCounts();
  expect(lines()).toEqual([line('Cleanse', '2027-02-03', 'Now with Oat Wash')]);
});
