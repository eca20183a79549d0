import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../theme';
import { linking } from './linking';
import { isTab, routeNames } from './routes';
import { Stack } from './Stack';
import { Tabs } from './Tabs';

// A meet's screens are here as well as in each tab, so that a timer can look at one and come back.
const aboveTabs = routeNames.filter((name) => !isTab(name));

export function AppNavigation(): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const {
      accentText: primary,
      page: background,
      surface: card,
      text,
      border,
      error: notification,
    } = colors;
    return {
      ...DefaultTheme,
      dark: isDark,
      colors: { primary, background, card, text, border, notification },
    };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack base={{ name: 'Tabs', component: Tabs }} names={aboveTabs} />
    </NavigationContainer>
  );
}
