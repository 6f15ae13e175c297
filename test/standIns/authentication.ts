import { Platform } from 'react-native';

const initial = () => ({ level: 1, succeeds: true, prompts: 0, covered: false });

/** The phone's passcode prompt and app switcher. Level 1 is a PIN without biometrics. */
export const auth = { ...initial(), reset: () => Object.assign(auth, initial()) };

export const localAuthentication = {
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => auth.level,
  async authenticateAsync() {
    auth.prompts += 1;
    return (await auth.succeeds) ? { success: true } : { success: false, error: 'user_cancel' };
  },
};

const cover = (covered) => async () => void (auth.covered = covered);

/** expo-screen-capture's native module. The library's own JavaScript, with its tags, runs on it. */
export const screenCapture =
  Platform.OS === 'ios'
    ? { enableAppSwitcherProtection: cover(true), disableAppSwitcherProtection: cover(false) }
    : { preventScreenCapture: cover(true), allowScreenCapture: cover(false) };
