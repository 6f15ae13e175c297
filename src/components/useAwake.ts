import { useKeepAwake } from 'expo-keep-awake';

/** For long work, which would stall when the screen sleeps and timers stop. */
export function useAwake(): void {
  // Letting go fails once Android has closed the window.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
