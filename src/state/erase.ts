import { copy } from '@/copy';
import { withConnection, write } from '@/db/connection';
import { clearTables, compact, markErased } from '@/db/erase';
import { attempt } from './attempt';
import { confirmOwner } from './lock';
import { sweepPhotos } from './photos';
import { cancelAllReminders } from './reminders';
import { resetStores } from './store';
import { tellNextScreen } from './toast';

/**
 * The part of an erase that lies outside the tables. It is safe to repeat, also after the user has
 * begun again: photos with a record stay, and Today schedules the saved reminders afresh.
 */
export async function finishErase(): Promise<boolean> {
  const parts = await Promise.allSettled([
    cancelAllReminders(),
    sweepPhotos(),
    withConnection(compact),
  ]);
  if (parts.some((part) => part.status === 'rejected')) return false;
  return write(markErased).then(
    () => true,
    () => false,
  );
}

export async function eraseEverything(): Promise<void> {
  if (!(await confirmOwner()) || !(await attempt(() => write(clearTables))).ok) return;
  const finished = await finishErase();
  resetStores();
  if (!finished) tellNextScreen(copy.erase.unfinished);
}
