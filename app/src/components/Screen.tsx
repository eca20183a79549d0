import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { watchBackButton } from '../services/device/backButton';
import { useKeyboardHeight } from '../services/device/keyboard';
import { setPageTitle } from '../services/device/pageTitle';
import { column, perTheme, spacing } from '../theme';
import { dotted } from '../utils/wording';
import { ConnectionBanner } from './ConnectionBanner';
import { IconButton } from './IconButton';
import { Page } from './Page';
import { Box } from './primitives';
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

export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, root = false, onBack, actions, headerExtension, children } = props;
  const grounds = useGrounds();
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
    <Page style={[styles.fill, clear]}>
      <Box style={[grounds.header, { paddingTop: top }, !headerExtension && styles.ruled]}>
        <Box style={[styles.header, root && styles.rootHeader]}>
          {!root && (
            <IconButton
              icon="arrow-back"
              label={t('common.back')}
              onPress={onBack ?? (() => navigation?.goBack())}
            />
          )}
          <Box style={styles.fill}>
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
          </Box>
          {actions}
        </Box>
        {headerExtension}
      </Box>
      <ConnectionBanner />
      <Box role="main" style={styles.fill}>
        {children}
      </Box>
    </Page>
  );
}

const useGrounds = perTheme((colors) =>
  StyleSheet.create({ header: { backgroundColor: colors.surface, borderColor: colors.border } }),
);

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
