import { raceOf, viewOf } from '../../../../../packages/rules/test/build-meet';
import { i18n } from '../../../i18n';
import { CARD_SIZES } from '../layout/sizes';
import { cardWords } from './cardContent';
import { cardsFor } from './cardsFor';
import { ALL_ON, TOGGLE_NAMES, toggleApplies, withToggles } from './toggles';

const all = (view, request) => cardsFor({ view, request, t: i18n.t }, CARD_SIZES.square);
const card = (kind, view, request = { eventId: 'e0' }) => all(view, request).find((one) => one.kind === kind);
const lines = ({ rows }) =>
  rows.map(({ place, name, value }) => [place?.short, name, value].filter(Boolean).join(' '));
const ALL_OFF = Object.fromEntries(TOGGLE_NAMES.map((name) => [name, false]));

const dash = {
  rows: [
    ['Alder/Moss', '10.41', { wind: 1.2 }],
    ['Birch/Lund', '10.60'],
    ['Alder/Reed', '10.70'],
  ],
};
const jump = {
  name: 'Long Jump',
  kind: 'field',
  rows: [
    ['Birch/Lund', '6.90', { wind: 2.4 }],
    ['Alder/Moss', '6.50'],
  ],
};

describe('a result', () => {
  const record = card('result', viewOf([dash], { records: [{ markText: '10.50' }] }));

  test('stands beside the record that it broke', () => {
    expect(cardWords(record)).toEqual([
      'Men 100m',
      'Moss',
      'Alder',
      '1st Place',
      '10.41',
      'Meet record',
      'Previous 10.50 · Old Holder, 1999',
      'Wind +1.2',
      'Team points 10',
      'Test Meet',
      'May 14, 2027',
      'Official result',
    ]);
  });

  test.each([
    ['meetName', ['Test Meet']],
    ['date', ['May 14, 2027']],
    ['school', ['Alder']],
    ['mark', ['10.41', 'Previous 10.50 · Old Holder, 1999', 'Wind +1.2']],
    ['place', ['1st Place', 'Team points 10']],
    ['record', ['Meet record', 'Previous 10.50 · Old Holder, 1999']],
  ])('without its %s loses only that', (toggle, lost) => {
    const kept = cardWords(withToggles(record, { ...ALL_ON, [toggle]: false }));
    expect(cardWords(record).filter((words) => !kept.includes(words))).toEqual(lost);
  });

  test('keeps its w, on the podium too', () => {
    expect(card('result', viewOf([jump])).figure).toEqual({ value: '6.90', unit: 'w' });
    expect(lines(card('podium', viewOf([jump])))).toEqual(['1 Lund 6.90w', '2 Moss 6.50']);
  });

  test('of a relay names its runners in order, and cannot lose its school', () => {
    const relay = card(
      'result',
      viewOf([{ name: '4x100m', rows: [['Alder#B', '43.10', { runners: ['Alder/Reed', 'Alder/Moss'] }]] }]),
    );
    expect(cardWords(relay).slice(0, 6)).toEqual([
      'Men 4x100m · B relay',
      'Alder',
      '1st Place',
      '43.10',
      'Leg 1 Reed',
      'Leg 2 Moss',
    ]);
    expect(TOGGLE_NAMES.filter((name) => !toggleApplies(relay, name))).toEqual(['school', 'record']);
  });

  test('of a long race shows four splits, the first and last among them', () => {
    const splits = [1, 2, 3, 4, 5, 6].map((mile) => ({ mile, elapsedText: `${mile * 5}:00` }));
    const { facts } = card(
      'result',
      viewOf([{ kind: 'xc', name: '10K', rows: [['Alder/Moss', '31:02', { splits }]] }]),
    );
    expect(facts.map(({ label, value }) => `${label} ${value}`)).toEqual([
      'Mile 1 5:00',
      'Mile 3 15:00',
      'Mile 4 20:00',
      'Mile 6 30:00',
    ]);
  });

  test('of a multi is its total, over its best parts', () => {
    const part = (name, mark) => ({
      name,
      kind: 'multi_part',
      parentMultiId: 'e0',
      rows: [['Alder/Moss', mark]],
    });
    const multi = card(
      'result',
      viewOf([{ kind: 'multi', name: 'Decathlon' }, part('100m', '10.92'), part('400m', '48.22')]),
    );
    expect(multi.figure).toEqual({ value: '1777', unit: 'PTS' });
    expect(multi.facts.map(({ label }) => label)).toEqual(['400m', '100m']);
  });

  test('of a prelim wins no medal', () => {
    const view = viewOf([{ ...dash, round: 'prelim' }]);
    expect(card('result', view)).toMatchObject({ ribbon: 'Men 100m Prelims', place: { medal: false } });
    expect(all(view, { eventId: 'e0' }).map(({ kind, ribbon }) => [kind, ribbon])[1]).toEqual([
      'podium',
      'Top 3',
    ]);
  });

  test('that was removed is not replaced by the winner’s', () => {
    const kinds = all(viewOf([dash]), { eventId: 'e0', resultId: 'gone' }).map(({ kind }) => kind);
    expect(kinds).toEqual(['podium', 'standings']);
  });
});

