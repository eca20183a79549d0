import { fireEvent, render, screen } from '@testing-library/react-native';
import { viewOf } from '../../../../packages/rules/test/build-meet';
import { i18n } from '../../i18n';
import { awardWording } from '../scores/awardWording';
import { competitorWording } from './competitorWording';
import { TrackFieldResults } from './TrackFieldResults';

jest.mock('../../components/Glyph', () => ({ Glyph: () => null }));
// Each row words its competitor once as it draws, which makes this a count of redraws.
jest.mock('./competitorWording', () => {
  const actual = jest.requireActual('./competitorWording');
  return { ...actual, competitorWording: jest.fn(actual.competitorWording) };
});
jest.mock('../../navigation/types', () => ({ useAppNavigation: () => mockNavigation }));
const mockNavigation = { navigate: jest.fn() };
jest.useFakeTimers();

const resultsOf = (view) => <TrackFieldResults view={view} event={view.events[0]} />;
const sentences = () => screen.getAllByRole('button').map((row) => row.props.accessibilityLabel);

test('each row reads as one sentence, with rows that have no place last', () => {
  const rows = [
    ['A/Dee', 'DQ', { note: 'False start', wind: 2.3 }],
    ['A/Ann', '10.41', { wind: 2.3 }],
    ['B/Bo', '10.60'],
    ['C/Cy', '10.60'],
    ['B/Ex', '10.20', { exhibition: true }],
  ];
  render(resultsOf(viewOf([{ rows }])));
  expect(sentences()).toEqual([
    '1st, Ann, A, 10.41, Wind +2.3, wind-aided, 10 points',
    'Tied for 2nd, Bo, B, 10.60, 7 points',
    'Tied for 2nd, Cy, C, 10.60, 7 points',
    'Ex, B, 10.20, Exhibition',
    'Dee, A, disqualified, False start',
  ]);
  expect(screen.getByText('10.41w')).toBeOnTheScreen();
});

test('a relay names its runners, and the points that slide past a B team are explained', () => {
  const rows = [
    ['A#A', '42.00', { runners: ['A/Ann', 'A/Al'] }],
    ['A#B', '43.00'],
    ['B#A', '44.00'],
  ];
  const view = viewOf([{ name: '4x100m', rows }]);
  render(resultsOf(view));
  expect(sentences()).toEqual([
    '1st, A A, 42.00, 10 points, Ann, Al',
    '2nd, A B, 43.00, No points: only the A relay scores',
    '3rd, B A, 44.00, 8 points',
  ]);
  const explained = view.results.e0.rows.map((row) =>
    awardWording({ event: view.events[0], row }, view.meet, i18n.t),
  );
  expect(explained).toEqual(['', '', 'Scores as 2nd, past entrants who cannot score']);
});

test('a field event shows and speaks its series, and groups by flight', () => {
  const attempts = [{ mark: '6.01' }, { mark: 'X' }, { mark: '6.10' }];
  const rows = [
    ['A/Ann', '6.10', { heat: 2, attempts }],
    ['B/Bo', '5.90', { heat: 1 }],
  ];
  render(resultsOf(viewOf([{ name: 'Long Jump', kind: 'field', status: 'in_progress', rows }])));
  expect(screen.getByText('6.01')).toBeOnTheScreen();
  expect(sentences()[0]).toBe('1st, Ann, A, 6.10, Flight 2, Attempts: 6.01, X, 6.10');
  fireEvent.press(screen.getByRole('radio', { name: 'By flight' }));
  expect(screen.getAllByRole('heading').map(({ children }) => children[0])).toEqual(['Flight 1', 'Flight 2']);
});

test('a new mark redraws only its own row', () => {
  const rows = ['A/Ann', 'B/Bo', 'C/Cy'].map((who, index) => [who, `11.${index}0`]);
  const after = viewOf([{ status: 'in_progress', rows }]);
  const before = {
    ...after,
    events: [{ ...after.events[0] }],
    results: { e0: { rows: after.results.e0.rows.slice(0, 2) } },
  };
  render(resultsOf(before));
  competitorWording.mockClear();
  screen.rerender(resultsOf(after));
  expect(competitorWording.mock.calls.map(([row]) => row.athleteId)).toEqual(['C/Cy']);
});
