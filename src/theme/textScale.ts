import { useWindowDimensions } from 'react-native';

/** A text measure that follows the user's text size. Phones scale it themselves. */
export function scalable(points: number, _maxScale?: number): number {
  return points;
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
