import {
  addProduct,
  addStep,
  begin,
  editStep,
  goTo,
  history,
  items,
  names,
  productDraft,
  remove,
  setClock,
  step,
  tapOn,
} from '@test/actions';
import { sqlite } from '@test/standIns/sqlite';
import * as fc from 'fast-check';
import { shiftDay } from '@/domain/dates';
import { itemsOn, statusOn, tally } from '@/domain/history';
import { STARTER_KEYS } from '@/domain/records';
import { syncClock } from '@/state/core/clock';
import { resetStores } from '@/state/core/store';
import { deleteProduct, saveProduct } from './products';
import { changeStarter } from './starters';
import { moveStep } from './steps';

const ZONES = ['America/New_York', 'Europe/Berlin', 'Pacific/Auckland'];
const JUMPS = [-2557, -366, -9, -3, -1, 2, 11, 365, 1461];
const EDITS = 'add rename days rhythm pause move delete starter attach relabel discard'.split(' ');
const KINDS = [...EDITS, 'tick', 'tick', 'tickAll', 'tickAll', 'fly', 'jump', 'correct'];

const event = fc.record({
  kind: fc.noBias(fc.constantFrom(...KINDS)),
  n: fc.noBias(fc.nat(999)),
  activeDays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
});
const fortyDays = fc.array(fc.array(event, { minLength: 1, maxLength: 4 }), {
  minLength: 40,
  maxLength: 40,
});
const start = fc.constantFrom('2027-01-30', '2027-02-28', '2027-03-01', '2027-12-31', '2028-02-27');

const seen = new Set();
const today = () => syncClock().today;

/** What a day counts: its rows with their products and ticks, without the steps only offered. */
async function listOf(day) {
  return itemsOn(await history(day), day)
    .filter((item) => item.done || item.scheduled)
    .map(({ tickedAs, products, done, scheduled }) =>
      scheduled ? { tickedAs, products, done } : JSON.stringify([tickedAs, products]),
    )
    .sort((a, b) => (typeof a === 'string' ? a : '').localeCompare(typeof b === 'string' ? b : ''));
}

/** The days as they look once they have passed, whatever the clock says now. */
async function lookBack(days) {
  const now = Date.now();
  goTo('2040-01-01');
  const lists = await Promise.all(days.map(listOf));
  jest.setSystemTime(now);
  syncClock();
  return lists;
}

async function earlierDays(onboardedOn) {
  const days = Array.from({ length: 12 }, (_, ago) => shiftDay(today(), -ago - 1));
  const looks = {};
  // Until the onboarding day ends, the unticked days before it follow the routine.
  for (const day of today() === onboardedOn ? [] : days) {
    looks[day] = [statusOn(await history(day), day), await listOf(day)];
    seen.add(looks[day][0]);
  }
  return looks;
}

async function edit({ kind, n, activeDays }) {
  const name = names()[n % names().length];
  const { products } = sqlite.dump();
  const product = products[n % products.length];
  if (kind === 'add') return addStep(['Serum', 'Toner', `Step ${n}`][n % 3], { activeDays });
  if (kind === 'starter') return changeStarter('AM', STARTER_KEYS[n % 3]);
  if (kind === 'relabel') return product && saveProduct(productDraft(`Gel ${n}`, 'New'), product);
  if (kind === 'discard') return product && deleteProduct(product.id);
  if (!name) return undefined;
  const rhythm = { days: 2 + (n % 4), from: shiftDay(today(), n % 3) };
  return {
    rename: () => editStep(name, { name: ['Serum', 'Cleanse', `Name ${n}`][n % 3] }),
    days: () => editStep(name, { activeDays, rhythm: null }),
    rhythm: () => editStep(name, { rhythm }),
    pause: () => editStep(name, { paused: !step(name).paused }),
    move: () => moveStep('AM', step(name).id, (n % 5) - 2),
    delete: () => remove(name),
    attach: async () =>
      editStep(name, { productIds: [(await addProduct(`Oil ${n}`)) ?? product.id] }),
  }[kind]();
}

async function checkEdit(next, onboardedOn) {
  const ticks = sqlite.rows('SELECT stepId, date FROM completions');
  const target = step(names()[next.n % names().length]);
  const neverTicked = next.kind === 'delete' && !ticks.some((t) => t.stepId === target?.id);
  const ticked = [...new Set(ticks.map((tick) => tick.date))].filter((day) => day !== today());
  const look = async () => [await earlierDays(onboardedOn), await lookBack(ticked)];

  const before = await look();
  const outcome = await edit(next);
  // Only a duplicate name may refuse an edit.
  if (outcome) expect(outcome.ok || 'name' in outcome.problems).toBe(true);
  if (!neverTicked) expect(await look()).toEqual(before);
}

async function checkTicks({ kind, n }) {
  const day = shiftDay(today(), n % 2 ? 0 : -(n % 7));
  const chosen = (await items(day)).filter((item, i) =>
    kind === 'tick' ? i === n % 3 : !item.done,
  );
  for (const { stepId } of chosen) await tapOn(day, stepId);
  if (chosen.every((item) => item.done)) return;
  const shown = await listOf(day);
  expect(await lookBack([day])).toEqual([shown]);
  const [{ ticks }] = sqlite.rows(
    `SELECT count(*) AS ticks FROM completions WHERE date = '${day}'`,
  );
  expect(tally(await items(day))).toEqual({ done: ticks, total: shown.length });
  for (const { done, scheduled, paused } of await items(day)) {
    if (done && !scheduled) seen.add(paused ? 'paused extra' : 'extra');
  }
  if (day === today()) expect(statusOn(await history(day), day)).not.toBeNull();
}

test('whatever the clock says, a ticked day keeps its list, and no edit changes an earlier day', async () => {
  await fc.assert(
    fc.asyncProperty(start, fortyDays, async (onboardedOn, days) => {
      await sqlite.reset();
      globalThis.setTimeZone('Europe/Berlin');
      setClock(onboardedOn);
      resetStores();
      await begin();
      let error = 0;
      for (const [index, events] of days.entries()) {
        for (const next of events) {
          if (next.kind === 'jump') error = JUMPS[next.n % JUMPS.length];
          if (next.kind === 'correct') error = 0;
          if (next.kind === 'fly') globalThis.setTimeZone(ZONES[next.n % 3]);
          jest.setSystemTime(Date.parse(`${onboardedOn}T14:00Z`) + (index + error) * 864e5);
          if (next.kind.startsWith('tick')) await checkTicks(next);
          if (EDITS.includes(next.kind)) await checkEdit(next, onboardedOn);
        }
      }
    }),
    { seed: 20270104, numRuns: 6, endOnFailure: true },
  );
  expect(seen).toEqual(
    new Set([null, 'full', 'partial', 'none', 'unscheduled', 'extra', 'paused extra']),
  );
});
