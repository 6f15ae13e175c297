// Six weeks of a plan, checked through the screens against a model that shares no code with the app.
import { addProduct, addStep, begin, editStep, goTo, items, tapOn } from '@test/actions';
import {
  checklist,
  dayName,
  launch,
  openDay,
  press,
  routine,
  shows,
  stepCounts,
  tab,
} from '@test/screens';
import { pickDay } from '@/state/view/pickedDay';
import { tickAll } from '@/state/view/taps';

const DAYS = Array.from({ length: 42 }, (_, n) => n);
const SWAP = 20;
/** Berlin's clocks go forward on 28 March, which is day 27. */
const date = (n) => new Date(Date.UTC(2027, 2, 1 + n)).toISOString().slice(0, 10);

const [PAUSED, RESUMED, RENAMED] = [10, 17, 33];

const PLAN = {
  Cleanse: () => true,
  Moisturize: () => true,
  Retinoid: (n) => n % 2 === 0 && (n < PAUSED || n >= RESUMED),
  Exfoliant: (n) => n % 4 === 1,
  Mask: (n) => n % 4 === 3,
  Clay: (n) => n % 4 === 3,
};
const steps = (n) => Object.keys(PLAN).filter((name) => name !== (n < RENAMED ? 'Clay' : 'Mask'));
const due = (n) => steps(n).filter((name) => PLAN[name](n));
const others = (n) => steps(n).filter((name) => !PLAN[name](n));
const extras = (n) => (n % 7 === 6 ? others(n).slice(0, 1) : n % 11 === 1 ? others(n) : []);
const done = (n) => [
  ...(n % 9 === 4 ? [] : n % 5 === 2 ? due(n).slice(0, -1) : due(n)),
  ...extras(n),
];
const total = (n) => due(n).length + extras(n).length;
const status = (n) => (done(n).length === 0 ? 'no' : done(n).length < total(n) ? 'some' : 'all');
const product = (n) => (n < SWAP ? 'Day Cream · Acme' : 'Rich Balm');

test('every marker, count and Day detail is what the plan says', async () => {
  goTo(date(0));
  await begin('blank', 'basic');
  const use = async (...args) =>
    editStep('Moisturize', { productIds: [await addProduct(...args)] }, 'PM');
  await use('Day Cream', { brand: 'Acme' });
  await addStep('Retinoid', { rhythm: { days: 2, from: date(0) } }, 'PM');
  await addStep('Exfoliant', { rhythm: { days: 4, from: date(1) } }, 'PM');
  await addStep('Mask', { rhythm: { days: 4, from: date(3) } }, 'PM');

  for (const n of DAYS) {
    goTo(date(n), n % 3 ? '23:30' : '00:30');
    if (n === SWAP) await use('Rich Balm');
    if (n === PAUSED || n === RESUMED) await editStep('Retinoid', { paused: n === PAUSED }, 'PM');
    if (n === RENAMED) await editStep('Mask', { name: 'Clay' }, 'PM');
    pickDay('todayTab', null);
    if (status(n) === 'all') await tickAll({ view: 'todayTab', day: date(n), slot: 'PM' });
    for (const item of await items(date(n), 'PM')) {
      if (!item.done && done(n).includes(item.name)) await tapOn(date(n), item.stepId, 'PM');
    }
  }

  goTo('2027-04-11');
  await launch();
  await tab('Progress');
  await press('Steps this month');
  for (const month of ['2027-04', '2027-03']) {
    const days = DAYS.filter((n) => date(n).startsWith(month));
    for (const n of days)
      expect(dayName(date(n))).toMatch(new RegExp(`, ${status(n)} steps done$`));
    const full = days.filter((n) => status(n) === 'all').length;
    expect(shows(`Days with every step done this month: ${full}`)).toBe(true);
    const ticked = (name) => days.filter((n) => done(n).includes(name)).length;
    expect(stepCounts()).toEqual(
      Object.keys(PLAN)
        .filter((name) => days.some((n) => due(n).includes(name)))
        .map((name) => `${name} PM ${ticked(name)} day${ticked(name) === 1 ? '' : 's'}`),
    );
    if (month === '2027-04') await press('Previous month');
  }

  await openDay(date(0));
  for (const n of DAYS) {
    const paused = (name) => name === 'Retinoid' && n >= PAUSED && n < RESUMED;
    const tag = (name) => (extras(n).includes(name) ? 'Extra' : paused(name) && 'Paused');
    const label = (name) =>
      [name, 'PM', name === 'Moisturize' && product(n), tag(name)].filter(Boolean).join(', ');
    const opened = n >= DAYS.length - 7 && extras(n).length > 0;
    const checked = routine('PM').queryAllByRole('checkbox', { checked: true });
    expect(checklist('PM')).toEqual([...due(n), ...(opened ? others : extras)(n)].map(label));
    expect(checked.map((row) => row.props.accessibilityLabel)).toEqual(done(n).map(label));
    expect(shows(`${done(n).length} of ${total(n)} done`)).toBe(true);
    await press('Next day');
  }
});
