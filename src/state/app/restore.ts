import pLimit from 'p-limit';
import { readBackup } from '@/backup/layout';
import { Cancelled, paceUntil } from '@/backup/pace';
import { Refusal, type RefusalCause } from '@/backup/refusal';
import { copy } from '@/copy';
import { isDamage } from '@/db/damage';
import { openIncoming, type Holdings, type IncomingDatabase } from '@/db/incoming';
import { NewerFormat } from '@/db/migrations';
import { chooseOrigin } from '@/device/backupFiles';
import type { Origin } from '@/device/backupPlaces';
import { isOutOfSpace } from '@/device/errors';
import { removeFolder, writeFile } from '@/device/files';
import { logError } from '@/device/log';
import type { Day } from '@/domain/records';
import { syncClock } from '@/state/core/clock';
import { createStore } from '@/state/core/store';
import { mayRemind } from '@/state/records/reminders';
import { useSettings } from '@/state/records/settings';
import { clearLeftovers, moveInPhotos } from './leftovers';
import { confirmOwner } from './lock';
import { replaceJournal } from './start';

export type RestoreFailure = RefusalCause | 'noSpace' | 'unreadable';

type Restore =
  | { stage: 'checking'; part: number }
  | { stage: 'refused'; cause: RestoreFailure }
  | { stage: 'ready'; savedOn: Day; holdings: Holdings };

export const useRestore = createStore<{ now: Restore }>(() => ({
  now: { stage: 'checking', part: 0 },
}));

/** Checking, discarding and installing take turns, because they share the incoming folder. */
const inTurn = pLimit(1);
let checking = new AbortController();
let incoming: IncomingDatabase | undefined;

function causeOf(error: unknown): RestoreFailure {
  if (error instanceof Refusal) return error.reason;
  if (error instanceof NewerFormat) return 'newer';
  if (isDamage(error)) return 'damaged';
  logError(error);
  return isOutOfSpace(error) ? 'noSpace' : 'unreadable';
}

async function closeIncoming(): Promise<void> {
  const open = incoming;
  incoming = undefined;
  await open?.close();
}

async function discard(): Promise<void> {
  await closeIncoming();
  await clearLeftovers();
}

/** Unpacks the photos beside the journal's own, and changes nothing of the journal. */
async function check(origin: Origin, signal: AbortSignal): Promise<void> {
  const show = (now: Restore): void => {
    if (!signal.aborted) useRestore.setState({ now });
  };
  try {
    await closeIncoming();
    await moveInPhotos();
    await removeFolder('incoming');
    await origin(async (source) => {
      const { savedOn, database, photoNames, readPhoto } = await readBackup(
        source,
        paceUntil(signal),
      );
      const { holdings } = (incoming = await openIncoming(database, syncClock().today));
      for (const [index, name] of photoNames.entries()) {
        show({ stage: 'checking', part: index / photoNames.length });
        await writeFile('incoming', name, await readPhoto(name));
      }
      show({ stage: 'ready', savedOn, holdings });
    });
  } catch (error) {
    await discard().catch(logError);
    if (!(error instanceof Cancelled)) show({ stage: 'refused', cause: causeOf(error) });
  }
}

/** Asks for a file and begins to check it. False if none was chosen. */
export async function chooseBackup(): Promise<boolean> {
  const origin = (await confirmOwner()) && (await chooseOrigin());
  if (!origin) return false;
  checking.abort();
  const { signal } = (checking = new AbortController());
  useRestore.setState({ now: { stage: 'checking', part: 0 } });
  void inTurn(() => check(origin, signal));
  return true;
}

export function abandonRestore(): void {
  checking.abort();
  // Once a backup is installed, its photos are the journal's.
  inTurn(() => incoming && discard()).catch(logError);
}

/**
 * One transaction swaps the database, and marks the photos as still to move in. A start that finds
 * the mark finishes the move, so a kill leaves one journal or the other.
 */
export async function installBackup(): Promise<void> {
  const { now } = useRestore.getState();
  if (now.stage !== 'ready') return;
  // Reminders that cannot be scheduled are switched off once Today is on screen.
  if (now.holdings.reminders > 0) await mayRemind();
  await inTurn(async () => {
    const database = incoming;
    if (!database) return;
    const { lockEnabled } = useSettings.getState();
    const settings = { lockEnabled, backupSavedOn: now.savedOn };
    await replaceJournal(() => database.install(settings), copy.restore.failed);
    await closeIncoming().catch(logError);
  });
}
