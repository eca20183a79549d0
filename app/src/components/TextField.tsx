import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { CONTROL_HEIGHT, fontOf, radius, spacing, textVariants, useTheme } from '../theme';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a grid with column headings. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Inside the box, on the right: an IconButton or a unit. */
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [focused, setFocused] = useState(false);
  const messageId = useId();
  const message = error || hint;
  const edge = error ? colors.error : focused ? colors.accentText : colors.outline;
  const box = { backgroundColor: colors.surface, borderColor: edge };
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && <Text weight={500}>{label}</Text>}
      <View style={[styles.box, box, focused && { boxShadow: `0 0 0 1px ${edge}` }]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={message ? messageId : undefined}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }, style]}
          {...input}
        />
        {trailing}
      </View>
      {!!message && (
        <Text
          id={messageId}
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'error' : 'muted'}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.md, borderWidth: 1 },
  input: {
    ...fontOf(400),
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    // Under 16, Safari on a phone zooms the page when the field takes focus.
    fontSize: textVariants.heading.fontSize,
    // The box shows focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
