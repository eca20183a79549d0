import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Gender, MvpOptions } from '@tfr/rules';

export type MeetTab = 'schedule' | 'results' | 'scores' | 'reports';
export type SetupTab = 'events' | 'schools' | 'athletes' | 'scoring';
export type ShareCardKind = 'result' | 'team' | 'standings' | 'podium' | 'mvp';

type InMeet = { meetId: string };

/** Every screen's parameters. They travel in links, so each is text. */
export type RouteParams = {
  Meets: undefined;
  Search: undefined;
  Following: undefined;

  MeetHome: InMeet & { tab?: MeetTab };
  EventResults: { eventId: string; meetId?: string };
  TeamScoreDetail: InMeet & { schoolId: string; gender: Gender; division?: string; eventId?: string };
  School: InMeet & { schoolId: string };
  Athlete: InMeet & { athleteId: string };
  MeetSearch: InMeet;

  MedalReport: InMeet;
  PodiumReport: InMeet;
  MvpReport: InMeet;
  RecordReport: InMeet;
  SessionReport: InMeet;

  Share: InMeet & {
    card: ShareCardKind;
    eventId?: string;
    resultId?: string;
    schoolId?: string;
    gender?: Gender;
    /** On the MVP card: left out for every division, empty for the events that name none. */
    division?: string;
    /** The MVP Report's other filters. */
    sort?: MvpOptions['sort'];
    relayLegs?: 'true';
    /** The Podium Report's depth: 3, 5 or 8. */
    top?: string;
  };

  Settings: undefined;
  SignIn: undefined;
  MyMeets: { done?: 'password' } | undefined;
  ChangePassword: undefined;
  NewMeet: undefined;
  CopyMeet: InMeet;
  MeetSetup: InMeet & { tab?: SetupTab };
  MeetDetails: InMeet;
  Template: InMeet;
  SessionForm: InMeet & { sessionId?: string };
  Reorder: InMeet & { sessionId: string };
  EventForm: InMeet & { eventId?: string; sessionId?: string };
  PushBack: InMeet & { eventId: string };
  Entries: InMeet & { eventId: string };
  FillFinal: InMeet & { eventId: string };
  SchoolForm: InMeet & { schoolId?: string };
  AthleteForm: InMeet & { athleteId?: string; schoolId?: string };
  Paste: InMeet & { kind: 'schools' | 'athletes' };
  Scoring: InMeet;
  RecordForm: InMeet & { recordId?: string };
  ResultEntry: InMeet & { eventId: string };
  Import: InMeet;
};

export type RouteName = keyof RouteParams;
export type ScreenPropsOf<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
export type AppNavigator = NativeStackNavigationProp<RouteParams>;

/** Any screen can `navigate` to any other by name, but for the three tabs' first screens. */
export const useAppNavigation = (): AppNavigator => useNavigation<AppNavigator>();
