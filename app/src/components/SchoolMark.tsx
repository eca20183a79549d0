import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../theme';

interface SchoolMarkProps {
  colour: string;
  /** A bar as tall as its row, or a disc beside a name. */
  shape?: 'bar' | 'disc';
}

export function SchoolMark({ colour, shape = 'disc' }: SchoolMarkProps): ReactElement {
  const { colors } = useTheme();
  // The edge keeps a white or navy school visible on a surface of the same shade.
  return <View style={[styles[shape], { backgroundColor: colour, borderColor: colors.markEdge }]} />;
}

const styles = StyleSheet.create({
  bar: { width: 4, minHeight: 24, alignSelf: 'stretch', borderRadius: radius.pill, borderWidth: 0.5 },
  disc: { width: 10, height: 10, borderRadius: radius.pill, borderWidth: 0.5 },
});
