import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useToneStyles, type Tone } from '@/theme/colors';
import { type, type Variant } from '@/theme/type';
import { webOnly } from './webOnly';

interface Props extends TextProps {
  variant?: Variant;
  tone?: Tone;
  heading?: 1 | 2;
}

export function Text({
  variant = 'body',
  tone = 'text',
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const tones = useToneStyles();
  return (
    <NativeText
      {...(heading && { role: 'heading', ...webOnly({ 'aria-level': heading }) })}
      maxFontSizeMultiplier={type[variant].maxScale}
      style={[faces[variant], tones[tone], style]}
      {...rest}
    />
  );
}

const faces = StyleSheet.create(
  Object.fromEntries(
    Object.entries(type).map(([name, { style }]) => [name, { ...style, flexShrink: 1 }]),
  ),
);
