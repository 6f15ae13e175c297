import { copy } from '@/copy';
import { removeDatabase } from '@/db/connection';
import { removeFolder, writeFile } from '@/device/files';
import { logError } from '@/device/log';
import { replaceJournal } from './start';

/**
 * Removes files rather than rows, so it works on a damaged database and on a full disk. The journal
 * is gone when the database is. Opening a journal that has not begun clears whatever else is left.
 */
export async function eraseEverything(): Promise<void> {
  await replaceJournal(async () => {
    await writeFile('erasing', 'mark', '').catch(logError);
    await removeDatabase();
    // Before the new database, which needs room.
    await removeFolder('photos').catch(logError);
  }, copy.erase.failed);
}
