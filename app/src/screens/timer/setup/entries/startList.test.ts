import { entryProblems, withEntered } from './startList';

const athletes = (...ids: string[]) => ids.map((athleteId) => ({ athleteId }));
const enter = (drafts, ids: string[], lanes: number) =>
  withEntered(drafts, athletes(...ids), lanes, (key) => key);
const spelt = (drafts) => drafts.map(({ athleteId, heat, lane }) => `${athleteId} ${heat}/${lane}`);

it('fills lanes in turn, starts a new heat, and enters nobody twice', () => {
  const drafts = enter(enter([], ['a', 'b'], 2), ['b', 'c'], 2);
  expect(spelt(drafts)).toEqual(['a 1/1', 'b 1/2', 'c 2/1']);
});

it('goes on from the last lane in use, wherever it is in the list', () => {
  const typed = [
    { id: 'a', athleteId: 'a', heat: '2', lane: '5' },
    { id: 'b', athleteId: 'b', heat: '1', lane: '8' },
  ];
  expect(spelt(enter(typed, ['c'], 8)).at(-1)).toBe('c 2/6');
  expect(spelt(enter(typed, ['c'], 0)).at(-1)).toBe('c /');
});

it('marks a shared lane and an unreadable one, but not a heat without lanes', () => {
  const drafts = [
    ['a', '1', '3'],
    ['b', '', '3'],
    ['c', '2', '3'],
    ['d', '2', 'x'],
    ['e', '3', ''],
    ['f', '3', ''],
  ].map(([id, heat, lane]) => ({ id, heat, lane }));
  expect(Object.fromEntries(entryProblems(drafts))).toEqual({
    a: 'lane_taken',
    b: 'lane_taken',
    d: 'unreadable',
  });
});
