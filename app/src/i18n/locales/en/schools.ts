export const schools = {
  title: 'School',
  follow: 'Follow',
  following: 'Following',
  followed: 'a school you follow',
  shortcut: 'Following: {{name}}',
  pages: { label: 'School pages', results: 'Results', roster: 'Roster' },
  noResultsHint: 'This school’s marks in every event will be listed here.',
  noRoster: 'No roster yet',
  noRosterHint: 'Athletes appear once the timer enters them.',
  grade: 'Grade {{grade}}',
  open: 'School page',
  athlete: {
    title: 'Athlete',
    open: 'All their results',
    noResultsHint: 'This athlete’s marks will be listed here.',
  },
} as const;
