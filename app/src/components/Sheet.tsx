import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing, useReducedMotion, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { InterruptibleSheet } from './Interruption';
import { Text } from './Text';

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

export function Sheet({
  visible,
  title,
  onClose,
  scroll = true,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const reducedMotion = useReducedMotion();
  // Unmounting, unlike fading out, lets iOS present the next sheet or screen at once.
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <InterruptibleSheet>
        <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { backgroundColor: colors.scrim }]}>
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
              { backgroundColor: colors.surface, paddingBottom: insets.bottom },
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
        </KeyboardAvoidingView>
      </InterruptibleSheet>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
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
