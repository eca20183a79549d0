// Everything that a spectator's first visit can do without, loaded by the one import() in lazyComponent.ts.
// It must stay one: Metro moves whatever two lazy chunks share into the first download.
import '../i18n/lazyTexts';

export { SignInScreen } from './timer/sign-in/SignInScreen';
export { ShareScreen } from './share/ShareScreen';
export { MeetLink } from './meet/MeetLink';
export { ResultEntryScreen } from './timer/entry/ResultEntryScreen';
export * from './timer/meets';
export * from './timer/setup';
export { ImportScreen } from './timer/import/ImportScreen';
export { MvpReportScreen } from './mvp/MvpReportScreen';
export { AddToCalendar } from './schedule/AddToCalendar';
