import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { perTheme } from '../theme';
import { Box, type BoxProps } from './primitives';

/** LinearGradient would measure the screen to find its angle, and then paint all of it again. */
export function Page({ style, children }: BoxProps): ReactElement {
  return <Box style={[useStyles().page, style]}>{children}</Box>;
}

const useStyles = perTheme(({ page, washStart, washMiddle, washEnd }) =>
  StyleSheet.create({
    page: {
      backgroundColor: page,
      backgroundImage: `linear-gradient(155deg, ${washStart}, ${washMiddle}, ${washEnd})`,
    },
  }),
);
