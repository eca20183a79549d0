import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { Text } from '../../components';

/** Fits "10:30 PM". A weekday or a zone takes a line of its own. */
const WIDTH = 72;

/** A start time with its digits large, in whatever order the locale writes it. */
export function SlotTime({ time, stacked }: { time: string; stacked: boolean }): ReactElement {
  const [before, digits, after] = time.split(/(\d+[:.]\d+)/);
  return (
    <Text
      variant="caption"
      tone="secondary"
      style={[styles.line, !stacked && { width: WIDTH * PixelRatio.getFontScale() }]}
    >
      {before}
      <Text variant="figure" style={styles.line}>
        {digits}
      </Text>
      {after}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { lineHeight: 20 } });
