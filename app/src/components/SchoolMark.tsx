import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, useSchoolFill } from '../theme';
import { Box } from './primitives';

interface SchoolMarkProps {
  colour: string;
  /** A bar as tall as its row, or a disc beside a name. */
  shape?: 'bar' | 'disc';
}

export function SchoolMark({ colour, shape = 'disc' }: SchoolMarkProps): ReactElement {
  return <Box style={[styles[shape], useSchoolFill(colour)]} />;
}

const styles = StyleSheet.create({
  bar: { width: 4, minHeight: 24, alignSelf: 'stretch', borderRadius: radius.pill },
  disc: { width: 10, height: 10, borderRadius: radius.pill },
});
