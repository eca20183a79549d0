import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, type BoxProps } from './primitives';

/** A browser scrolls any box, with none of ScrollView's handlers. */
export function SideScroll({ style, ...rest }: BoxProps): ReactElement {
  return <Box style={[styles.scroller, style]} {...rest} />;
}

const styles = StyleSheet.create({
  scroller: {
    flexDirection: 'row',
    overflowX: 'auto',
    overflowY: 'hidden',
    // A mouse's wheel does not go sideways, so only a finger can do without the bar.
    scrollbarWidth: matchMedia('(pointer: fine)').matches ? 'thin' : 'none',
  } as object,
});
