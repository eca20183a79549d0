export const reports = {
  combined: 'Combined',
  emptyHint: 'Events count here as soon as they are official.',
  MvpReport: { title: 'MVP Report', hint: 'The highest-scoring athletes' },
  MedalReport: { title: 'Medal Count', hint: 'Gold, silver and bronze by team' },
  PodiumReport: { title: 'Podium Report', hint: 'The top finishers of every event' },
  RecordReport: { title: 'Record Report', hint: 'Records broken, beside the previous mark' },
  SessionReport: { title: 'Session Report', hint: 'Everything in each session, in order' },
  medals: {
    gold: 'Gold',
    silver: 'Silver',
    bronze: 'Bronze',
    spoken: '{{gold}} gold, {{silver}} silver, {{bronze}} bronze',
  },
  podium: { depth: 'Places', top: 'Top {{n}}', share: 'Share the podium of {{name}}' },
  records: {
    previous: 'Previous {{mark}}',
    heldBy: 'Previously held by {{holder}}, {{year}}',
    emptyTitle: 'No records broken',
    emptyHint: 'An official mark that beats a record will be listed here.',
  },
  sessions: { count_one: '{{count}} event', count_other: '{{count}} events' },
} as const;
