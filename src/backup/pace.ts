const SLICE_BYTES = 64 * 1024;
/** How long the work may keep the screen waiting. */
const TURN_MS = 30;

export class Cancelled extends Error {}

/** Hands over the bytes a slice at a time. Between slices, it lets the screen draw, and can stop. */
export type Pace = (
  bytes: Uint8Array,
  take: (slice: Uint8Array, last: boolean) => void,
) => Promise<void>;

export function paceUntil(signal: AbortSignal): Pace {
  let rested = performance.now();
  return async (bytes, take) => {
    let start = 0;
    do {
      if (signal.aborted) throw new Cancelled();
      take(bytes.subarray(start, (start += SLICE_BYTES)), start >= bytes.length);
      if (performance.now() - rested > TURN_MS) {
        await new Promise((resolve) => setTimeout(resolve));
        rested = performance.now();
      }
    } while (start < bytes.length);
  };
}
