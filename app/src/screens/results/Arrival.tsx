import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from '../../theme';

const SLIDE_MS = 350;
/** More rows than any screen shows at once. */
export const SCREENFUL = 50;

/** The ids of the rows that are not news: those there at first, and those that have had time to slide in. */
export function useSettledIds(rows: readonly { id: string }[]): Set<string> {
  const [settled] = useState(() => new Set(rows.slice(0, SCREENFUL).map(({ id }) => id)));
  useEffect(() => {
    setTimeout(() => rows.forEach(({ id }) => settled.add(id)), SLIDE_MS);
  }, [rows, settled]);
  return settled;
}

interface ArrivalProps {
  id: string;
  settled: Set<string>;
  children: ReactNode;
}

/** Slides a new row in. A cell pays for the animation only from the first time that it holds such a row. */
export function Arrival(props: ArrivalProps): ReactNode {
  const [slides, setSlides] = useState(false);
  if (!slides && !props.settled.has(props.id)) setSlides(true);
  return slides ? <Slide {...props} /> : props.children;
}

/** Lists reuse their cells, so this goes by the row's id and not by mounting. */
function Slide({ id, settled, children }: ArrivalProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const [{ progress, style }] = useState(() => {
    const opacity = new Animated.Value(1);
    const translateX = opacity.interpolate({ inputRange: [0, 1], outputRange: [-24, 0] });
    return { progress: opacity, style: { opacity, transform: [{ translateX }] } };
  });

  useLayoutEffect(() => {
    if (reducedMotion || settled.has(id)) return undefined;
    settled.add(id);
    progress.setValue(0);
    Animated.timing(progress, {
      toValue: 1,
      duration: SLIDE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    return () => progress.setValue(1);
  }, [id, progress, reducedMotion, settled]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
