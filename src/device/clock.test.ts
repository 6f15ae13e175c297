import { format } from '@/copy/format';
import { daysOf, isEditable, shiftDay, shiftMonth, weekdayOf, weeksOf } from '@/domain/dates';
import { localTime } from './clock';

function at(zone, instant) {
  globalThis.setTimeZone(zone);
  jest.setSystemTime(new Date(instant));
  return localTime();
}

test('20:25 on 2 January in New York is 2 January', () => {
  expect(at('America/New_York', '2027-01-03T01:25Z')).toEqual({
    today: '2027-01-02',
    hour: 20,
    zone: 'America/New_York',
  });
});

test('at 00:30 on 29 March in Berlin the window is 23 to 29 March', () => {
  const { today, hour } = at('Europe/Berlin', '2027-03-28T22:30Z');
  const window = daysOf('2027-03').filter((day) => isEditable(day, today));
  expect([hour, window[0], window.at(-1), window.length]).toEqual([
    0,
    '2027-03-23',
    '2027-03-29',
    7,
  ]);
});

// Each row is a Sunday on which the clocks change, with the instant at which it ends.
test.each([
  ['America/New_York', '2027-03-14', '2027-03-15T04:00Z'],
  ['America/New_York', '2027-11-07', '2027-11-08T05:00Z'],
  ['Europe/Berlin', '2027-03-28', '2027-03-28T22:00Z'],
  ['Europe/Berlin', '2027-10-31', '2027-10-31T23:00Z'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-04T12:00Z'],
  ['Pacific/Auckland', '2027-09-26', '2027-09-26T11:00Z'],
])('%s: dates step over the clock change of %s', (zone, sunday, midnight) => {
  const plus = (days) => new Date(Date.parse(sunday) + days * 864e5).toISOString().slice(0, 10);
  expect(at(zone, Date.parse(midnight) - 1)).toMatchObject({ today: sunday, hour: 23 });
  expect(at(zone, midnight)).toMatchObject({ today: plus(1), hour: 0 });
  for (let days = -7; days <= 7; days++) {
    expect([shiftDay(sunday, days), shiftDay(plus(days), -days)]).toEqual([plus(days), sunday]);
    expect(isEditable(plus(days), plus(1))).toBe(days >= -5 && days <= 1);
  }
  expect([weekdayOf(sunday), weekdayOf(plus(1))]).toEqual([7, 1]);
  expect(format.day(sunday)).toMatch(/^Sunday/);
});

test('months start on Monday, and page over years and leap days', () => {
  expect(weeksOf('2027-01')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
  expect([weeksOf('2027-02').length, weeksOf('2027-05').length]).toEqual([4, 6]);
  expect([shiftMonth('2027-01', -1), daysOf('2028-02').length]).toEqual(['2026-12', 29]);
});
