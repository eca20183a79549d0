import { expect, test } from 'vitest';
import { timeZone } from '../src/schemas/fields';

test.each([
  ['US/Eastern', 'America/New_York'],
  ['america/chicago', 'America/Chicago'],
  ['America/Indiana/Indianapolis', 'America/Indiana/Indianapolis'],
  ['UTC', 'UTC'],
])('%s is stored as %s', (typed, stored) => {
  expect(timeZone.parse(typed)).toBe(stored);
});

test('a name that is no zone is refused', () => {
  expect(timeZone.safeParse('Eastern').error?.issues[0].message).toMatch(/IANA/);
});
