import {
  addProduct,
  addStep,
  begin,
  editStep,
  jan,
  names,
  remove,
  step,
  stepsOf,
  tap,
} from '@test/actions';
import { sqlite } from '@test/standIns/sqlite';
import * as fc from 'fast-check';
import { STARTER_KEYS } from '@/domain/records';
import { resetStores } from '@/state/core/store';
import { changeStarter } from './starters';
import { moveStep } from './steps';

const arrangement = () => stepsOf().map(({ position, ...rest }) => rest);

test('Blank and back keeps the order that the user chose', async () => {
  await begin();
  await addStep('Oil cleanse', { place: 0 });
  await addStep('Toner', { place: 2 });
  await changeStarter('AM', 'blank');
  expect(names()).toEqual(['Oil cleanse', 'Toner']);
  await changeStarter('AM', 'basic');
  expect(names()).toEqual(['Oil cleanse', 'Cleanse', 'Toner', 'Moisturize', 'Sunscreen']);
});

test('a starter brings back an archived step of the same name', async () => {
  await begin();
  await addStep('Serum');
  const { id } = step('Serum');
  await tap(jan(4), 'Serum');
  await remove('Serum');
  await changeStarter('AM', 'hydrating');
  expect(step('Serum')).toMatchObject({ id, fromStarter: true });
});

test("a starter step that is added back by hand is the user's own, unless the starter has it", async () => {
  await begin('hydrating');
  await tap(jan(4), 'Cleanse');
  await remove('Cleanse');
  await addStep('Cleanse');
  await changeStarter('AM', 'basic');
  await addStep('Serum');
  expect([step('Cleanse').fromStarter, step('Serum').fromStarter]).toEqual([true, false]);
});

test('any run of changes that ends at the first starter restores it, and keeps own and renamed steps', async () => {
  const starter = fc.constantFrom(...STARTER_KEYS);
  const name = fc.constantFrom('Cleanse', 'Serum', 'Sunscreen', 'Toner', 'Oil', 'Wash', 'Mist');
  const edit = fc.record({ kind: fc.nat(4), name, n: fc.noBias(fc.nat(99)) });
  await fc.assert(
    fc.asyncProperty(starter, fc.array(edit), fc.array(starter), async (first, edits, run) => {
      await sqlite.reset();
      resetStores();
      await begin(first);
      const untouched = new Map(stepsOf().map(({ id, name }) => [id, name]));
      for (const { kind, name, n } of edits) {
        const target = names()[n % names().length];
        if (kind === 0 || !target) await addStep(name, { place: n % 5 });
        else if (kind === 1) await editStep(target, { name });
        else if (kind === 2) await moveStep('AM', step(target).id, (n % 7) - 3);
        else if (kind === 3)
          await editStep(target, { rhythm: { days: 2 + (n % 5), from: jan(9) } });
        else
          await editStep(target, {
            activeDays: [1 + (n % 7)],
            productIds: [await addProduct(`${n}`)],
          });
        for (const now of stepsOf())
          if (untouched.get(now.id) !== now.name) untouched.delete(now.id);
      }
      const mine = arrangement().filter(({ id }) => !untouched.has(id));
      // It adds afresh the steps that were renamed.
      await changeStarter('AM', first);
      const before = arrangement();
      for (const other of [...run, first]) {
        await changeStarter('AM', other);
        expect(arrangement().filter(({ id }) => mine.some((it) => it.id === id))).toEqual(mine);
        if (other === 'blank') expect(arrangement()).toEqual(mine);
      }
      expect(arrangement()).toEqual(before);
    }),
    { seed: 20270106, numRuns: 80 },
  );
});
