import { describe, expect, it } from 'vitest';
import { advance, nextPosition, preferredLanes, seedPositions, usualRule } from '../src/programme';
import { earlierRounds } from '../src/schedule';
import { deriveEvent } from '../src/scoring';

const prelim = { name: '100m', kind: 'track', round: 'prelim', gender: 'men', division: null };

/** Each line is "name heat mark", with the judges' place in the heat if it matters. */
function run(lines, event = prelim) {
  const rows = lines.map((line, seq) => {
    const [id, heat, markText, heatPlace] = line.split(' ');
    return {
      id,
      seq,
      athleteId: id,
      heat: Number(heat),
      markText,
      heatPlace: heatPlace && Number(heatPlace),
    };
  });
  return deriveEvent(event, rows, {}, { athletes: [], schools: [] }).rows;
}
const through = ({ qualifiers }) => qualifiers.map(({ row, by }) => `${row.id}${by === 'place' ? 'Q' : 'q'}`);
const tied = ({ ties }) => ties.map(({ rows, ...tie }) => ({ ...tie, ids: rows.map((row) => row.id) }));

describe('advancing to a final', () => {
  it('takes places in each heat, then times, and seeds heat winners first', () => {
    const rows = run([
      'a 1 10.50',
      'b 1 10.60',
      'c 1 10.70',
      'd 1 10.80',
      'e 2 11.00',
      'f 2 11.10',
      'g 2 11.20',
    ]);
    const result = advance(prelim, rows, { perHeat: 2, byMark: 2 });
    expect(through(result)).toEqual(['aQ', 'eQ', 'bQ', 'fQ', 'cq', 'dq']);
    expect(result.ties).toEqual([]);
  });

  it('leaves out those with no place, even when spots remain', () => {
    const rows = run(['a 1 DQ', 'b 1 10.60', 'c 1 DNF', 'd 2 DNS']);
    expect(through(advance(prelim, rows, { perHeat: 2, byMark: 4 }))).toEqual(['bQ']);
  });

  it("separates the last spot by thousandths, and by the judges' order within a heat", () => {
    const rule = { perHeat: 0, byMark: 1 };
    expect(through(advance(prelim, run(['a 1 10.508', 'b 2 10.502']), rule))).toEqual(['bq']);
    expect(through(advance(prelim, run(['a 1 10.50 2', 'b 1 10.50 1']), rule))).toEqual(['bq']);
  });

  it('reports a tie for the last spot and lets nobody through it unasked', () => {
    const rows = run(['a 1 10.50', 'b 1 10.90', 'c 2 10.60', 'd 2 10.90', 'e 2 11.00']);
    const rule = { perHeat: 1, byMark: 1 };
    const open = advance(prelim, rows, rule);
    expect(through(open)).toEqual(['aQ', 'cQ']);
    expect(tied(open)).toEqual([{ heat: null, spots: 1, ids: ['b', 'd'], settled: false }]);

    const runOff = advance(prelim, rows, rule, new Set(['d']));
    expect([through(runOff), runOff.ties[0].settled]).toEqual([['aQ', 'cQ', 'dq'], true]);
    expect(through(advance(prelim, rows, rule, new Set(['b', 'd'])))).toHaveLength(4);
  });

  it("does not let one heat's judges decide a tie with another heat", () => {
    const rows = run(['a 1 10.50 1', 'b 1 10.50 2', 'c 2 10.40 1', 'd 2 10.50 2']);
    expect(tied(advance(prelim, rows, { perHeat: 1, byMark: 1 }))[0].ids.sort()).toEqual(['b', 'd']);
  });

  it('gives the loser of a tie within a heat a chance by time', () => {
    const rows = run(['a 1 10.50', 'b 1 10.50', 'c 2 10.70', 'd 2 10.80']);
    const result = advance(prelim, rows, { perHeat: 1, byMark: 1 }, new Set(['b']));
    expect(tied(result)).toEqual([{ heat: 1, spots: 1, ids: ['a', 'b'], settled: true }]);
    expect(through(result)).toEqual(['bQ', 'cQ', 'aq']);
  });

  it('takes the longest marks of a field event', () => {
    const jump = { ...prelim, name: 'Long Jump', kind: 'field' };
    const rows = run(['a 1 6.10', 'b 2 21-04.25', 'c 2 5.90'], jump);
    expect(through(advance(jump, rows, { perHeat: 0, byMark: 2 }))).toEqual(['bq', 'aq']);
  });

  it('proposes a rule that fills the lanes', () => {
    const rules = [1, 2, 3, 4, 8, 9].map((heats) => Object.values(usualRule(heats, 8)).join('+'));
    expect(rules).toEqual(['0+8', '3+2', '2+2', '1+4', '1+0', '0+8']);
  });

  it('finds the earlier rounds of the same event, however they are spelt', () => {
    const final = { ...prelim, name: 'Men 100 Meter Dash', round: 'final' };
    const semi = { ...prelim, round: 'semi' };
    const others = [
      { ...prelim, gender: 'women' },
      { ...prelim, name: '100m Hurdles' },
      { ...prelim, division: 'JV' },
    ];
    expect(earlierRounds(final, [prelim, semi, final, ...others])).toEqual([semi, prelim]);
    expect(earlierRounds(prelim, [prelim, semi, final])).toEqual([]);
  });
});

describe('lanes', () => {
  const spelt = (positions) => positions.map(({ heat, lane }) => `${heat}/${lane}`).join(' ');

  it('seeds from the middle outwards', () => {
    expect(preferredLanes(8)).toEqual([4, 5, 3, 6, 2, 7, 1, 8]);
    expect(preferredLanes(6)).toEqual([3, 4, 2, 5, 1, 6]);
    expect(preferredLanes(9)).toEqual([5, 6, 4, 7, 3, 8, 2, 9, 1]);
  });

  it('zigzags through semi-finals, and runs the fastest section of a final last', () => {
    expect(spelt(seedPositions(6, 4, false))).toBe('1/2 2/2 2/3 1/3 1/1 2/1');
    expect(spelt(seedPositions(6, 4, true))).toBe('2/2 2/3 2/1 1/2 1/3 1/1');
  });

  it('gives every seed a lane of their own on the track', () => {
    for (let count = 1; count <= 40; count++) {
      for (const [lanes, isFinal] of [4, 6, 8, 9].flatMap((width) => [
        [width, true],
        [width, false],
      ])) {
        const positions = seedPositions(count, lanes, isFinal);
        expect(new Set(spelt(positions).split(' ')).size).toBe(count);
        expect(positions.every(({ heat, lane }) => heat >= 1 && lane >= 1 && lane <= lanes)).toBe(true);
      }
    }
  });

  it('starts a new heat when the lanes are full', () => {
    expect(
      spelt([undefined, { heat: 1, lane: 7 }, { heat: 1, lane: 8 }].map((last) => nextPosition(last, 8))),
    ).toBe('1/1 1/8 2/1');
  });
});
