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

/** The first tab holds the database's files. */
export function isOpenElsewhere(error: unknown): boolean {
  return String(error).includes('NoModificationAllowedError');
}

/** SQLite's worker cannot open again after it has failed once, so the page must reload. */
export function startOver(_open: () => void): void {
  location.reload();
}
