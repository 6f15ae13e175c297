import Ionicons from '@expo/vector-icons/Ionicons';
import { type ReactElement } from 'react';
import { I18nManager, StyleSheet } from 'react-native';
import { useColors, type Tone } from '@/theme/colors';
import { iconSize } from '@/theme/measures';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSize;
  tone?: Tone;
}

export function Icon({ name, size = 'plain', tone = 'text' }: Props): ReactElement {
  const mirrored = I18nManager.isRTL && /-(back|forward)$/.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={iconSize[size]}
      color={useColors()[tone]}
      style={mirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
