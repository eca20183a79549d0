import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type ParamListBase,
  type PartialState,
} from '@react-navigation/native';
import { isTab, routeNames, routes, type TabName } from './routes';
import type { RouteName } from './types';

type State = PartialState<NavigationState>;

interface Stop {
  name: RouteName;
  params?: { meetId?: string };
}

// A screen has one link, whichever tab it is open in, so links are read and written as if nothing were nested.
const flat = { screens: Object.fromEntries(routeNames.map((name) => [name, routes[name].path])) };

export const tabRouteName = (tab: TabName): string => `${tab}Tab`;

/** The screens that Back walks through, ending in `stop`. */
function trailTo(stop: Stop): Stop[] {
  if (isTab(stop.name)) return [stop];
  const meetId = stop.params?.meetId;
  const name = routes[stop.name].parent ?? (meetId ? 'MeetHome' : 'Meets');
  const parent = routes[name].path.includes(':meetId') ? { name, params: { meetId } } : { name };
  return [...trailTo(parent), stop];
}

export function stateOfPath(path: string): State | undefined {
  const stop = getStateFromPath(path, flat)?.routes[0] as Stop | undefined;
  if (!stop) return undefined;
  const trail = trailTo({ name: stop.name, params: stop.params });
  const inTab = trail.filter(({ name }) => !routes[name].fullScreen);
  const tab = { name: tabRouteName(trail[0]?.name as TabName), state: { routes: inTab } };
  return {
    routes: [
      { name: 'Tabs', state: { routes: [tab] } },
      ...trail.filter(({ name }) => routes[name].fullScreen),
    ],
  };
}

export function pathOfState(state: NavigationState | State): string {
  const { name = '', params } = findFocusedRoute(state) ?? {};
  // Until a tab's stack has a state of its own, the tab itself is what has the focus.
  const screen = routeNames.find((route) => route === name || (isTab(route) && tabRouteName(route) === name));
  const given = Object.entries(params ?? {}).filter(([, value]) => value !== undefined);
  return screen
    ? getPathFromState({ routes: [{ name: screen, params: Object.fromEntries(given) }] }, flat)
    : '/';
}

export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['trackfieldresults://'],
  getStateFromPath: stateOfPath,
  getPathFromState: pathOfState,
  // With no action, a link that arrives while the app is open sets up its whole trail too.
  getActionFromState: () => undefined,
};
