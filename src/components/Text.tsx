import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { themed, type Tone } from '@/theme/colors';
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
  const styles = useStyles();
  return (
    <NativeText
      {...(heading && { role: 'heading', ...webOnly({ 'aria-level': heading }) })}
      maxFontSizeMultiplier={type[variant].maxScale}
      style={[styles[`type-${variant}`], styles[tone], style]}
      {...rest}
    />
  );
}

const useStyles = themed((colors) =>
  Object.fromEntries([
    ...Object.entries(type).map(([name, { style }]) => [
      `type-${name}`,
      { ...style, flexShrink: 1 },
    ]),
    ...Object.entries(colors).map(([name, color]) => [name, { color }]),
  ]),
);
