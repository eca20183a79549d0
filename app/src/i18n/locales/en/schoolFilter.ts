export const schoolFilter = {
  all: 'All schools',
  label: 'School: {{name}}',
  title: 'Choose a school',
  find: 'Find a school',
  none: 'No school by that name',
} as const;
