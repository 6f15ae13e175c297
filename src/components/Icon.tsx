import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useColors, type Tone } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function Icon({ name, size = 20, tone = 'text' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[tone]} />;
}
