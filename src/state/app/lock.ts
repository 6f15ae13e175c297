import { useEffect } from 'react';
import { copy } from '@/copy';
import { write } from '@/db/connection';
import { writeLockEnabled } from '@/db/settings';
import { NeedsPhone } from '@/device/errors';
import { askForProof, coverAppSwitcher, type Proof } from '@/device/lock';
import { logError } from '@/device/log';
import { attempt } from '@/state/core/attempt';
import { createStore } from '@/state/core/store';
import { notify, tellNextScreen, withdraw } from '@/state/core/toast';
import { useSettings } from '@/state/records/settings';

interface Lock {
  locked: boolean;
  /** In the background. */
  away: boolean;
  /** A prompt was shown since the app locked, so the next one waits for "Unlock". */
  prompted: boolean;
  passcodeGone: boolean;
}

export const useLock = createStore<Lock>(() => ({
  locked: true,
  away: false,
  prompted: false,
  passcodeGone: false,
}));

type Answer = Proof | 'needsPhone';

const CAUSE = 'lock';

let prompt: Promise<Answer> | null = null;

/** One prompt at a time: callers that overlap share it. */
function ask(): Promise<Answer> {
  withdraw(CAUSE);
  prompt ??= askForProof()
    .catch((error): Answer => {
      if (error instanceof NeedsPhone) return 'needsPhone';
      logError(error);
      return 'refused';
    })
    .finally(() => {
      prompt = null;
    });
  return prompt;
}

/** A prompt whose window is gone will never be answered. */
function forgetPrompt(): void {
  prompt = null;
}

/** With no passcode left there is nothing to ask for, so the journal opens and says so. */
export async function unlock(): Promise<boolean> {
  useLock.setState({ prompted: true });
  const answer = await ask();
  if (answer !== 'confirmed' && answer !== 'noPasscode') return false;
  const passcodeGone = answer === 'noPasscode';
  if (passcodeGone && useLock.getState().locked) tellNextScreen(copy.lock.passcodeGone);
  useLock.setState({ locked: false, passcodeGone });
  return true;
}

export function returnToApp(lock: boolean): void {
  useLock.setState(({ locked }) =>
    lock && !locked ? { away: false, locked: true, prompted: false } : { away: false },
  );
}

/** With the lock on, asks for authentication even if the journal is open. */
export async function confirmOwner(): Promise<boolean> {
  const confirmed = !useSettings.getState().lockEnabled || (await unlock());
  if (!confirmed) notify({ text: copy.lock.notConfirmed, cause: CAUSE });
  return confirmed;
}

async function mayLock(): Promise<boolean> {
  const answer = await ask();
  if (answer === 'confirmed') return true;
  const { needsPasscode, needsPhone, notConfirmed } = copy.lock;
  notify({
    text: { noPasscode: needsPasscode, needsPhone, refused: notConfirmed }[answer],
    cause: CAUSE,
  });
  return false;
}

export async function setLockEnabled(lockEnabled: boolean): Promise<void> {
  if (!(await (lockEnabled ? mayLock() : confirmOwner()))) return;
  await attempt(async () => {
    await write((sql) => writeLockEnabled(sql, lockEnabled));
    useLock.setState({ locked: false, passcodeGone: false });
    useSettings.setState({ lockEnabled });
  });
}

/** Whether saved notes, photos and history may be seen, only be mounted, or neither. */
export function useJournalAccess(): 'open' | 'hidden' | 'locked' {
  const enabled = useSettings((state) => state.lockEnabled);
  return useLock(({ locked, away }) => {
    if (!enabled) return 'open';
    return locked ? 'locked' : away ? 'hidden' : 'open';
  });
}

/** For the app's root, which Android mounts again in a new window when it rebuilds the activity. */
export function useGuardedWindow(): void {
  const enabled = useSettings((state) => state.lockEnabled);
  useEffect(() => forgetPrompt(), []);
  useEffect(() => void coverAppSwitcher(enabled).catch(logError), [enabled]);
}
