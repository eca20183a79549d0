import fc from 'fast-check';
import { raceOf, viewOf } from '../../../../../packages/rules/test/build-meet';
import { i18n } from '../../../i18n';
import { cardsFor } from '../content/cardsFor';
import { ALL_ON, TOGGLE_NAMES, withToggles } from '../content/toggles';
import { fitText, SMALLEST_TEXT } from './fitText';
import { layOutCard } from './layOutCard';
import { CARD_SIZES, MARGIN } from './sizes';

const name = fc.oneof(
  fc.constantFrom(
    'Li',
    'Okafor',
    'W'.repeat(80),
    'Nguyễn Çağlayan',
    '佐々木'.repeat(20),
    'Mountain View '.repeat(5),
  ),
  fc
    .string({ unit: fc.constantFrom(...'WMaeit -Ễç美Ж'), minLength: 1, maxLength: 79, size: 'max' })
    .map((text) => `A${text}`),
);
const names = fc.array(name, { minLength: 6, maxLength: 6 });
const toggles = fc.oneof(
  fc.constant(ALL_ON),
  fc.record(Object.fromEntries(TOGGLE_NAMES.map((one) => [one, fc.boolean()]))),
);

/** Every kind of card at its fullest, under these names. */
function cardsNamed([meet, event, school, first, last, holder], size) {
  const runners = [1, 2, 3, 4].map((leg) => `A/${leg}`);
  const view = viewOf(
    [
      {
        rows: [
          ['A/1', '10.41', { wind: 1 }],
          ['B/2', '10.50'],
          ['A/3', '10.60'],
        ],
      },
      {
        name: '4x400m',
        rows: [
          ['A#B', '3:10.00', { runners }],
          ['B#A', '3:11.00'],
        ],
      },
      raceOf('ABABABABABCCCCCDDDDD', { division: event }),
      {
        name: event,
        kind: 'field',
        status: 'in_progress',
        rows: [...'ABCDEFGHIJ'].map((who) => [`${who}/1`, '119-08.25']),
      },
    ],
    {
      name: meet,
      records: ['100m', '4x400m'].flatMap((eventName) =>
        ['meet', 'facility', 'conference'].map((scope) => ({
          eventName,
          scope,
          holder,
          markText: '4:00.00',
        })),
      ),
    },
  );
  const renamed = {
    ...view,
    schools: view.schools.map((one) => ({ ...one, name: school })),
    athletes: view.athletes.map((one) => ({ ...one, first, last })),
  };
  const requests = [...view.events.map(({ id }) => ({ eventId: id })), { gender: 'men', schoolId: 'A' }, {}];
  return requests.flatMap((request) => cardsFor({ view: renamed, request, t: i18n.t }, size));
}

const CROWDED = [
  'Mountain View '.repeat(5),
  'Ễç Ж '.repeat(15),
  'Ễç 美 '.repeat(15),
  'Ễç'.repeat(9),
  'Ễç Ễç Ễç Ễç Ễç Ễç',
  'Ễç '.repeat(25),
];

const overlap = (a, b) =>
  a.x < b.x + b.width - 1 && b.x < a.x + a.width - 1 && a.y < b.y + b.height - 1 && b.y < a.y + a.height - 1;

test.each(Object.entries(CARD_SIZES))(
  'whatever the names, a %s keeps its text apart and inside its margins',
  (_, size) => {
    fc.assert(
      fc.property(names, toggles, fc.boolean(), (given, on, hasPhoto) => {
        for (const card of cardsNamed(given, size)) {
          const { pieces, pictureBottom } = layOutCard(withToggles(card, on), size, hasPhoto);
          const lines = pieces.filter(({ kind }) => kind === 'text');
          const strays = lines.filter(
            (line) =>
              line.x < MARGIN - 1 ||
              line.x + line.width > size.width - MARGIN + 1 ||
              line.y < size.clearTop ||
              line.y + line.height > size.height - size.clearBottom + 1 ||
              lines.some((other) => other !== line && overlap(line, other)),
          );
          expect([card.kind, strays]).toEqual([card.kind, []]);
          expect(pictureBottom).toBeGreaterThan(0);
          if (hasPhoto) expect(pictureBottom).toBeLessThan(size.photoArea.height);
        }
      }),
      { seed: 7, numRuns: 10, endOnFailure: true, examples: [[CROWDED, ALL_ON, false]] },
    );
  },
);

test('the layout closes up around what is off, and the picture grows', () => {
  const [result] = cardsNamed(['Meet', '100m', 'Alder', 'Ada', 'Moss', 'Holder'], CARD_SIZES.story);
  const pictureWith = (on) =>
    layOutCard(withToggles(result, { ...ALL_ON, ...on }), CARD_SIZES.story, false).pictureBottom;
  expect(pictureWith({ record: false, mark: false })).toBeGreaterThan(pictureWith({}) + 100);
});

test('text shrinks, then wraps, and is cut short only below the smallest readable size', () => {
  const fit = (width) =>
    fitText('MOUNTAIN VIEW ACADEMY', { face: 'display', size: 100, wrappedSize: 70, width });
  expect(fit(1000)).toEqual({ lines: ['MOUNTAIN VIEW ACADEMY'], size: 100 });
  expect(fit(800)).toMatchObject({ lines: ['MOUNTAIN VIEW ACADEMY'], size: expect.any(Number) });
  expect(fit(300).lines).toHaveLength(2);
  expect(fit(100)).toEqual({ lines: ['MOUNTAIN', 'VIEW ACA…'], size: SMALLEST_TEXT });
});
