import { shouldLock } from './absence';

test.each([
  ['exactly 60 s', 60_000, 60_000, false],
  ['61 s asleep', 61_000, 0, true],
  ['the clock set back a moment', -1, 0, true],
  ['40 s, with the clock set back by 30', 10_000, 40_000, true],
  ['30 s, with a network correction', 29_500, 30_000, false],
])('away for %s', (_name, wall, steady, locks) => {
  expect(shouldLock({ wall: 0, steady: 0 }, { wall, steady })).toBe(locks);
});
