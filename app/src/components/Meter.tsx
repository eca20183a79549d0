import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useSchoolFill, useTheme } from '../theme';
import { Box } from './primitives';

interface MeterProps {
  /** From 0 to 1. */
  share: number;
  colour?: string;
  height?: number;
}

/** A bar that pictures a figure which is also written beside it. */
export function Meter({ share, colour, height = 6 }: MeterProps): ReactElement {
  const { colors } = useTheme();
  const fill = useSchoolFill(colour ?? colors.accent);
  return (
    <Box style={[styles.track, { height, backgroundColor: colors.sunken }]}>
      {share > 0 && <Box style={[styles.fill, fill, { width: `${share * 100}%` }]} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill },
  fill: { flex: 1, minWidth: 4, borderRadius: radius.pill },
});
