import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../services/device/keyboard';
import { radius, spacing, useReducedMotion, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { InterruptibleSheet } from './Interruption';
import { Text } from './Text';

// A browser's Modal takes the focus only once its own fade has ended, even from a field that has just been tapped.
// There, the content fades instead.
const IS_WEB = Platform.OS === 'web';

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called for the close button, a tap outside, Escape and Android's back button. */
  onClose: () => void;
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement | null {
  return props.visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, scroll = true, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  const keyboard = useKeyboardHeight();
  // iOS may refuse to present the next sheet while this one fades out, so there it only fades in.
  const [fades, setFades] = useState(!IS_WEB);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={fades && !reducedMotion ? 'fade' : 'none'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={() => setFades(Platform.OS === 'android')}
      onRequestClose={onClose}
    >
      <InterruptibleSheet>
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.scrim,
            IS_WEB && !reducedMotion && styles.fadeIn,
            { backgroundColor: colors.scrim, paddingBottom: keyboard },
          ]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[styles.outside, { minHeight: insets.top + spacing.xxl }]}
          />
          <View
            style={[
              styles.sheet,
              !scroll && styles.tall,
              { backgroundColor: colors.surface, paddingBottom: keyboard > 0 ? 0 : insets.bottom },
            ]}
          >
            <View style={styles.header}>
              <Text
                role="heading"
                aria-level={2}
                variant="title"
                maxFontSizeMultiplier={1.5}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} tone="secondary" onPress={onClose} />
            </View>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {!!footer && <View style={styles.content}>{footer}</View>}
          </View>
        </View>
      </InterruptibleSheet>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  fadeIn: { animationKeyframes: { from: { opacity: 0 } }, animationDuration: '200ms' } as object,
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  tall: { height: '85%' },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1, minWidth: 0 },
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
