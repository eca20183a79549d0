import { lazyComponent } from './lazyComponent';

const underMyMeets = { fullScreen: true, parent: 'MyMeets' } as const;
const underSetup = { fullScreen: true, parent: 'MeetSetup' } as const;
const MEET = 'timer/meets/:meetId';

/** My Meets, Meet Setup and their forms. */
export const setupRoutes = {
  MyMeets: { path: 'timer', screen: lazyComponent('MyMeetsScreen'), fullScreen: true, parent: 'Settings' },
  ChangePassword: { path: 'timer/password', screen: lazyComponent('ChangePasswordScreen'), ...underMyMeets },
  NewMeet: { path: 'timer/new', screen: lazyComponent('NewMeetScreen'), ...underMyMeets },
  CopyMeet: { path: `${MEET}/copy`, screen: lazyComponent('CopyMeetScreen'), ...underMyMeets },
  MeetSetup: { path: MEET, screen: lazyComponent('MeetSetupScreen'), ...underMyMeets },
  MeetDetails: { path: `${MEET}/details`, screen: lazyComponent('MeetDetailsScreen'), ...underSetup },
  Template: { path: `${MEET}/template`, screen: lazyComponent('TemplateScreen'), ...underSetup },
  SessionForm: { path: `${MEET}/session`, screen: lazyComponent('SessionFormScreen'), ...underSetup },
  Reorder: {
    path: `${MEET}/sessions/:sessionId/order`,
    screen: lazyComponent('ReorderScreen'),
    ...underSetup,
  },
  EventForm: { path: `${MEET}/event`, screen: lazyComponent('EventFormScreen'), ...underSetup },
  PushBack: { path: `${MEET}/events/:eventId/delay`, screen: lazyComponent('PushBackScreen'), ...underSetup },
  Entries: { path: `${MEET}/events/:eventId/entries`, screen: lazyComponent('EntriesScreen'), ...underSetup },
  FillFinal: {
    path: `${MEET}/events/:eventId/fill`,
    screen: lazyComponent('FillFinalScreen'),
    ...underSetup,
  },
  SchoolForm: { path: `${MEET}/school`, screen: lazyComponent('SchoolFormScreen'), ...underSetup },
  AthleteForm: { path: `${MEET}/athlete`, screen: lazyComponent('AthleteFormScreen'), ...underSetup },
  Paste: { path: `${MEET}/paste/:kind`, screen: lazyComponent('PasteScreen'), ...underSetup },
  Scoring: { path: `${MEET}/scoring`, screen: lazyComponent('ScoringScreen'), ...underSetup },
  RecordForm: { path: `${MEET}/record`, screen: lazyComponent('RecordFormScreen'), ...underSetup },
} as const;
