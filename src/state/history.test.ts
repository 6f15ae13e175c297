import {
  addStep,
  begin,
  count,
  editStep,
  goTo,
  items,
  jan,
  marker,
  names,
  remove,
  setClock,
  show,
  step,
  tap,
  tapAll,
} from '@test/actions';
import { sqlite } from '@test/standIns/sqlite';
import * as fc from 'fast-check';
import { shiftDay } from '@/domain/dates';
import { STARTER_KEYS } from '@/domain/records';
import { syncClock, useChecklist } from './checklist';
import { selectMarkers } from './days';
import { changeStarter, moveStep } from './routines';
import { resetStores } from './store';
import { tapStep } from './ticks';

const markers = (...days) => Promise.all(days.map((day) => marker(jan(day))));
const listed = async (day) => (await items(jan(day))).map((item) => item.tickedAs);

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
    expect((await items(jan(5))).at(-1)).toMatchObject({ name: 'Toner', standing: 'addedLater' });

    await tap(jan(5), 'Toner');
    expect([await count(jan(5)), await count(jan(4))]).toEqual(['4 of 4', '3 of 3']);
    goTo(jan(20));
    expect([await count(jan(5)), await marker(jan(5))]).toEqual(['4 of 4', 'full']);
    expect(await listed(4)).not.toContain('Toner');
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
    expect(await listed(6)).toEqual(['Sunscreen', 'Wash']);
    goTo('2027-03-02');
    expect((await items('2027-02-28')).map((item) => item.name)).toEqual([
      'Sunscreen',
      'Wash',
      'Moisturize',
    ]);
  });

  test('a day with nothing due is not scheduled, even with a tick on it', async () => {
    await tap(jan(6), 'Cleanse');
    await changeStarter('AM', 'blank');
    expect([await marker(jan(6)), await listed(6)]).toEqual(['unscheduled', ['Cleanse']]);
  });

  test('a tick on a step that then left the day makes it partial, and is not counted', async () => {
    await tap(jan(6), 'Cleanse');
    await editStep('Cleanse', { activeDays: [1] });
    expect([await marker(jan(6)), await count(jan(6))]).toEqual(['partial', '0 of 2']);
  });

  test('the write itself refuses a day outside the window', async () => {
    const { id } = step('Cleanse');
    setClock(jan(11));
    for (const day of [4, 5, 12]) await tapStep(jan(day), 'AM', id);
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
    goTo(jan(8));
    expect([await count(jan(6)), await marker(jan(6))]).toEqual(['2 of 2', 'full']);
  });

  test('an edit replaces the rows dated today or later', async () => {
    await changeStarter('AM', 'basic');
    goTo(jan(9));
    expect(await listed(8)).toEqual(['Cleanse', 'Moisturize', 'Sunscreen']);
  });
});

test("over 60 random days, no edit changes an earlier day's status", async () => {
  const zones = ['America/New_York', 'Europe/Berlin', 'Pacific/Auckland'];
  const kinds = [
    'tick',
    'tick',
    'tickAll',
    'add',
    'rename',
    'days',
    'move',
    'delete',
    'starter',
    'fly',
  ];
  const event = fc.record({
    kind: fc.constantFrom(...kinds),
    n: fc.noBias(fc.nat(999)),
    activeDays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  });
  const sixtyDays = fc.array(fc.array(event, { minLength: 1, maxLength: 4 }), {
    minLength: 60,
    maxLength: 60,
  });
  const seen = new Set();

  async function past(today) {
    const all = {};
    for (const month of ['2027-01', '2027-02', '2027-03']) {
      await show(month);
      selectMarkers(useChecklist.getState(), month).forEach((status, index) => {
        const day = shiftDay(`${month}-01`, index);
        if (day < today) seen.add((all[day] = status));
      });
    }
    return all;
  }

  async function play({ kind, n, activeDays }) {
    if (kind === 'fly') return globalThis.setTimeZone(zones[n % 3]);
    const today = syncClock();
    if (kind.startsWith('tick')) {
      const day = shiftDay(today, -(n % 7));
      const due = (await items(day)).filter((item, i) =>
        kind === 'tick' ? i === n % 3 : !item.done,
      );
      for (const { stepId } of due) await tapStep(day, 'AM', stepId);
      return;
    }
    const name = names()[n % names().length];
    if (!name && kind !== 'add' && kind !== 'starter') return;
    const ticked = sqlite.rows('SELECT stepId FROM completions').map((row) => row.stepId);
    const exception = kind === 'delete' && !ticked.includes(step(name).id);
    const before = await past(today);
    const outcome = await {
      add: () => addStep(`Step ${n}`, { activeDays }),
      rename: () => editStep(name, { name: ['Serum', 'Cleanse', `Name ${n}`][n % 3] }),
      days: () => editStep(name, { activeDays }),
      move: () => moveStep('AM', step(name).id, (n % 5) - 2),
      delete: () => remove(name),
      starter: () => changeStarter('AM', STARTER_KEYS[n % 3]),
    }[kind]();
    // Only a duplicate name may refuse an edit.
    expect(outcome.ok || 'name' in outcome.problems).toBe(true);
    if (!exception) expect(await past(today)).toEqual(before);
  }

  await fc.assert(
    fc.asyncProperty(sixtyDays, async (days) => {
      await sqlite.reset();
      globalThis.setTimeZone('Europe/Berlin');
      setClock(jan(4));
      resetStores();
      await begin();
      for (const [index, events] of days.entries()) {
        jest.setSystemTime(Date.UTC(2027, 0, 4 + index, 14));
        for (const next of events) await play(next);
      }
    }),
    { seed: 20270104, numRuns: 8, endOnFailure: true },
  );
  expect(seen).toEqual(new Set([null, 'full', 'partial', 'none', 'unscheduled']));
});
