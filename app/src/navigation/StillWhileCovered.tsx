import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/**
 * A browser gives a covered screen no size. Its list would then measure every row as 0 high, and draw
 * more and more of them to fill the space, just as the screen above it is opening.
 */
export function StillWhileCovered({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return <Freeze freeze={Platform.OS === 'web' && !focused}>{children}</Freeze>;
}
