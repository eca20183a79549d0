import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components';
import { haptics } from '../services/device/haptics';
import { fontOf, textVariants, useTheme } from '../theme';
import { tabRouteName } from './linking';
import { isTab, routeNames, routes, type TabName } from './routes';
import { Stack } from './Stack';

const { Navigator, Screen } = createBottomTabNavigator();

const BAR_HEIGHT = 56;
const LOOKS = {
  Meets: { label: 'common.tabs.meets', idle: 'calendar-outline', active: 'calendar' },
  Search: { label: 'common.tabs.search', idle: 'search-outline', active: 'search' },
  Following: { label: 'common.tabs.following', idle: 'star-outline', active: 'star' },
} as const satisfies Record<TabName, { label: string; idle: IconName; active: IconName }>;

const inEveryTab = routeNames.filter((name) => !isTab(name) && !routes[name].fullScreen);

function BarBackground(): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <BlurView intensity={80} tint={isDark ? 'dark' : 'light'} style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.tabBar }]} />
    </BlurView>
  );
}

/** Every screen that opens inside a tab gives the bar new props, and changes nothing that it shows. */
const Bar = memo(BottomTabBar, (before, now) => before.state.index === now.state.index);

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Navigator
      tabBar={(props) => <Bar key={JSON.stringify([isDark, insets])} {...props} />}
      screenListeners={{ tabPress: haptics.tap }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
        tabBarBackground: () => <BarBackground />,
      }}
    >
      {routeNames.filter(isTab).map((tab) => (
        <Screen
          key={tab}
          name={tabRouteName(tab)}
          options={{
            title: t(LOOKS[tab].label),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={LOOKS[tab][focused ? 'active' : 'idle']} size={24} color={color} />
            ),
          }}
        >
          {() => <Stack names={[tab, ...inEveryTab]} />}
        </Screen>
      ))}
    </Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', borderTopWidth: 1, elevation: 0 },
  label: {
    ...fontOf(600),
    fontSize: textVariants.caption.fontSize,
    lineHeight: textVariants.caption.lineHeight,
  },
});
