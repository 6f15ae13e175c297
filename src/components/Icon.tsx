import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement } from 'react';
import { useColors, type Tone } from '@/theme/colors';
import { iconSize } from '@/theme/measures';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSize;
  tone?: Tone;
}

export function Icon({ name, size = 'plain', tone = 'text' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={iconSize[size]} color={useColors()[tone]} />;
}
