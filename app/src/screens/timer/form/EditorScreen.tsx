import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Screen, useBottomClearance, type ScreenProps } from '../../../components';
import { column, spacing, useTheme } from '../../../theme';
import { errorMessage } from '../../../utils/errorMessage';
import type { Editor } from './useEditor';

interface EditorScreenProps extends ScreenProps {
  editor: Editor;
  submitLabel: string;
  onSubmit: () => void;
  canSubmit?: boolean;
  /** Why it cannot be saved yet. */
  problem?: string;
  /** Beside the main button. */
  otherButton?: ReactNode;
}

/** A page whose main button, and any refusal, stay in view above the keyboard. */
export function EditorScreen(props: EditorScreenProps): ReactElement {
  const {
    editor,
    submitLabel,
    onSubmit,
    canSubmit = true,
    problem,
    otherButton,
    children,
    ...screen
  } = props;
  const { colors } = useTheme();
  const paddingBottom = useBottomClearance();
  const message = problem ?? (editor.error ? errorMessage(editor.error) : undefined);
  return (
    <Screen {...screen}>
      <View style={styles.fill}>{children}</View>
      <View
        style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom }]}
      >
        <View style={styles.footer}>
          {!!message && <Notice tint="error" message={message} />}
          <View style={styles.buttons}>
            {otherButton}
            <Button
              label={submitLabel}
              busy={editor.busy}
              disabled={!canSubmit}
              onPress={onSubmit}
              style={styles.fill}
            />
          </View>
        </View>
      </View>
      {editor.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { borderTopWidth: 1 },
  footer: { ...column, gap: spacing.sm, padding: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
