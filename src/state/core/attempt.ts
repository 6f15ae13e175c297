import { copy } from '@/copy';
import { isDamage } from '@/db/damage';
import { isOutOfSpace, isRefusedWrite } from '@/device/errors';
import { logError } from '@/device/log';
import { InvalidInput, type Problems } from '@/domain/validation';
import { notify, withdraw, type ToastMessage } from './toast';

export type Outcome<T = unknown> = { ok: true; value: T } | { ok: false; problems: Problems };

function adviceFor(error: unknown): string | undefined {
  if (isOutOfSpace(error)) return copy.outOfSpace;
  if (isDamage(error)) return `${copy.damaged} ${copy.damagedHint}`;
  return isRefusedWrite(error) ? copy.maybeOutOfSpace : undefined;
}

/** Tells the user, with the cause where it is one that they can act on. */
export function reportFailure(
  error: unknown,
  failure: ToastMessage,
  forNextScreen?: boolean,
): void {
  logError(error);
  notify({ ...failure, detail: adviceFor(error) ?? failure.detail }, forNextScreen);
}

/**
 * Runs a write action. Bad input comes back as problems. Any other failure shows a toast, which
 * goes when the same thing is tried again.
 */
export async function attempt<T>(
  action: () => Promise<T>,
  failure: ToastMessage = { text: copy.saveFailed },
): Promise<Outcome<T>> {
  withdraw(failure.cause ?? failure.text);
  try {
    return { ok: true, value: await action() };
  } catch (error) {
    if (error instanceof InvalidInput) return { ok: false, problems: error.problems };
    reportFailure(error, failure);
    return { ok: false, problems: {} };
  }
}
