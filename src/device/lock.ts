import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import { copy } from '@/copy';

export type Proof = 'confirmed' | 'refused' | 'noPasscode';

/** `isEnrolledAsync` would turn away people with only a PIN. */
export async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

/** Asks for biometrics or the passcode. */
export async function askForProof(): Promise<Proof> {
  if (!(await hasPasscode())) return 'noPasscode';
  // Android's module still waits for a prompt that was lost, and until then refuses every other.
  if (Platform.OS === 'android') await cancelAuthenticate();
  const { success } = await authenticateAsync({ promptMessage: copy.lock.prompt });
  return success ? 'confirmed' : 'refused';
}

let androidTag = 0;

/**
 * Android can hide the app switcher's snapshot only by blocking screenshots too. The library skips
 * a tag that it holds, even for a new window, so each call takes a new one and then frees the old.
 */
export async function coverAppSwitcher(covered: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return covered ? enableAppSwitcherProtectionAsync(1) : disableAppSwitcherProtectionAsync();
  }
  const old = String(androidTag);
  if (covered) await preventScreenCaptureAsync(String(++androidTag));
  await allowScreenCaptureAsync(old);
}
