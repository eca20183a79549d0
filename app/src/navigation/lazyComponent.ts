import { lazy, type ComponentType } from 'react';
import type * as LazyParts from '../screens/lazy';

type Parts = typeof LazyParts;

/** A component of `screens/lazy.ts`, fetched when it is first shown. */
export function lazyComponent<Name extends keyof Parts>(name: Name): Parts[Name] {
  const load = async (): Promise<{ default: ComponentType }> => ({
    default: (await import('../screens/lazy'))[name] as ComponentType,
  });
  return lazy(load) as unknown as Parts[Name];
}
