import type { ComponentType } from 'react';
import { FollowingScreen } from '../screens/following/FollowingScreen';
import { MeetHomeScreen } from '../screens/meet/MeetHomeScreen';
import { MeetsScreen } from '../screens/meets/MeetsScreen';
import { MedalReportScreen } from '../screens/reports/MedalReportScreen';
import { PodiumReportScreen } from '../screens/reports/PodiumReportScreen';
import { RecordReportScreen } from '../screens/reports/RecordReportScreen';
import { SessionReportScreen } from '../screens/reports/SessionReportScreen';
import { EventResultsScreen } from '../screens/results/EventResultsScreen';
import { AthleteScreen } from '../screens/schools/AthleteScreen';
import { SchoolScreen } from '../screens/schools/SchoolScreen';
import { TeamScoreDetailScreen } from '../screens/scores/TeamScoreDetailScreen';
import { MeetSearchScreen } from '../screens/search/MeetSearchScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { lazyComponent } from './lazyComponent';
import { setupRoutes } from './setupRoutes';
import type { RouteName, ScreenPropsOf } from './types';

interface Route<Name extends RouteName> {
  /** Parameters that the path does not name go in the query. */
  path: string;
  /** A heavy screen is `lazyComponent('ItsName')`, with a line in `screens/lazy.ts`. */
  screen?: ComponentType<ScreenPropsOf<Name>>;
  /** Covers the tab bar. Any other screen opens inside the current tab. */
  fullScreen?: boolean;
  /** Where Back leads from a link, if not to Meet Home (given a `meetId`) or to Meets. */
  parent?: RouteName;
}

export const routes: { [Name in RouteName]: Route<Name> } = {
  Meets: { path: '', screen: MeetsScreen },
  Search: { path: 'search', screen: SearchScreen },
  Following: { path: 'following', screen: FollowingScreen },

  MeetHome: { path: 'meets/:meetId', screen: MeetHomeScreen, parent: 'Meets' },
  EventResults: { path: 'events/:eventId', screen: EventResultsScreen },
  TeamScoreDetail: { path: 'meets/:meetId/scores/:gender/:schoolId', screen: TeamScoreDetailScreen },
  School: { path: 'meets/:meetId/schools/:schoolId', screen: SchoolScreen },
  Athlete: { path: 'meets/:meetId/athletes/:athleteId', screen: AthleteScreen },
  MeetSearch: { path: 'meets/:meetId/search', screen: MeetSearchScreen },

  MedalReport: { path: 'meets/:meetId/reports/medals', screen: MedalReportScreen },
  PodiumReport: { path: 'meets/:meetId/reports/podium', screen: PodiumReportScreen },
  MvpReport: { path: 'meets/:meetId/reports/mvp', screen: lazyComponent('MvpReportScreen') },
  RecordReport: { path: 'meets/:meetId/reports/records', screen: RecordReportScreen },
  SessionReport: { path: 'meets/:meetId/reports/sessions', screen: SessionReportScreen },

  Share: { path: 'meets/:meetId/share/:card', screen: lazyComponent('ShareScreen'), fullScreen: true },

  Settings: { path: 'settings', screen: SettingsScreen, fullScreen: true },
  SignIn: { path: 'sign-in', screen: lazyComponent('SignInScreen'), fullScreen: true, parent: 'Settings' },
  ...setupRoutes,
  ResultEntry: {
    path: 'timer/meets/:meetId/events/:eventId',
    screen: lazyComponent('ResultEntryScreen'),
    fullScreen: true,
    parent: 'MeetSetup',
  },
  Import: {
    path: 'timer/meets/:meetId/import',
    screen: lazyComponent('ImportScreen'),
    fullScreen: true,
    parent: 'MeetSetup',
  },
};

export const TABS = ['Meets', 'Search', 'Following'] as const;
export type TabName = (typeof TABS)[number];

export const isTab = (name: RouteName): name is TabName => TABS.some((tab) => tab === name);

export const routeNames = (Object.keys(routes) as RouteName[]).filter((name) => routes[name].screen);
