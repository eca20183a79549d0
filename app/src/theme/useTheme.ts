import { createContext, useContext } from 'react';
import { Appearance } from 'react-native';
import { create } from 'zustand';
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

function currentTheme(): Theme {
  const { choice } = useThemeChoice.getState();
  return (choice === 'system' ? Appearance.getColorScheme() : choice) === 'dark' ? DARK : LIGHT;
}

/** For the app's root, which hands it down through `ThemeContext`. */
export const useCurrentTheme = create<Theme>(currentTheme);

const refresh = (): void => useCurrentTheme.setState(currentTheme(), true);
useThemeChoice.subscribe(refresh);
Appearance.addChangeListener(refresh);

export const ThemeContext = createContext(LIGHT);

/** A context, because every piece of text asks, and a store would give each a subscription of its own. */
export const useTheme = (): Theme => useContext(ThemeContext);
