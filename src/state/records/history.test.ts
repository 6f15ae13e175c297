import {
  addProduct,
  addStep,
  begin,
  count,
  due,
  editStep,
  goTo,
  items,
  jan,
  marker,
  productDraft,
  remove,
  setClock,
  step,
  tap,
  tapAll,
  tapOn,
} from '@test/actions';
import { sqlite } from '@test/standIns/sqlite';
import { shiftDay } from '@/domain/dates';
import { syncClock } from '@/state/core/clock';
import { deleteProduct, saveProduct } from './products';
import { changeStarter } from './starters';
import { moveStep } from './steps';

const markers = (...days) => Promise.all(days.map((day) => marker(jan(day))));
const listed = async (day) =>
  (await items(jan(day))).map((item) => (item.scheduled ? item.tickedAs : `(${item.tickedAs})`));

describe('AM Basic and PM Blank, onboarded on Monday 4 January', () => {
  beforeEach(async () => {
    await begin();
    goTo(jan(6));
  });

  test('a new step changes no earlier day, and counts there only while ticked', async () => {
    await tapAll(jan(4));
    await tapAll(jan(5));
    await addStep('Toner');
    expect([await markers(4, 5), await count(jan(6))]).toEqual([['full', 'full'], '0 of 4']);
    expect((await items(jan(5))).at(-1)).toMatchObject({ name: 'Toner', scheduled: false });

    await tap(jan(5), 'Toner');
    expect([await count(jan(5)), await count(jan(4))]).toEqual(['4 of 4', '3 of 3']);
    goTo(jan(20));
    expect([await count(jan(5)), await marker(jan(5))]).toEqual(['4 of 4', 'full']);
    expect(await listed(4)).toHaveLength(3);
  });

  test('deleting a step with history keeps the past', async () => {
    await tapAll(jan(4));
    await tap(jan(5), 'Cleanse', 'Moisturize');
    await remove('Sunscreen');
    expect(await markers(4, 5)).toEqual(['full', 'partial']);
    expect((await items(jan(4))).at(-1)).toMatchObject({ tickedAs: 'Sunscreen', done: true });
    await tap(jan(5), 'Sunscreen');
    expect(await marker(jan(5))).toBe('full');
  });

  test('deleting a step that was never ticked removes it from every day', async () => {
    for (const day of [4, 5]) await tap(jan(day), 'Cleanse', 'Moisturize');
    await remove('Sunscreen');
    expect(await markers(4, 5)).toEqual(['full', 'full']);
    expect(sqlite.rows('SELECT * FROM steps')).toHaveLength(2);
  });

  test('days before the first tick have no marker', async () => {
    expect(await markers(4, 5, 6)).toEqual([null, null, null]);
    goTo(jan(8));
    await tap(jan(7), 'Cleanse');
    expect(await markers(4, 5, 6, 7, 8, 9)).toEqual([null, null, null, 'partial', 'none', null]);
  });

  test("days before onboarding list that day's routine, can be ticked, and have no marker", async () => {
    await editStep('Cleanse', { name: 'Wash' });
    await tapAll(jan(2));
    expect(await listed(2)).toEqual(['Cleanse', 'Moisturize', 'Sunscreen']);
    expect([await count(jan(2)), await markers(2, 3, 4)]).toEqual(['3 of 3', [null, null, 'none']]);
  });

  test('renaming, reordering and new weekdays leave earlier days as they stood', async () => {
    await moveStep('AM', step('Sunscreen').id, -2);
    await editStep('Cleanse', { name: 'Wash' });
    await editStep('Moisturize', { activeDays: [7] });
    expect(await listed(5)).toEqual(['Cleanse', 'Moisturize', 'Sunscreen']);
    expect(await listed(6)).toEqual(['Sunscreen', 'Wash', '(Moisturize)']);
    goTo('2027-03-02');
    expect((await items('2027-02-28')).map((item) => item.name)).toEqual([
      'Sunscreen',
      'Wash',
      'Moisturize',
    ]);
  });

  test('a day that was all ticked stays full after a change to Blank, and the next is not scheduled', async () => {
    await tapAll(jan(6));
    await changeStarter('AM', 'blank');
    goTo(jan(7));
    expect([await markers(6, 7), await count(jan(6))]).toEqual([['full', 'unscheduled'], '3 of 3']);
  });

  test('a tick on a step that then left the day counts as an extra', async () => {
    await tap(jan(6), 'Cleanse');
    await editStep('Cleanse', { activeDays: [1] });
    expect([await marker(jan(6)), await count(jan(6))]).toEqual(['partial', '1 of 3']);
    expect(await listed(6)).toEqual(['Moisturize', 'Sunscreen', '(Cleanse)']);
  });

  test('another step has the name that it had on that day, and never the name of a listed one', async () => {
    await editStep('Sunscreen', { activeDays: [1] });
    goTo(jan(7));
    await editStep('Sunscreen', { name: 'SPF' });
    await editStep('Cleanse', { name: 'Wash' });
    for (const name of ['cleanse', 'Sunscreen', 'Toner']) await addStep(name);
    expect(await listed(6)).toEqual(['Cleanse', 'Moisturize', '(Sunscreen)', '(Toner)']);
  });

  test('the write itself refuses a day outside the window', async () => {
    const { id } = step('Cleanse');
    setClock(jan(11));
    for (const day of [4, 5, 12]) await tapOn(jan(day), id);
    expect(sqlite.rows('SELECT date FROM completions')).toEqual([{ date: jan(5) }]);
  });
});

