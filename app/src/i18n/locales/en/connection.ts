export const connection = {
  offline: 'Offline',
  offlineSince: 'Offline, updated {{time}}',
  offlineSinceDay: 'Offline, updated {{time}} on {{day}}',
  reconnecting: 'Reconnecting…',
  errors: {
    noAnswer: 'Can’t reach the server. Check your connection and try again.',
    unexpected: 'Something went wrong. Try again.',
  },
  signIn: {
    title: 'Sign In',
    heading: 'For meet timers',
    lead: 'Set up meets and post results.\nSpectators need no account.',
    expiredHeading: 'Sign in to carry on',
    expiredLead: 'Your sign-in has ended.\nWhat you typed is still here.',
    email: 'E-mail',
    password: 'Password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    submit: 'Sign in',
    help: 'No account, or forgot your password? Ask whoever runs {{server}}.',
  },
} as const;
