import { copy } from '@/copy';
import { InvalidInput, type Problems } from '@/domain/validation';
import { notify, type ToastMessage } from './toast';

export type Outcome<T = unknown> = { ok: true; value: T } | { ok: false; problems: Problems };

/** Runs a write action. Bad input comes back as problems, and any other failure shows a toast. */
export async function attempt<T>(
  action: () => Promise<T>,
  failure: ToastMessage = { text: copy.saveFailed },
): Promise<Outcome<T>> {
  try {
    return { ok: true, value: await action() };
  } catch (error) {
    if (error instanceof InvalidInput) return { ok: false, problems: error.problems };
    notify(failure.text, failure.detail);
    return { ok: false, problems: {} };
  }
}