describe('flying west, from 7 January in Auckland to 6 January in New York', () => {
  beforeEach(async () => {
    await begin();
    await tap(jan(4), 'Sunscreen');
    globalThis.setTimeZone('Pacific/Auckland');
    goTo(jan(7));
    await tap(jan(7), 'Cleanse');
    await remove('Sunscreen');
    globalThis.setTimeZone('America/New_York');
    syncClock();
  });

  test('a tick in the future is kept, and hidden until its day', async () => {
    expect([await count(jan(7)), await marker(jan(7))]).toEqual(['0 of 2', null]);
    goTo(jan(7));
    expect(await count(jan(7))).toBe('1 of 2');
  });

  test('Today uses the current routine, and the day keeps the list that was ticked', async () => {
    await tapAll(jan(6));
    expect(await count(jan(6))).toBe('2 of 2');
    goTo(jan(20));
    expect([await count(jan(6)), await marker(jan(6))]).toEqual(['2 of 2', 'full']);
  });

  test("an edit leaves the later day's record alone", async () => {
    await changeStarter('AM', 'basic');
    goTo(jan(20));
    expect([await count(jan(6)), await count(jan(7))]).toEqual(['0 of 3', '1 of 2']);
  });
});

describe('products', () => {
  const productsOn = async (day) =>
    (await items(day))[1].products.map(({ name, brand }) => `${name}/${brand}`);

  test('a day lists those that its steps had, by their names and brands of then', async () => {
    await begin();
    const cream = await addProduct('Day Cream', { brand: 'Acme' });
    await editStep('Moisturize', { productIds: [cream] });
    goTo(jan(6));
    await editStep('Moisturize', { productIds: [await addProduct('Rich Balm')] });
    await deleteProduct(cream);
    goTo(jan(7));
    await saveProduct(productDraft('Balm', 'Other'), sqlite.dump().products[0]);
    goTo('2027-03-01');
    expect(await Promise.all([jan(5), jan(6), jan(7), '2027-02-28'].map(productsOn))).toEqual([
      ['Day Cream/Acme'],
      ['Rich Balm/null'],
      ['Balm/Other'],
      ['Balm/Other'],
    ]);
  });

  test('one that no day shows leaves no text behind', async () => {
    await begin();
    const id = await addProduct('Secret');
    await editStep('Moisturize', { productIds: [id] });
    await deleteProduct(id);
    expect(sqlite.file().toString('latin1')).not.toMatch(/secret/i);
  });
});

describe('days before onboarding, in another month', () => {
  test.each([
    ['2027-02-01', jan(31), '2027-02-02'],
    [jan(4), '2026-12-31', jan(5)],
  ])('onboarded on %s, %s keeps its list and ticks', async (onboardedOn, day, later) => {
    goTo(onboardedOn);
    await begin();
    await tap(day, 'Cleanse', 'Moisturize');
    goTo(later);
    for (const other of [day, shiftDay(day, -1)]) {
      expect((await items(other)).map((item) => item.scheduled)).toEqual([true, true, true]);
    }
    expect([await count(day), await marker(day)]).toEqual(['2 of 3', null]);
  });
});

test('a day that is ticked straight after onboarding, and lies before it, has no marker', async () => {
  await begin();
  await tapAll(jan(3));
  expect([await count(jan(3)), await marker(jan(3))]).toEqual(['3 of 3', null]);
});

describe('a step under the name of an archived one', () => {
  beforeEach(async () => {
    await begin('hydrating');
    await tap(jan(4), 'Serum');
    goTo(jan(5));
    await remove('Serum');
    goTo(jan(7));
  });

  test('is that step again', async () => {
    await addStep(' serum');
    expect(sqlite.dump().steps).toHaveLength(4);
    expect(await listed(4)).toEqual(['Cleanse', 'Serum', 'Moisturize', 'Sunscreen']);
    expect((await items(jan(6))).at(-1)).toMatchObject({ name: 'serum', scheduled: false });
  });

  test('is listed once, also if it got the name by renaming', async () => {
    await addStep('Drops');
    await editStep('Drops', { name: 'Serum' });
    expect(await listed(4)).toEqual(['Cleanse', 'Serum', 'Moisturize', 'Sunscreen']);
  });
});

