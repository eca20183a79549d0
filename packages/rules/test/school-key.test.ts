import { expect, test } from 'vitest';
import { schoolKey } from '../src';

test.each([
  ["St. Mary's H.S.", 'St Marys High School', true],
  ['Saint Mary’s', 'ST MARYS H. S.', true],
  ['Peña & Ross Senior High', 'Pena and Ross', true],
  ['Central', 'Central Catholic', false],
  ['Central High School', 'Central Middle School', false],
  ['東京', '大阪', false],
])('%s and %s: %s', (a, b, same) => {
  expect(schoolKey(a) === schoolKey(b)).toBe(same);
});
