export { ChangePasswordScreen } from './ChangePasswordScreen';
export { CopyMeetScreen } from './CopyMeetScreen';
export { MyMeetsScreen } from './MyMeetsScreen';
