// A restore, from a backup or from what is left of a damaged journal.
import pLimit from 'p-limit';
import { Cancelled, paceUntil } from '@/backup/pace';
import { readBackup } from '@/backup/read';
import { Refusal, type RefusalCause } from '@/backup/refusal';
import { copy } from '@/copy';
import { DATABASE_NAME, withSpareDatabase } from '@/db/connection';
import { NewerFormat } from '@/db/migrations';
import { chooseOrigin, readRawDatabase } from '@/device/backupFiles';
import { isOutOfSpace } from '@/device/errors';
import { removeFolder } from '@/device/files';
import { logError } from '@/device/log';
import { createStore } from '@/state/core/store';
import { elaborate } from '@/state/core/toast';
import { mayRemind } from '@/state/records/reminders';
import { settleIncoming } from './leftovers';
import { prepareOffer, type Offer, type RestoreSource } from './restoreOffer';
import { photosIn, photosOnPhone } from './restorePhotos';
import { replaceJournal } from './start';

type RestoreFailure = RefusalCause | 'noSpace' | 'unreadable';

type Stage =
  | { stage: 'checking'; part: number }
  | { stage: 'refused'; cause: RestoreFailure }
  | { stage: 'ready'; offer: Offer; confirm: () => void };

const BEGINNING: Stage = { stage: 'checking', part: 0 };

export const useRestore = createStore<{ now: Stage }>(() => ({ now: BEGINNING }));

/** Keeps a source open for as long as `check` takes. */
type Lender = (
  check: (source: RestoreSource) => Promise<Offer>,
  signal: AbortSignal,
) => Promise<Offer>;

/** Restores take turns, because they share the incoming folder. */
const inTurn = pLimit(1);
let latest = new AbortController();

function causeOf(error: unknown): RestoreFailure {
  if (error instanceof Refusal) return error.reason;
  if (error instanceof NewerFormat) return 'newer';
  logError(error);
  return isOutOfSpace(error) ? 'noSpace' : 'unreadable';
}

function confirmation(offer: Offer, signal: AbortSignal): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const confirm = async (): Promise<void> => resolve(offer.reminds && (await mayRemind()));
    signal.addEventListener('abort', () => reject(new Cancelled()));
    show({ stage: 'ready', offer, confirm }, signal);
  });
}

function show(now: Stage, signal: AbortSignal): void {
  if (signal.aborted) throw new Cancelled();
  useRestore.setState({ now });
}

/**
 * The whole of one restore. Nothing of the journal changes until one transaction swaps in a database
 * that is marked as having photos to move in. A start that finds the mark finishes the move.
 */
async function restore(lend: Lender, signal: AbortSignal): Promise<void> {
  await settleIncoming();
  await withSpareDatabase(async (sql, install) => {
    const onProgress = (part: number): void => show({ stage: 'checking', part }, signal);
    let offer: Offer;
    try {
      offer = await lend((source) => prepareOffer(source, sql, onProgress), signal);
      await confirmation(offer, signal);
    } catch (error) {
      await removeFolder('incoming').catch(logError);
      throw error;
    }
    await replaceJournal(install, copy.restore.failed);
    if (offer.lockLost) elaborate(copy.restore.done, copy.restore.lockLost);
  });
}

export function abandonRestore(): void {
  latest.abort();
}

function begin(lend: Lender): void {
  abandonRestore();
  const { signal } = (latest = new AbortController());
  show(BEGINNING, signal);
  inTurn(() => restore(lend, signal)).catch((error) => {
    if (!signal.aborted) show({ stage: 'refused', cause: causeOf(error) }, signal);
  });
}

/** Asks for a file and begins to check it. False if none was chosen. */
export async function chooseBackup(): Promise<boolean> {
  const origin = await chooseOrigin();
  if (!origin) return false;
  begin((check, signal) =>
    origin(async (file) => {
      const backup = await readBackup(file, paceUntil(signal));
      return check({ ...backup, photos: photosIn(backup) });
    }),
  );
  return true;
}

/** Begins to check the journal's own file. */
export async function beginRepair(): Promise<boolean> {
  begin(async (check) => {
    const database = await readRawDatabase(DATABASE_NAME);
    return check({ savedOn: null, database, photos: await photosOnPhone() });
  });
  return true;
}
