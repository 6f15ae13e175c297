// The parts of an erase and of a restore that lie outside the database. Each is safe to repeat.
import { copy } from '@/copy';
import { read, write } from '@/db/connection';
import { readSettings, writeRestorePending } from '@/db/settings';
import { clearStagedBackup } from '@/device/backupFiles';
import { listFiles, moveFile, removeFolder } from '@/device/files';
import { logError } from '@/device/log';
import { tellNextScreen } from '@/state/core/toast';
import { sweepPhotos } from '@/state/records/photos';
import { cancelAllReminders } from '@/state/records/reminders';

/**
 * Empties `incoming`. The database alone knows whether those photos are its own. If it cannot say,
 * they are kept, but replace none. Photos that end up with no record are swept.
 */
export async function settleIncoming(): Promise<void> {
  const pending = (await read(readSettings).catch(() => null))?.restorePending;
  if (pending !== false) {
    const kept = new Set(pending ? [] : await listFiles('photos'));
    for (const name of await listFiles('incoming')) {
      if (!kept.has(name)) await moveFile('incoming', 'photos', name);
    }
  }
  if (pending) await write((sql) => writeRestorePending(sql, false));
  await removeFolder('incoming');
}

/** What an erase, or a backup that was being saved or checked, left behind. */
export async function clearLeftovers(): Promise<void> {
  await clearStagedBackup();
  await removeFolder('erasing');
  await settleIncoming();
}

/** For a journal that has not begun. If the user begins it first, the usual sweep does the rest. */
export async function finishErase(): Promise<void> {
  const parts = await Promise.allSettled([cancelAllReminders(), sweepPhotos(), clearLeftovers()]);
  const failure = parts.find((part) => part.status === 'rejected');
  if (failure) {
    logError(failure.reason);
    tellNextScreen(copy.erase.unfinished);
  }
}

export async function finishRestore(): Promise<void> {
  await settleIncoming().then(
    () => tellNextScreen(copy.restore.done),
    (error) => {
      logError(error);
      tellNextScreen(copy.restore.unfinished);
    },
  );
}
