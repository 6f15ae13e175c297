import { AccessibilityInfo } from 'react-native';

/** On iOS it waits its turn, or VoiceOver would cut it short. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