describe('a wrong clock', () => {
  test('in 2020, an edit leaves the ticked days full, and the others as they were', async () => {
    await begin();
    goTo(jan(5));
    await tapAll(jan(4));
    await tapAll(jan(5));
    goTo('2020-06-01');
    await addStep('Toner');
    await editStep('Cleanse', { name: 'Wash' });
    goTo(jan(20));
    expect(await markers(4, 5)).toEqual(['full', 'full']);
    expect([await listed(3), await listed(6)]).toEqual(
      Array(2).fill(['Cleanse', 'Moisturize', 'Sunscreen']),
    );
  });

  test('in 2028, an edit holds for the days that are ticked after the correction', async () => {
    await begin();
    goTo('2028-01-06');
    await addStep('Toner');
    goTo(jan(7));
    await tapAll(jan(7));
    goTo(jan(8));
    expect([await count(jan(7)), await marker(jan(7))]).toEqual(['4 of 4', 'full']);
  });

  test('in 2028, an edit holds for a day that was ticked before it, and is ticked again', async () => {
    await begin();
    await tap(jan(4), 'Cleanse');
    goTo('2028-01-06');
    await addStep('Toner');
    goTo(jan(4));
    await tap(jan(4), 'Moisturize');
    goTo(jan(20));
    expect(await count(jan(4))).toBe('2 of 4');
  });

  test('in 2028 at onboarding, the days that are ticked as today have markers', async () => {
    goTo('2028-01-04');
    await begin();
    for (const day of [jan(6), jan(7)]) {
      goTo(day);
      await tapAll(day);
    }
    expect(await markers(5, 6, 7)).toEqual([null, 'full', 'full']);
    await addStep('Toner');
    goTo(jan(9));
    expect(await count(jan(8))).toBe('0 of 4');
  });

  test('a day that was ticked afterwards keeps its list when the day before it is edited', async () => {
    await begin();
    goTo(jan(7));
    await tapAll(jan(6));
    goTo(jan(5));
    await addStep('Toner');
    goTo(jan(20));
    expect(await count(jan(6))).toBe('3 of 3');
  });
});

describe('every few days', () => {
  const dueFrom = async (first, length, name) => {
    const days = Array.from({ length }, (_, index) => shiftDay(first, index));
    const lists = await Promise.all(days.map((day) => due(day)));
    return days.filter((_, index) => lists[index].some((item) => item.name === name));
  };

  test('a rest day is full without the step, and neither a miss nor an edit shifts it', async () => {
    await begin();
    await addStep('Retinol', { rhythm: { days: 2, from: jan(30) } });
    goTo(jan(31));
    await tapAll(jan(31));
    await editStep('Retinol', { name: 'Retinoid', place: 0 });
    goTo('2027-02-05');
    expect(await dueFrom(jan(26), 10, 'Retinol')).toEqual([jan(30)]);
    expect(await dueFrom(jan(26), 10, 'Retinoid')).toEqual(['2027-02-01', '2027-02-03']);
    expect(await marker(jan(31))).toBe('full');
  });

  describe('Exfoliant every 4 days from 4 January, and Retinoid from the 5th', () => {
    beforeEach(async () => {
      await begin();
      await addStep('Exfoliant', { rhythm: { days: 4, from: jan(4) } });
      const productIds = [await addProduct('Night Gel')];
      await addStep('Retinoid', { rhythm: { days: 4, from: jan(5) }, productIds });
    });

    test('never meet', async () => {
      expect(await dueFrom(jan(1), 13, 'Exfoliant')).toEqual([4, 8, 12].map(jan));
      expect(await dueFrom(jan(1), 13, 'Retinoid')).toEqual([5, 9, 13].map(jan));
    });

    test('a pause takes a step off the plan, while its rhythm runs on', async () => {
      const before = step('Retinoid');
      goTo(jan(6));
      await editStep('Retinoid', { paused: true });
      goTo(jan(15));
      await editStep('Retinoid', { paused: false });
      expect(await dueFrom(jan(1), 20, 'Retinoid')).toEqual([5, 17].map(jan));
      expect(step('Retinoid')).toEqual(before);
    });

    test('an extra shows with its product, and does not shift the rhythm', async () => {
      goTo(jan(7));
      await tap(jan(6), 'Retinoid');
      goTo(jan(20));
      expect((await items(jan(6))).slice(3)).toMatchObject([
        { name: 'Retinoid', scheduled: false, done: true, products: [{ name: 'Night Gel' }] },
      ]);
      expect(await dueFrom(jan(1), 10, 'Retinoid')).toEqual([5, 9].map(jan));
    });

    test('moving "Next on" leaves the ticked day its tick, count and marker', async () => {
      goTo(jan(5));
      await tapAll(jan(5));
      await editStep('Retinoid', { rhythm: { days: 4, from: jan(12) } });
      for (const today of [5, 20]) {
        goTo(jan(today));
        expect([await count(jan(5)), await marker(jan(5))]).toEqual(['4 of 4', 'full']);
      }
    });
  });
});
