import { copy } from '@/copy';
import { logError } from '@/device/log';
import { InvalidInput, type Problems } from '@/domain/validation';
import { notify, withdraw, type ToastMessage } from './toast';

export type Outcome<T = unknown> = { ok: true; value: T } | { ok: false; problems: Problems };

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
    logError(error);
    notify(failure);
    return { ok: false, problems: {} };
  }
}
