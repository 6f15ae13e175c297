import type { ThemeChoice } from '@/domain/records';

export function openSystemSettings(): boolean {
  return false;
}

export const mayDelayReminders: boolean = false;

export function openExactAlarmSettings(): void {}

/** public/index.html reads the stored choice, so that the page is right before the app loads. */
export function applySystemTheme(choice: ThemeChoice, pageColor: string): void {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
  document.body.style.backgroundColor = pageColor;
  if (choice === 'system') localStorage.removeItem('theme');
  else localStorage.setItem('theme', choice);
}

const RETRY = { most: 20, afterMs: 250 };
const forever = (): Promise<never> => new Promise(() => {});

/** Tells other tabs that this one holds the database's files. */
export function claimJournal(): void {
  sessionStorage.removeItem('retries');
  void navigator.locks.request('journal', { mode: 'shared' }, forever);
}

/** If no tab claims the files, the worker of the page before a reload still has them: try again. */
export async function isOpenElsewhere(error: unknown): Promise<boolean> {
  if (!String(error).includes('NoModificationAllowedError')) return false;
  const { held = [] } = await navigator.locks.query();
  const retries = Number(sessionStorage.getItem('retries'));
  if (held.length > 0 || retries >= RETRY.most) return true;
  sessionStorage.setItem('retries', String(retries + 1));
  setTimeout(() => location.reload(), RETRY.afterMs);
  return forever();
}

/** SQLite's worker cannot open again after it has failed once, so the page must reload. */
export function startOver(_open: () => void): void {
  location.reload();
}
