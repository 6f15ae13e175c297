const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 24;

export interface Press {
  control: string;
  /** In ms. */
  at: number;
  x: number;
  y: number;
}

/** The second half of a double tap, on a control that has only just arrived under the finger. */
export function isStray(press: Press, last: Press): boolean {
  const since = press.at - last.at;
  return (
    press.control !== last.control &&
    since >= 0 &&
    since < DOUBLE_TAP_MS &&
    Math.hypot(press.x - last.x, press.y - last.y) <= DOUBLE_TAP_DISTANCE
  );
}
