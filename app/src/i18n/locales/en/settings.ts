export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  theme: { system: 'System', light: 'Light', dark: 'Dark' },
  timers: 'For timers',
  signIn: 'Timer sign-in',
  signInHint: 'Set up meets and post results. Following a meet needs no account.',
  myMeets: 'My Meets',
  signedInAs: 'Signed in as {{email}}',
  server: {
    title: 'Server',
    label: 'Server address',
    hint: 'Where results come from. You can paste any meet’s link.',
    invalid: 'That is not a web address. Try one like results.example.org or 192.168.1.20:3000.',
    save: 'Use this server',
    reset: 'Use the default server',
    saved: 'Results now come from {{address}}.',
  },
} as const;
