import { NeedsPhone } from './errors';

export function askForProof(): Promise<never> {
  return Promise.reject(new NeedsPhone());
}

export async function coverAppSwitcher(_covered: boolean): Promise<void> {}

export async function hasPasscode(): Promise<boolean> {
  return false;
}
