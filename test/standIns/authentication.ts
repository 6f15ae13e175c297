import { Platform } from 'react-native';

const initial = () => ({ level: 1, succeeds: true, prompts: 0, covered: false, waiting: null });

/** The phone's passcode prompt and app switcher. Level 1 is a PIN without biometrics. */
export const auth = { ...initial(), reset: () => Object.assign(auth, initial()) };

const android = Platform.OS === 'android';

export const localAuthentication = {
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => auth.level,
  /** As in LocalAuthenticationModule.kt, a call that is still waiting turns every other away. */
  async authenticateAsync() {
    if (android && auth.waiting) return { success: false, error: 'app_cancel' };
    auth.prompts += 1;
    let cancel;
    const cancelled = new Promise((resolve) => (auth.waiting = cancel = resolve));
    const success = await Promise.race([auth.succeeds, cancelled]);
    if (auth.waiting === cancel) auth.waiting = null;
    return success ? { success } : { success, error: 'user_cancel' };
  },
  async cancelAuthenticate() {
    if (!android) throw new Error('cancelAuthenticate is not available on ios');
    auth.waiting?.(false);
    auth.waiting = null;
  },
};

const cover = (covered) => async () => void (auth.covered = covered);

/** expo-screen-capture's native module. The library's own JavaScript, with its tags, runs on it. */
export const screenCapture =
  Platform.OS === 'ios'
    ? { enableAppSwitcherProtection: cover(true), disableAppSwitcherProtection: cover(false) }
    : { preventScreenCapture: cover(true), allowScreenCapture: cover(false) };
