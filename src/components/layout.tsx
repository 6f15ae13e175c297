import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { themed } from '@/theme/colors';
import { cardShadow, radius, space, stroke } from '@/theme/measures';

interface Props extends ViewProps {
  gap?: keyof typeof space;
}

export function Stack({ gap = 'block', style, ...rest }: Props): ReactElement {
  return <View style={[gaps[gap], style]} {...rest} />;
}

/** Side by side. `spread` pushes the ends apart, and `wrap` makes room for large text. */
export function Row({
  gap = 'sm',
  spread,
  wrap,
  style,
  ...rest
}: Props & { spread?: boolean; wrap?: boolean }): ReactElement {
  const look = [common.row, spread && common.spread, wrap && common.wrap, gaps[gap], style];
  return <View style={look} {...rest} />;
}

export function Card({ gap = 'md', style, ...rest }: Props): ReactElement {
  return <Stack gap={gap} style={[useSurface().card, style]} {...rest} />;
}

export function Divider(): ReactElement {
  return <View style={useSurface().divider} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

export const common = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  start: { alignSelf: 'flex-start' },
  atEnd: { marginStart: 'auto' },
  unseen: { opacity: 0, pointerEvents: 'none' },
  centerText: { textAlign: 'center' },
});

export const useSurface = themed((colors) => ({
  card: {
    padding: space.block,
    borderRadius: radius.card,
    borderWidth: stroke.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: cardShadow(colors.shadow),
  },
  divider: { height: stroke.hairline, backgroundColor: colors.hairline },
}));
