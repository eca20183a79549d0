export const myMeets = {
  title: 'My Meets',
  empty: 'No meets yet',
  emptyHint: 'A new meet is a draft that only you can see until you publish it.',
  copy: 'Copy meet',
  createCopy: 'Create the copy',
  copyHint:
    'The copy is a draft with this meet’s sessions, events, schools, scoring, and records as they now stand. Athletes, entries and results stay behind.',
  publish: {
    label: 'Publish meet',
    title: 'Publish {{name}}?',
    message:
      'Anyone can then find it and see its schedule and rosters. You can still edit it, but not delete it.',
  },
  delete: {
    label: 'Delete draft',
    title: 'Delete {{name}}?',
    message:
      'Its sessions, events, schools, athletes, results and records go with it. This cannot be undone.',
  },
  account: 'Account',
  signOut: 'Sign out',
  unsentTitle_one: '{{count}} row is not sent yet',
  unsentTitle_other: '{{count}} rows are not sent yet',
  unsentMessage:
    'Unsent rows stay on this device. Spectators will not see them until you sign in here again.',
  leftBehind_one:
    '{{count}} row typed for {{address}} is not sent yet. Choose that address in Settings to send or read it.',
  leftBehind_other:
    '{{count}} rows typed for {{address}} are not sent yet. Choose that address in Settings to send or read them.',
  signOutAnyway: 'Sign out anyway',
  staySignedIn: 'Stay signed in',
  password: {
    change: 'Change password',
    current: 'Current password',
    new: 'New password',
    hint: 'At least {{length}} characters',
    show: 'Show passwords',
    otherDevices: 'Your other devices will have to sign in again.',
    changed: 'Your password is changed.',
  },
} as const;
