import { addStep, begin, editStep, goTo, jan, remove, setClock, tapAll } from '@test/actions';
import {
  checklist,
  dayName,
  find,
  get,
  launch,
  onboard,
  openDay,
  press,
  routine,
  run,
  settle,
  shows,
  tab,
  tick,
} from '@test/screens';
import { sqlite } from '@test/standIns/sqlite';
import { fireEvent } from '@testing-library/react-native';
import { impactAsync, notificationAsync } from 'expo-haptics';
import * as line from '@/components/checklist/StepLine';
import * as text from '@/components/Text';
import { logError } from '@/device/log';
import * as lists from '@/domain/checklist';
import * as month from '@/domain/month';

const ticks = () =>
  sqlite.rows('SELECT * FROM completions').map((row) => `${row.date} ${row.stepNameSnapshot}`);

afterEach(() => jest.restoreAllMocks());

test('check 1: a fresh install with AM Basic and PM Blank', async () => {
  await onboard('Basic', 'Blank');
  expect(checklist('AM')).toEqual(['Cleanse, AM', 'Moisturize, AM', 'Sunscreen, AM']);
  expect(routine('PM').getByText('No steps yet')).toBeVisible();
});

test('check 2: a tick survives a relaunch, and the day is partial', async () => {
  await onboard();
  await tick('Cleanse, AM');
  expect(shows('1 of 3 done')).toBe(true);
  await launch();
  expect(get('checkbox', 'Cleanse, AM')).toBeChecked();
  await tab('Progress');
  expect(dayName(jan(4))).toMatch(/, some steps done$/);
});

test('check 3: every AM and PM step makes a full day', async () => {
  await onboard('Basic', 'Basic');
  await tick(...checklist('AM'));
  await tab('Progress');
  expect(shows('Days with every step done this month: 0')).toBe(true);
  await tab('Today');
  await tick(...checklist('PM'));
  await tab('Progress');
  expect(dayName(jan(4))).toMatch(/, all steps done$/);
  expect(shows('Days with every step done this month: 1')).toBe(true);
  await press('Previous month');
  expect(shows('Days with every step done this month: 0')).toBe(true);
});

test('the previous month shows with its markers, without waiting for the database', async () => {
  await onboard();
  await tick(...checklist('AM'));
  setClock('2027-02-10');
  await launch();
  await tab('Progress');
  sqlite.before = () => new Promise((resolve) => setTimeout(resolve, 1000));
  await press('Previous month');
  expect(dayName(jan(4))).toMatch(/, all steps done$/);
  expect(shows('Days with every step done this month: 1')).toBe(true);
  await settle(10_000);
});

test('check 6: 6 days ago can be ticked, and 7 or 8 days ago cannot', async () => {
  await onboard();
  await press(...Array(6).fill('Previous day'));
  await tick('Cleanse, AM');
  for (let ago = 7; ago <= 8; ago++) {
    await press('Previous day');
    await tick('Cleanse, AM');
    expect(get('checkbox', 'Cleanse, AM')).toBeDisabled();
    expect(shows('Only the last 7 days can be changed.')).toBe(true);
  }
  expect(ticks()).toEqual(['2026-12-29 Cleanse']);
  await press('Back to today');
  expect(get('button', 'Next day')).toBeDisabled();
});

test('a tick shows before it is saved, and rapid taps end as the screen shows', async () => {
  await onboard();
  const release = sqlite.hold();
  await tick(...Array(5).fill('Cleanse, AM'), 'Sunscreen, AM', 'Sunscreen, AM');
  expect([shows('1 of 3 done'), ticks()]).toEqual([true, []]);
  await run(release);
  expect([shows('1 of 3 done'), ticks()]).toEqual([true, ['2027-01-04 Cleanse']]);
});

test.each(['AM', 'PM'])(
  'an %s tick shows at once, and at every stage of its save',
  async (slot) => {
    await onboard('Basic', 'Basic');
    const rows = jest.spyOn(line, 'StepLine');
    const held = [];
    sqlite.before = () => new Promise((resolve) => held.push(resolve));
    await tick(`Cleanse, ${slot}`);
    do expect(get('checkbox', `Cleanse, ${slot}`)).toBeChecked();
    while (held.length > 0 && !(await run(held.shift())));
    expect([ticks().length, rows.mock.calls.every(([props]) => props.done)]).toEqual([1, true]);
  },
);

