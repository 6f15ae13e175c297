import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { I18nManager, StyleSheet, Text } from 'react-native';
import { useToneStyles, type Tone } from '@/theme/colors';
import { iconSize } from '@/theme/measures';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof iconSize;
  tone?: Tone;
}

/** The font is loaded at start, so an icon is one piece of text rather than the library's three components. */
export function Icon({ name, size = 'plain', tone = 'text' }: Props): ReactElement {
  const mirrored = I18nManager.isRTL && /-(back|forward)$/.test(name);
  return (
    <Text
      aria-hidden
      testID={`icon-${name}`}
      selectable={false}
      allowFontScaling={false}
      style={[sizes[size], useToneStyles()[tone], mirrored && styles.mirrored]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const fontFamily = Ionicons.getFontFamily();

const sizes = StyleSheet.create(
  Object.fromEntries(
    Object.entries(iconSize).map(([name, fontSize]) => [name, { fontFamily, fontSize }]),
  ),
);

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
