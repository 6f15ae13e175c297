import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';
import type { ThemeChoice } from '@/domain/records';

/** False where there is no settings page to open. */
export function openSystemSettings(): boolean {
  void Linking.openSettings();
  return true;
}

/** From Android 12, reminders are on time only if the user allows exact alarms. */
export const mayDelayReminders: boolean = Platform.OS === 'android' && Platform.Version >= 31;

export function openExactAlarmSettings(): void {
  void Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}

/** Carries the theme to what the system draws: pickers, the keyboard and the window. */
export function applySystemTheme(choice: ThemeChoice, pageColor: string): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(pageColor);
}

/** Only a browser can run the app twice. */
export function claimJournal(): void {}

export async function isOpenElsewhere(_error: unknown): Promise<boolean> {
  return false;
}

export function startOver(open: () => void): void {
  open();
}
