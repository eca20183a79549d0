import { useColorScheme } from 'react-native';
import { persistedStore } from '../services/storage/persistedStore';
import { palettes, type Colors } from './palette';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const useThemeChoice = persistedStore<{ choice: ThemeChoice }>({
  name: 'theme',
  version: 1,
  initial: { choice: 'system' },
});

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const LIGHT: Theme = { colors: palettes.light, isDark: false };
const DARK: Theme = { colors: palettes.dark, isDark: true };

export function useTheme(): Theme {
  const choice = useThemeChoice((state) => state.choice);
  const system = useColorScheme();
  return (choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT;
}
