import { copy } from '@/copy';
import { write } from '@/db/connection';
import { writeLockEnabled } from '@/db/settings';
import { NeedsPhone } from '@/device/errors';
import { askForProof, type Proof } from '@/device/lock';
import { attempt } from './attempt';
import { useSettings } from './settings';
import { createStore } from './store';
import { notify } from './toast';

interface Lock {
  locked: boolean;
  /** In the background. Content is taken down then, so that no frame of it shows on return. */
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

let prompt: Promise<Answer> | null = null;

/** One prompt at a time: callers that overlap share it. */
function ask(): Promise<Answer> {
  prompt ??= askForProof()
    .catch((error): Answer => (error instanceof NeedsPhone ? 'needsPhone' : 'refused'))
    .finally(() => {
      prompt = null;
    });
  return prompt;
}

/** With no passcode left there is nothing to ask for, so the journal opens. */
async function open(): Promise<boolean> {
  useLock.setState({ prompted: true });
  const answer = await ask();
  const opened = answer === 'confirmed' || answer === 'noPasscode';
  if (opened) useLock.setState({ locked: false, passcodeGone: answer === 'noPasscode' });
  return opened;
}

export async function unlock(): Promise<void> {
  if ((await open()) && useLock.getState().passcodeGone) notify({ text: copy.lock.passcodeGone });
}

export function returnToApp(lock: boolean): void {
  useLock.setState(({ locked }) =>
    lock && !locked ? { away: false, locked: true, prompted: false } : { away: false },
  );
}

/** With the lock on, asks for authentication even if the journal is open. */
export async function confirmOwner(): Promise<boolean> {
  const confirmed = !useSettings.getState().lockEnabled || (await open());
  if (!confirmed) notify({ text: copy.lock.notConfirmed });
  return confirmed;
}

async function mayLock(): Promise<boolean> {
  const answer = await ask();
  if (answer === 'confirmed') return true;
  const { needsPasscode, needsPhone, notConfirmed } = copy.lock;
  notify({ text: { noPasscode: needsPasscode, needsPhone, refused: notConfirmed }[answer] });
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

/** Whether saved notes, photos and history may be rendered. */
export function useIsOpen(): boolean {
  const enabled = useSettings((state) => state.lockEnabled);
  return useLock(({ locked, away }) => !enabled || !(locked || away));
}
