import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import values from './palettes.json';

export type Colors = typeof values.light;
export type Tone = keyof Colors;
export type Scheme = 'light' | 'dark';

/** Kept as JSON so that the app config and the icon script read the same values. */
export const palettes: Record<Scheme, Colors> = values;

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return palettes[useContext(SchemeContext)];
}

/** A hook for styles that depend on the colours. They are built once for each scheme. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const built: Partial<Record<Scheme, T>> = {};
  const stylesFor = (scheme: Scheme): T =>
    (built[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): T {
    return stylesFor(useContext(SchemeContext));
  };
}

/** Each colour as a text style. */
export const useToneStyles = themed((colors) =>
  Object.fromEntries(Object.entries(colors).map(([tone, color]) => [tone, { color }])),
);
