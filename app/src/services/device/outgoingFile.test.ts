import { safeFileName } from './outgoingFile';

test.each([
  ["Women's 4x100m / Final", 'Womens-4x100m-Final.csv'],
  ['../../etc/passwd', 'etc-passwd.csv'],
  ['Zoë 佐々木', 'Zoë-佐々木.csv'],
  ['???', 'file.csv'],
  ['ab '.repeat(40), `${'ab-'.repeat(19)}ab.csv`],
])('%s is saved as %s', (title, name) => {
  expect(safeFileName({ title, extension: 'csv' })).toBe(name);
});
