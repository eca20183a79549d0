import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useReducedMotion } from '../theme';
import { createStack } from './createStack';
import { routes } from './routes';
import { ScreenBoundary } from './ScreenBoundary';
import { StillWhileCovered } from './StillWhileCovered';
import type { RouteName } from './types';

const { Navigator, Screen } = createStack();

const screenLayout = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenBoundary>{children}</ScreenBoundary>
);

const leafLayout = (props: { children: ReactNode }): ReactElement => (
  <StillWhileCovered>{screenLayout(props)}</StillWhileCovered>
);

interface StackProps {
  /** A navigator that lies beneath the screens. */
  base?: { name: string; component: ComponentType };
  names: RouteName[];
}

export function Stack({ base, names }: StackProps): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Navigator screenLayout={screenLayout} screenOptions={{ headerShown: false, animation }}>
      {base && <Screen {...base} />}
      {names.map((name) => (
        <Screen key={name} name={name} layout={leafLayout} component={routes[name].screen as ComponentType} />
      ))}
    </Navigator>
  );
}
