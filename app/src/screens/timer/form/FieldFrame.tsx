import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components';
import { spacing } from '../../../theme';
import { useTextWidth } from './useTextWidth';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above and a hint or error below, as a text box has. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps): ReactElement {
  const message = error || hint;
  return (
    <View style={styles.field}>
      <Text weight={500}>{label}</Text>
      {children}
      {!!message && (
        <Text role={error ? 'alert' : undefined} variant="caption" tone={error ? 'error' : 'muted'}>
          {message}
        </Text>
      )}
    </View>
  );
}

/** Short fields side by side, while there is room. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const cell = [styles.cell, { flexBasis: useTextWidth(140) }];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
