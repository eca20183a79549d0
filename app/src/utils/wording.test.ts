import { i18n } from '../i18n';
import { eventTitle, ordinal, pointsText } from './wording';

const { t } = i18n;

test.each([
  [{ name: 'Long Jump', kind: 'multi_part' }, 'Women Long Jump · Multi-event'],
  [{ name: 'Pentathlon Long Jump', kind: 'multi_part' }, 'Women Pentathlon Long Jump'],
  [{ name: '100m' }, 'Women 100m'],
  [{ name: 'Girls 100m' }, 'Girls 100m'],
  [{ name: 'Women’s 100m', round: 'prelim' }, 'Women’s 100m Prelims'],
  [{ name: '100m Semifinals', round: 'semi' }, 'Women 100m Semifinals'],
  [{ name: '100m', division: 'JV' }, 'Women 100m · JV'],
  [{ name: 'Varsity 100m', division: 'Varsity' }, 'Women Varsity 100m'],
])('an event’s title says each thing once: %j', (fields, title) => {
  expect(eventTitle({ gender: 'women', round: 'final', division: null, ...fields }, t)).toBe(title);
});

test('ordinals', () => {
  const written = [1, 2, 3, 4, 10, 11, 13, 21, 112, 1002].map((n) => ordinal(n, t));
  expect(written.join(' ')).toBe('1st 2nd 3rd 4th 10th 11th 13th 21st 112th 1002nd');
});

test('points', () => {
  expect([1, 0.25, 7 / 3].map((points) => pointsText(points, t))).toEqual([
    '1 point',
    '0.25 points',
    '2.33 points',
  ]);
});
