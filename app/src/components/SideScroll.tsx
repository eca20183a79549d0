import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { BoxProps } from './primitives';

/** A row that scrolls sideways. `style` is the row's. */
export function SideScroll({ style, ...rest }: BoxProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={style}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0, flexShrink: 0 } });
