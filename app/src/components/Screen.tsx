import { NavigationContext } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { watchBackButton } from '../services/device/backButton';
import { useKeyboardHeight } from '../services/device/keyboard';
import { setPageTitle } from '../services/device/pageTitle';
import { column, spacing, useTheme } from '../theme';
import { dotted } from '../utils/wording';
import { ConnectionBanner } from './ConnectionBanner';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenProps {
  /** The header's title, and the page's in a browser. */
  title: string;
  subtitle?: string;
  /** A tab's first screen: a larger title and no way back. */
  root?: boolean;
  /** For the header's Back and Android's, in place of going back one screen. */
  onBack?: () => void;
  /** IconButtons, on the right of the header. */
  actions?: ReactNode;
  /** Joined to the header, under the title: facts about the page, or its SubTabs. */
  headerExtension?: ReactNode;
  /** Usually one List or ScrollBody. */
  children?: ReactNode;
}

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, root = false, onBack, actions, headerExtension, children } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const pageTitle = dotted(...new Set([title, t('common.appName')]));
  // Not through the navigator's options, where each change redraws the whole stack.
  useEffect(() => {
    if (navigation?.isFocused()) setPageTitle(pageTitle);
    return navigation?.addListener('focus', () => setPageTitle(pageTitle));
  }, [navigation, pageTitle]);
  useEffect(() => {
    if (!onBack) return undefined;
    return watchBackButton(() => {
      if (!navigation?.isFocused()) return false;
      onBack();
      return true;
    });
  }, [navigation, onBack]);
  const clear = { paddingLeft: left, paddingRight: right, paddingBottom: useKeyboardHeight() };

  return (
    <View style={[styles.fill, { backgroundColor: colors.page }, clear]}>
      <LinearGradient
        colors={[colors.washStart, colors.washMiddle, colors.washEnd]}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[
          { backgroundColor: colors.surface, borderColor: colors.border, paddingTop: top },
          !headerExtension && styles.ruled,
        ]}
      >
        <View style={[styles.header, root && styles.rootHeader]}>
          {!root && (
            <IconButton
              icon="arrow-back"
              label={t('common.back')}
              onPress={onBack ?? (() => navigation?.goBack())}
            />
          )}
          <View style={styles.fill}>
            <Text
              role="heading"
              aria-level={1}
              variant={root ? 'headline' : 'heading'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
        {headerExtension}
      </View>
      <ConnectionBanner />
      <View role="main" style={styles.fill}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ruled: { borderBottomWidth: 1 },
  header: {
    ...column,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 6,
  },
  rootHeader: { paddingLeft: spacing.lg },
});
