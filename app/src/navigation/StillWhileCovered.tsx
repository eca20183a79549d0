import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/** By then the screen above has been painted, and a sheet that closed as it opened that screen is gone. */
const FREEZE_AFTER_MS = 300;

/** In a browser, a covered screen does not redraw, and those beneath a link are not drawn until they are reached. */
export function StillWhileCovered({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  const [covered, setCovered] = useState(!focused);
  useEffect(() => {
    const timer = setTimeout(() => setCovered(!focused), focused ? 0 : FREEZE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [focused]);
  return <Freeze freeze={Platform.OS === 'web' && !focused && covered}>{children}</Freeze>;
}
