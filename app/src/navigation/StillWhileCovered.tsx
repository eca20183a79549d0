import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/**
 * A browser gives a covered screen no size. Its list would then measure every row as 0 high, and draw
 * more and more of them to fill the space, just as the screen above it is opening.
 */
export function StillWhileCovered({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // A moment late, so that a sheet that closes as it opens another screen is gone before the freeze.
  const [covered, setCovered] = useState(!focused);
  useEffect(() => {
    const timer = setTimeout(() => setCovered(!focused));
    return () => clearTimeout(timer);
  }, [focused]);
  return <Freeze freeze={Platform.OS === 'web' && !focused && covered}>{children}</Freeze>;
}