test('a tick goes back with a toast, even if the day cannot be read again', async () => {
  await onboard();
  sqlite.fail(/./);
  await tick('Cleanse, AM');
  expect(get('checkbox', 'Cleanse, AM')).not.toBeChecked();
  expect(shows(/^Couldn't save that tick/)).toBe(true);
});

test("a tick redraws only its row and its section's count", async () => {
  const rows = jest.spyOn(line, 'StepLine');
  const texts = jest.spyOn(text, 'Text');
  await onboard('Hydrating', 'Hydrating');
  await tick('Cleanse, AM');
  await tab('Progress');
  await tab('Today');
  rows.mockClear();
  texts.mockClear();
  await tick('Serum, AM');
  expect(rows.mock.calls.map(([props]) => props.name)).toEqual(['Serum']);
  expect(texts.mock.calls.map(([props]) => props.children)).toEqual(['2 of 4 done', 2, 'Serum']);
});

test('a tick works out its own routine once, and the other not at all', async () => {
  await onboard('Basic', 'Basic');
  await tick('Cleanse, AM');
  const workedOut = jest.spyOn(lists, 'checklistOn');
  await tick('Moisturize, AM');
  expect(workedOut.mock.calls.map(([, , slot]) => slot)).toEqual(['AM']);
});

test('a tick reads nothing, builds no formatter, and leaves the hidden calendar alone', async () => {
  await onboard();
  await tab('Progress');
  await tab('Today');
  const grids = jest.spyOn(month, 'markersOf');
  const formatters = jest.spyOn(Intl, 'DateTimeFormat');
  const statements = [];
  sqlite.before = (source) => void statements.push(source.split(' ')[0]);
  await tick('Cleanse, AM');
  expect(statements).toEqual(['BEGIN', 'INSERT', 'INSERT', 'COMMIT']);
  expect([formatters.mock.calls, grids.mock.calls]).toEqual([[], []]);
  formatters.mockRestore();
  fireEvent.press(get('tab', 'Progress'));
  expect(dayName(jan(4))).toMatch(/, some steps done$/);
  await settle();
});

test('a tick has a light haptic, and finishing a routine a success one', async () => {
  await onboard();
  jest.clearAllMocks();
  await tick(...checklist('AM'));
  expect([impactAsync.mock.calls.length, notificationAsync.mock.calls.length]).toEqual([2, 1]);
});

describe.each(['America/New_York', 'Europe/Berlin', 'Pacific/Auckland'])('in %s', (zone) => {
  beforeEach(async () => {
    globalThis.setTimeZone(zone);
    setClock(jan(31), '23:58');
    await onboard();
    await tick('Cleanse, AM');
  });

  test('Today moves on at midnight', async () => {
    await settle(2 * 60_000);
    expect([shows(/February 1|1 February/), shows('0 of 3 done')]).toEqual([true, true]);
  });

  test('a tap on a screen that still shows yesterday ticks the new day', async () => {
    setClock('2027-02-01', '00:01');
    await tick('Cleanse, AM');
    expect(ticks()).toEqual(['2027-01-31 Cleanse', '2027-02-01 Cleanse']);
    expect(get('checkbox', 'Cleanse, AM')).toBeChecked();
  });
});

test('a tick that reports a failure is read again', async () => {
  await onboard();
  sqlite.before = (source) => {
    if (source !== 'COMMIT') return;
    sqlite.rows('COMMIT; BEGIN');
    throw new Error('The answer was lost');
  };
  await tick('Cleanse, AM');
  expect([ticks(), shows('1 of 3 done')]).toEqual([['2027-01-04 Cleanse'], true]);
  expect(logError).toHaveBeenCalledWith(new Error('The answer was lost'));
});

test('a routine with no step on this weekday says "Nothing scheduled"', async () => {
  await begin('blank', 'basic');
  for (const name of ['Cleanse', 'Moisturize']) await editStep(name, { activeDays: [2] }, 'PM');
  await launch();
  expect(routine('PM').getByText('Nothing scheduled')).toBeVisible();
});

test('a step deleted today leaves Today and stays in Day detail, where a slip can be undone', async () => {
  await begin();
  await tapAll(jan(4));
  await editStep('Cleanse', { name: 'Wash' });
  await remove('Sunscreen');
  await launch();
  expect([checklist('AM'), shows('2 of 2 done')]).toEqual([['Wash, AM', 'Moisturize, AM'], true]);
  await tab('Progress');
  await openDay(jan(4));
  expect([checklist('AM'), shows('3 of 3 done')]).toEqual([
    ['Cleanse, AM', 'Moisturize, AM', 'Sunscreen, AM, Extra'],
    true,
  ]);
  await tick('Sunscreen, AM, Extra');
  expect(ticks()).toHaveLength(2);
  await tick('Sunscreen, AM');
  expect(ticks()).toHaveLength(3);
});

test('Day detail is read-only for future and old days', async () => {
  await begin();
  goTo(jan(20));
  await launch();
  await tab('Progress');
  for (const day of [jan(21), jan(13)]) {
    await openDay(day);
    expect(get('checkbox', 'Cleanse, AM')).toBeDisabled();
    await press('Back');
  }
});

describe('Tick all', () => {
  beforeEach(async () => {
    await begin('basic', 'basic');
    goTo(jan(5));
    await addStep('Toner');
    await launch();
  });

  test('ticks the scheduled steps in one transaction, and Undo puts back what was there', async () => {
    await press('Previous day');
    await tick('Moisturize, AM');
    const before = sqlite.dump();
    const statements = [];
    sqlite.before = (source) => void statements.push(source);
    await press('Tick all, AM');
    expect(ticks().sort()).toEqual(
      ['Cleanse', 'Moisturize', 'Sunscreen'].map((name) => `${jan(4)} ${name}`),
    );
    expect(statements.filter((source) => source === 'COMMIT')).toHaveLength(1);
    expect([find('button', 'Tick all, AM'), shows('AM routine: 2 steps ticked')]).toEqual([
      null,
      true,
    ]);
    await press('Undo');
    expect([sqlite.dump(), shows('1 of 3 done'), find('button', 'Undo')]).toEqual([
      before,
      true,
      null,
    ]);
  });

  test('offers no Undo on a day that was opened while it was saved', async () => {
    const release = sqlite.hold();
    await press('Tick all, PM', 'Previous day');
    await run(release);
    expect([ticks().length, find('button', 'Undo')]).toEqual([2, null]);
  });

  test('is for days that can be changed, and its Undo stays with its day', async () => {
    await press('Tick all, PM', 'Previous day');
    expect(find('button', 'Undo')).toBeNull();
    await press(...Array(6).fill('Previous day'));
    expect(find('button', 'Tick all, AM')).toBeNull();
  });
});
