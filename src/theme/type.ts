import { InstrumentSerif_400Regular } from '@expo-google-fonts/instrument-serif/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useWindowDimensions, type TextStyle } from 'react-native';
import { scalable, useTextScale } from './textScale';

export const fonts = {
  InstrumentSerif_400Regular,
  Inter_400Regular,
  Inter_600SemiBold,
  ...Ionicons.font,
};

const SERIF = 'InstrumentSerif_400Regular';
const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';

interface TypeStyle {
  style: TextStyle;
  /** Set for headlines, which are large already, and for text in a fixed grid. */
  maxScale?: number;
}

function face(fontFamily: string, size: number, line: number, maxScale?: number): TypeStyle {
  const style = {
    fontFamily,
    fontSize: scalable(size, maxScale),
    lineHeight: scalable(line, maxScale),
  };
  return { style, maxScale };
}

export const type = {
  welcome: face(SERIF, 42, 48, 1.4),
  page: face(SERIF, 36, 40, 1.4),
  question: face(SERIF, 32, 36, 1.4),
  sheet: face(SERIF, 26, 30, 1.6),
  strong: face(SEMIBOLD, 16, 21),
  control: face(SEMIBOLD, 15, 20),
  body: face(REGULAR, 15, 22),
  input: face(REGULAR, 16, 22),
  small: face(REGULAR, 13, 17),
  smallStrong: face(SEMIBOLD, 13, 17),
  label: {
    style: { ...face(SEMIBOLD, 11, 14).style, letterSpacing: 2.2, textTransform: 'uppercase' },
  } as TypeStyle,
  tiny: face(SEMIBOLD, 11, 14, 1.25),
  day: face(REGULAR, 14, 18, 1.6),
  monthTitle: face(SEMIBOLD, 16, 21, 1.5),
  dayStrong: face(SEMIBOLD, 14, 18, 1.6),
};

export type Variant = keyof typeof type;

/** True when large text on a narrow screen leaves no room for decoration beside it. */
export function useCramped(needed = 270): boolean {
  return useWindowDimensions().width / useTextScale() < needed;
}
