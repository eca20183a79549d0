import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from './i18n';
import { AppNavigation } from './navigation/AppNavigation';
import { DataProvider } from './providers/DataProvider';
import { setSystemTheme } from './services/device/systemTheme';
import { ThemeContext, useCurrentTheme, useFontsReady, useThemeChoice } from './theme';

export function App(): ReactElement | null {
  const theme = useCurrentTheme();
  const themeChoice = useThemeChoice((state) => state.choice);
  useEffect(() => setSystemTheme(themeChoice), [themeChoice]);
  if (!useFontsReady()) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <DataProvider>
          <ThemeContext value={theme}>
            <AppNavigation />
          </ThemeContext>
        </DataProvider>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
