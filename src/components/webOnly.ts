import { Platform } from 'react-native';

/** Props or styles that only react-native-web knows. Phones get none of them. */
export function webOnly(values: Record<string, unknown>): object {
  return Platform.OS === 'web' ? values : {};
}