test('with every toggle off, what is not official still says so', () => {
  const view = viewOf([{ ...dash, status: 'unofficial' }, jump]);
  const said = (request) => all(view, request).map((one) => cardWords(withToggles(one, ALL_OFF)).at(-1));
  const provisional = 'Provisional · 1 of 2 events scored';
  expect(said({ eventId: 'e0' })).toEqual(['Unofficial', 'Unofficial', provisional, provisional]);
  expect(said({ gender: 'men' })).toEqual([provisional, provisional, provisional]);
});

test('a podium holds a whole tie, or counts who did not fit', () => {
  const tiedFor2nd = (count) =>
    card(
      'podium',
      viewOf([
        { rows: [['A/Won', '10.00'], ...Array.from({ length: count }, (_, n) => [`A/${n}`, '11.00'])] },
      ]),
    );
  expect(lines(tiedFor2nd(3))).toEqual(['1 Won 10.00', 'T2 0 11.00', 'T2 1 11.00', 'T2 2 11.00']);
  expect(tiedFor2nd(3).moreRows).toBeUndefined();
  expect(tiedFor2nd(7).moreRows).toBe('+ 3 more tied');
});

describe('teams', () => {
  const view = viewOf([dash, jump, { ...dash, division: 'JV', rows: [['Birch/Young', '12.00']] }]);

  test('a school’s scorers are added up over their events', () => {
    const team = card('team', view, { gender: 'men', schoolId: 'Alder' });
    expect(team).toMatchObject({ title: 'Alder', figure: { value: '24' }, status: { official: true } });
    expect(lines(team)).toEqual(['Moss 18', 'Reed 6']);
  });

  test('standings are those of the event’s division', () => {
    expect(lines(card('standings', view))).toEqual(['1 Alder 24', '2 Birch 18']);
    expect(lines(card('standings', view, { eventId: 'e2' }))).toEqual(['1 Birch 10']);
  });

  test('in cross country the low score leads, with its five scorers', () => {
    const race = viewOf([raceOf('ABAABABBABAC')]);
    expect(lines(card('standings', race, { eventId: 'e0', gender: 'men' }))).toEqual(['1 A 23', '2 B 32']);
    const team = card('team', race, { eventId: 'e0', schoolId: 'B' });
    expect(team.rows.map(({ place }) => place.number)).toEqual([2, 5, 7, 8, 10]);
    expect(team.facts.map(({ value }) => value)).toEqual(['1:23:47', '16:45.4', '8s']);
    expect(card('team', race, { eventId: 'e0', schoolId: 'C' })).toBeUndefined();
  });

  test('the MVP card follows the report’s filters, and names them', () => {
    expect(lines(card('mvp', view, { division: '' }))).toEqual(['T1 Lund 18', 'T1 Moss 18', '3 Reed 6']);
    const field = card('mvp', view, { gender: 'men', schoolId: 'Alder', sort: 'fieldPoints' });
    expect([field.ribbon, ...lines(field)]).toEqual(['Alder · Men · Field points', '1 Moss 8']);
  });
});
