export const multi = {
  after_one: 'After {{done}} of {{count}} event',
  after_other: 'After {{done}} of {{count}} events',
  underWay: '{{name}} under way',
  part: 'Multi-event',
  parts: 'Events of this contest',
  overall: 'Overall standings',
  record: '{{points}} · Record',
} as const;
