import { create } from 'zustand';
import { openDatabase, read } from '@/db/connection';
import { Damaged, isDamage } from '@/db/damage';
import { migrate, NewerFormat } from '@/db/migrations';
import { readReminders } from '@/db/reminders';
import { readLockEnabled, readSettings } from '@/db/settings';
import { listFiles } from '@/device/files';
import { hasPasscode } from '@/device/lock';
import { logError } from '@/device/log';
import { claimJournal, isOpenElsewhere } from '@/device/system';
import { monthOf } from '@/domain/dates';
import { reportFailure } from '@/state/core/attempt';
import { syncClock } from '@/state/core/clock';
import { queryClient } from '@/state/core/queries';
import { resetStores } from '@/state/core/store';
import { monthRead } from '@/state/records/history';
import { useReminders } from '@/state/records/reminders';
import { readRoutines, useRoutines } from '@/state/records/routines';
import { useSettings } from '@/state/records/settings';
import { finishErase, finishRestore } from './leftovers';

export type Trouble = 'broken' | 'damaged' | 'newer' | 'elsewhere';

interface Start {
  /** `replacing`: the journal is being erased or restored, and no screen may use it. */
  phase: 'opening' | 'replacing' | 'ready' | Trouble;
  /** Counts the openings. No screen outlives the one that it was made for. */
  opening: number;
}

export const useStart = create<Start>(() => ({ phase: 'opening', opening: 0 }));

/** Photos beside an empty database mean that it was lost. A new one would have them swept away. */
async function refuseIfLost(): Promise<void> {
  const [photos, erasing] = await Promise.all([listFiles('photos'), listFiles('erasing')]);
  if (photos.length > 0 && erasing.length === 0) throw new Damaged('The database is empty');
}

async function load(): Promise<void> {
  const { today } = syncClock();
  await openDatabase((sql) => migrate(sql, today, refuseIfLost));
  const [[{ restorePending, ...settings }, reminders, routines]] = await Promise.all([
    read((sql) => Promise.all([readSettings(sql), readReminders(sql), readRoutines(sql)])),
    queryClient.fetchQuery(monthRead(monthOf(today))),
  ]);
  useSettings.setState(settings);
  useReminders.setState(reminders);
  useRoutines.setState(routines);
  if (restorePending) await finishRestore();
  if (!settings.onboardedOn) await finishErase();
}

async function diagnose(error: unknown): Promise<Trouble> {
  if (await isOpenElsewhere(error)) return 'elsewhere';
  if (error instanceof NewerFormat) return 'newer';
  logError(error);
  // A lock whose setting cannot be read may well have been on.
  const lockEnabled = await read(readLockEnabled).catch(() => hasPasscode().catch(() => true));
  useSettings.setState({ lockEnabled });
  return isDamage(error) ? 'damaged' : 'broken';
}

/** A lock that is only presumed does not count. */
export async function isLockKnownToBeOn(): Promise<boolean> {
  if (useStart.getState().phase === 'ready') return useSettings.getState().lockEnabled;
  return read(readLockEnabled).catch(() => false);
}

/** Opens the database and reads what the first screen needs. A failure never resets anything. */
export async function openApp(meanwhile: Start['phase'] = 'opening'): Promise<void> {
  useStart.setState({ phase: meanwhile });
  const phase = await load().then(() => 'ready' as const, diagnose);
  if (phase !== 'elsewhere') claimJournal();
  useStart.setState(({ opening }) => ({ phase, opening: opening + 1 }));
}

/**
 * Takes every screen down while the journal's files change, and then opens whatever is there, as a
 * cold start would.
 */
export async function replaceJournal(change: () => Promise<void>, ifFailed: string): Promise<void> {
  useStart.setState({ phase: 'replacing' });
  const [outcome] = await Promise.allSettled([change()]);
  const { theme, lockEnabled } = useSettings.getState();
  resetStores();
  useSettings.setState({ theme, lockEnabled });
  if (outcome.status === 'rejected') reportFailure(outcome.reason, { text: ifFailed }, true);
  await openApp('replacing');
}
