import { useEffect } from 'react';
import { copy } from '@/copy';
import { write } from '@/db/connection';
import { writeLockEnabled } from '@/db/settings';
import { instant } from '@/device/clock';
import { NeedsPhone } from '@/device/errors';
import { askForProof, coverAppSwitcher, type Proof } from '@/device/lock';
import { logError } from '@/device/log';
import { shouldLock, type Instant } from '@/domain/absence';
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
  /** When the owner answered on Android's passcode screen, which is itself a trip away. */
  confirmedAway: Instant | null;
  passcodeGone: boolean;
}

export const useLock = createStore<Lock>(() => ({
  locked: true,
  away: false,
  prompted: false,
  confirmedAway: null,
  passcodeGone: false,
}));

/** `replaced`: a later prompt took this one's place, so there is nothing to do or to say. */
type Answer = Proof | 'needsPhone' | 'replaced';

const CAUSE = 'lock';

let prompt: Promise<Answer> | null = null;
let promptsShown = 0;

async function showPrompt(): Promise<Answer> {
  const turn = ++promptsShown;
  const answer = await askForProof().catch((error): Answer => {
    if (error instanceof NeedsPhone) return 'needsPhone';
    logError(error);
    return 'refused';
  });
  if (turn !== promptsShown) return 'replaced';
  forgetPrompt();
  if (answer === 'confirmed' && useLock.getState().away) {
    useLock.setState({ confirmedAway: instant() });
  }
  return answer;
}

/** One prompt at a time: callers that overlap share it. */
function ask(): Promise<Answer> {
  withdraw(CAUSE);
  return (prompt ??= showPrompt());
}

/** After a trip away a prompt may never be answered, so the next caller gets a new one. */
function forgetPrompt(): void {
  prompt = null;
}

/** With no passcode left there is nothing to ask for, so the journal opens and says so. */
const opens = (answer: Answer): boolean => answer === 'confirmed' || answer === 'noPasscode';

function explain(answer: Answer): void {
  if (answer === 'confirmed' || answer === 'replaced') return;
  const { needsPasscode, needsPhone, notConfirmed } = copy.lock;
  notify({
    text: { noPasscode: needsPasscode, needsPhone, refused: notConfirmed }[answer],
    cause: CAUSE,
  });
}

export async function unlock(): Promise<Answer> {
  useLock.setState({ prompted: true });
  const answer = await ask();
  if (!opens(answer)) return answer;
  const passcodeGone = answer === 'noPasscode';
  if (passcodeGone && useLock.getState().locked) tellNextScreen(copy.lock.passcodeGone);
  useLock.setState({ locked: false, passcodeGone });
  return answer;
}

export function returnToApp(left: Instant, back: Instant): void {
  forgetPrompt();
  const { locked, confirmedAway } = useLock.getState();
  const locks = !locked && shouldLock(confirmedAway ?? left, back);
  useLock.setState({
    away: false,
    confirmedAway: null,
    ...(locks && { locked: true, prompted: false }),
  });
}

/** With the lock on, asks for authentication even if the journal is open. It may never resolve. */
export async function confirmOwner(): Promise<boolean> {
  if (!useSettings.getState().lockEnabled) return true;
  const answer = await unlock();
  if (!opens(answer)) explain(answer);
  return opens(answer);
}

async function mayLock(): Promise<boolean> {
  const answer = await ask();
  explain(answer);
  return answer === 'confirmed';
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
