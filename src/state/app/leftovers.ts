// The parts of an erase and of a restore that lie outside the database. Each is safe to repeat.
import { copy } from '@/copy';
import { write } from '@/db/connection';
import { writeRestoreFinished } from '@/db/settings';
import { clearStagedBackup } from '@/device/backupFiles';
import { listFiles, moveFile, removeFolder } from '@/device/files';
import { logError } from '@/device/log';
import { tellNextScreen } from '@/state/core/toast';
import { sweepPhotos } from '@/state/records/photos';
import { cancelAllReminders } from '@/state/records/reminders';
import { useSettings } from '@/state/records/settings';

/** What an erase, or a backup that was being saved or checked, left behind. */
export async function clearLeftovers(): Promise<void> {
  await clearStagedBackup();
  await removeFolder('erasing');
  if (!useSettings.getState().restorePending) await removeFolder('incoming');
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

/** Moves in the photos of a restored database. The old ones have no record now, and are swept. */
export async function moveInPhotos(): Promise<void> {
  if (!useSettings.getState().restorePending) return;
  for (const name of await listFiles('incoming')) await moveFile('incoming', 'photos', name);
  await write(writeRestoreFinished);
  useSettings.setState({ restorePending: false });
}

export async function finishRestore(): Promise<void> {
  await moveInPhotos().then(
    () => tellNextScreen(copy.restore.done),
    (error) => {
      logError(error);
      tellNextScreen(copy.restore.unfinished);
    },
  );
}
