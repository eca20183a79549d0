import { deriveMeet } from '@tfr/rules/scoring';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { meetHistory } from '../../rules/test/arbitrary-meet';
import { enter, TODAY } from '../../rules/test/build-meet';
import { diffMeet, epochOf, newEpochVersion, patchMeet } from '../src/feed';

const overTheWire = (value) => JSON.parse(JSON.stringify(value));

function snapshotsOf(states) {
  let derived;
  return states.map((state, version) => {
    derived = deriveMeet(state, TODAY, derived);
    return { ...derived.view, version };
  });
}

test('a copy that applies every patch equals a fresh snapshot at each step', () => {
  fc.assert(
    fc.property(meetHistory, (states) => {
      const snapshots = snapshotsOf(states);
      let copy = overTheWire(snapshots[0]);
      for (const [index, snapshot] of snapshots.slice(1).entries()) {
        copy = patchMeet(copy, overTheWire(diffMeet(snapshots[index], snapshot)));
        expect(copy).toStrictEqual(overTheWire(snapshot));
      }
    }),
    { seed: 2027, numRuns: 25 },
  );
});

test('a patch from another version is refused, and untouched rows stay the same objects', () => {
  const full = enter([
    {
      status: 'in_progress',
      rows: [
        ['A/a', '11'],
        ['A/b', '12'],
      ],
    },
  ]);
  const [before, after] = snapshotsOf([{ ...full, rows: { e0: full.rows.e0.slice(0, 1) } }, full]);
  const patch = diffMeet(before, after);
  expect(patchMeet(after, patch)).toBeNull();
  expect(patchMeet(before, patch).results.e0.rows[0]).toBe(before.results.e0.rows[0]);
});

test('a runner inserted tenth of 3,000 is a patch of a few kilobytes', () => {
  const rows = Array.from({ length: 3000 }, (_, index) => [
    `S${(index * 37) % 429}/${index}`,
    (900 + index / 5).toFixed(1),
    {
      splits: [1, 2, 3].map((mile) => ({
        mile,
        elapsedText: (mile * 280 + ((index * 7 * mile) % 500) / 10).toFixed(1),
      })),
    },
  ]);
  const full = enter([{ kind: 'xc', status: 'in_progress', distanceMiles: 3.107, rows }]);
  const [before, after] = snapshotsOf([
    { ...full, rows: { e0: full.rows.e0.filter((_, index) => index !== 9) } },
    full,
  ]);
  const patch = overTheWire(diffMeet(before, after));
  expect(JSON.stringify(patch).length).toBeLessThan(5000);
  expect(patchMeet(before, patch)).toEqual(after);
});

test('a new epoch is later than the last even when the clock is behind', () => {
  const first = newEpochVersion(Date.parse('2027-05-14'));
  expect(epochOf(first + 500)).toBe(epochOf(first));
  expect(epochOf(newEpochVersion(0, first + 500))).toBe(epochOf(first) + 1);
});
