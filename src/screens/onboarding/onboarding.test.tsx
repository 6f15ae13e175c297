import {
  checklist,
  choose,
  find,
  get,
  launch,
  onboard,
  press,
  screen,
  settle,
  shows,
  toSummary,
} from '@test/screens';
import { sqlite } from '@test/standIns/sqlite';
import { fireEvent } from '@testing-library/react-native';
import * as welcome from './WelcomeScreen';

const AM = {
  Basic: ['Cleanse', 'Moisturize', 'Sunscreen'],
  Hydrating: ['Cleanse', 'Serum', 'Moisturize', 'Sunscreen'],
  Blank: [],
};
const PM = {
  Basic: ['Cleanse', 'Moisturize'],
  Hydrating: ['Cleanse', 'Serum', 'Moisturize'],
  Blank: [],
};

test.each(Object.keys(AM).flatMap((am) => Object.keys(PM).map((pm) => [am, pm])))(
  'AM %s with PM %s',
  async (am, pm) => {
    await toSummary(am, pm);
    expect([am, pm].map((name) => shows(new RegExp(`^${name} · `)))).toEqual([true, true]);
    await press('Finish');
    expect(checklist('AM')).toEqual(AM[am].map((name) => `${name}, AM`));
    expect(checklist('PM')).toEqual(PM[pm].map((name) => `${name}, PM`));
  },
);

test('the defaults reach Today in four taps', async () => {
  await launch();
  await press('Get started', 'Continue', 'Continue', 'Finish');
  expect([checklist('AM').length, checklist('PM').length]).toEqual([3, 2]);
});

test('the selected card opens, worded for its slot, and Back keeps the choices', async () => {
  await toSummary('Hydrating', 'Basic');
  await press('Back');
  expect(shows('Holds water in while you sleep.')).toBe(true);
  await choose('radio', /^Blank/);
  expect([shows('Holds water in while you sleep.'), shows(/^You begin with no steps/)]).toEqual([
    false,
    true,
  ]);
  await press('Back');
  expect(get('progressbar', 'Step 1 of 3')).toBeVisible();
  expect(get('radio', /^Hydrating/)).toBeChecked();
  await press('Continue');
  expect(get('radio', /^Blank/)).toBeChecked();
});

test('a double tap on Finish creates one set', async () => {
  await toSummary();
  const finish = get('button', 'Finish');
  fireEvent.press(finish);
  fireEvent.press(finish);
  await settle();
  expect([sqlite.dump().routines.length, sqlite.dump().steps.length]).toEqual([2, 3]);
});

test('closing the app midway leaves nothing behind', async () => {
  await launch();
  const empty = sqlite.dump();
  await toSummary('Hydrating');
  await launch();
  expect(sqlite.dump()).toEqual(empty);
  await press('Get started');
  expect(get('radio', /^Basic/)).toBeChecked();
});

test('a failed write keeps the choices on screen', async () => {
  await toSummary('Hydrating');
  sqlite.fail(/onboardedOn = /);
  await press('Finish');
  expect([shows(/^Couldn't save/), shows('Hydrating · 4 steps')]).toEqual([true, true]);
  sqlite.before = undefined;
  await press('Finish');
  expect(checklist('AM')).toHaveLength(4);
});

test('onboarding is never rendered again', async () => {
  await onboard();
  const rendered = jest.spyOn(welcome, 'WelcomeScreen');
  await launch();
  expect(rendered).not.toHaveBeenCalled();
  expect([find('button', 'Get started'), screen.getAllByRole('checkbox').length]).toEqual([
    null,
    3,
  ]);
});
