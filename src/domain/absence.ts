const LOCK_AFTER_MS = 60_000;
const FRESH_VISIT_AFTER_MS = 5 * 60_000;
const UNATTENDED_AFTER_MS = 30 * 60_000;
/** Network time corrections move the wall clock a little. */
const DRIFT_MS = 2_000;

/** Two clocks, in ms: the wall clock can be set, and the steady one stops while the phone sleeps. */
export interface Instant {
  wall: number;
  steady: number;
}

function elapsed(left: Instant, back: Instant): number {
  return Math.max(back.wall - left.wall, back.steady - left.steady);
}

export function shouldLock(left: Instant, back: Instant): boolean {
  const wall = back.wall - left.wall;
  const setBack = wall < 0 || wall < back.steady - left.steady - DRIFT_MS;
  return setBack || elapsed(left, back) > LOCK_AFTER_MS;
}

/** Away for so long that Today should open as if the app had just started. */
export function isFreshVisit(left: Instant, back: Instant): boolean {
  return elapsed(left, back) >= FRESH_VISIT_AFTER_MS;
}

/** Untouched for so long that an earlier day on screen is no longer the one that is meant. */
export function isUnattended(touched: Instant, now: Instant): boolean {
  return elapsed(touched, now) >= UNATTENDED_AFTER_MS;
}
