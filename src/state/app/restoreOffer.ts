import { Refusal } from '@/backup/refusal';
import { read } from '@/db/connection';
import { readHoldings } from '@/db/holdings';
import { rebuild } from '@/db/rebuild';
import { readReminders } from '@/db/reminders';
import {
  readLockEnabled,
  writeBackupSavedOn,
  writeLockEnabled,
  writeRestorePending,
} from '@/db/settings';
import type { Sql } from '@/db/sql';
import { listFiles } from '@/device/files';
import { hasPasscode } from '@/device/lock';
import type { Holdings, JournalPart } from '@/domain/holdings';
import type { PhotoGaps } from '@/domain/photos';
import type { Day } from '@/domain/records';
import { syncClock } from '@/state/core/clock';
import { gatherPhotos, type PhotoSource } from './restorePhotos';
import { isLockKnownToBeOn } from './start';

export interface RestoreSource {
  savedOn: Day | null;
  database: Uint8Array;
  photos: PhotoSource;
}

/** What the user is asked to confirm. */
export interface Offer {
  savedOn: Day | null;
  holds: Holdings;
  lost: JournalPart[];
  gaps: PhotoGaps;
  reminds: boolean;
  /** The lock would be on, but this device cannot lock. */
  lockLost: boolean;
  /** Null if this phone's journal cannot be read. */
  replaces: Holdings | null;
}

/** Builds the restored journal in the empty database `sql`, and says what it comes to. */
export async function prepareOffer(
  { savedOn, database, photos }: RestoreSource,
  sql: Sql,
  onProgress: (part: number) => void,
): Promise<Offer> {
  const { today } = syncClock();
  const lost = await rebuild(sql, database, today);
  const strayDay = lost.includes('photos') ? (savedOn ?? today) : null;
  const { brought, gaps } = await gatherPhotos(photos, sql, strayDay, onProgress);
  const holds = await readHoldings(sql, brought);
  if (!holds.upTo) throw new Refusal('damaged');

  const locked = (await readLockEnabled(sql)) || (await isLockKnownToBeOn());
  const lockLost = locked && !(await hasPasscode());
  await writeLockEnabled(sql, locked && !lockLost);
  if (savedOn) await writeBackupSavedOn(sql, savedOn);
  await writeRestorePending(sql, true);

  const reminds = Object.values(await readReminders(sql)).some(({ enabled }) => enabled);
  const files = await listFiles('photos');
  const replaces = await read((inUse) => readHoldings(inUse, files)).catch(() => null);
  return { savedOn, holds, lost, gaps, reminds, lockLost, replaces };
}
