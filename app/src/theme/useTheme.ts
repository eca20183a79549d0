import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { palettes, type Colors } from './palette';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const useThemeChoice = create<{ choice: ThemeChoice }>(() => ({ choice: 'system' }));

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
