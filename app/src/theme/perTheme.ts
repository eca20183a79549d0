import { StyleSheet, type TextStyle } from 'react-native';
import { palettes, type Colors, type TintName } from './palette';
import { useTheme } from './useTheme';

/**
 * A hook for styles that are made once for each theme. For parts that a list repeats: a browser turns a
 * style sheet into classes once, but works an inline style out again for every element.
 */
export function perTheme<Styles>(make: (colors: Colors, isDark: boolean) => Styles): () => Styles {
  const [light, dark] = [make(palettes.light, false), make(palettes.dark, true)];
  return function useStyles(): Styles {
    return useTheme().isDark ? dark : light;
  };
}

type TintStyles = Record<TintName, Record<'ink' | 'fill', Pick<TextStyle, 'color' | 'backgroundColor'>>>;

export const useTintStyles = perTheme(
  ({ tints }) =>
    Object.fromEntries(
      Object.entries(tints).map(([name, { text, fill }]) => [
        name,
        StyleSheet.create({ ink: { color: text }, fill: { backgroundColor: fill } }),
      ]),
    ) as TintStyles,
);
