import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeFile, FileRefused, readTimingFile, readTimingText } from '../src';
import { CSV, damaged, ENTRIES, FIXTURES, LIF, REPORT } from './fixtures';

const withoutLines = (file) =>
  JSON.parse(JSON.stringify(file, (key, value) => (key === 'line' ? undefined : value)));
const read = async (content: string | Buffer) => withoutLines(await readTimingFile(Buffer.from(content)));
const utf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');

describe.each(Object.entries(FIXTURES))('%s reads the same', (name, text) => {
  const separated = (separator: string) => text.replaceAll(name === 'ENTRIES' ? ';' : ',', separator);
  const variants = {
    'as Windows-1252': Buffer.from(text, 'latin1'),
    'as UTF-8 with a byte order mark': `\ufeff${text}`,
    'as UTF-16': utf16(text),
    'as big-endian UTF-16': utf16(text).swap16(),
    'with line feeds': text.replaceAll('\r', ''),
    'with carriage returns': text.replaceAll('\n', ''),
    'with empty rows': text.replaceAll('\r\n', '\r\n\r\n'),
    'under a title': `Spring meet, day 1\r\n\r\n${text}`,
    ...(name !== 'REPORT' && {
      'with tabs': separated('\t'),
      'with semicolons and decimal commas': separated(';').replace(/(\d)\.(\d)/g, '$1,$2'),
    }),
  };
  it.each(Object.entries(variants))('%s', async (_, variant) => {
    const clean = await read(text);
    expect(clean.problems).toEqual([]);
    expect(await read(variant)).toEqual(clean);
  });
});

describe("Hy-Tek's printed results", () => {
  it('give marks without their decorations, and schools by their full names', async () => {
    const [dash, jump, relay] = (await read(REPORT)).events;
    expect(dash).toMatchObject({ name: 'Girls 100 Meter Dash', number: '1', round: 'final', scoring: true });
    expect(dash.rows).toMatchObject([
      {
        place: 1,
        first: 'Zoé',
        last: 'Muñoz',
        grade: '11',
        school: 'Alder Creek Academy',
        mark: '12.10',
        wind: 1.1,
        heat: 2,
      },
      { place: 2, school: 'Birchwood High School', mark: '12.604', wind: -0.4, points: 3 },
      { place: 3, mark: '12.609', nonScoring: true },
      { school: 'Unattached', mark: '12.90', exhibition: true },
      { mark: 'DQ', note: 'lane' },
    ]);
    expect(jump.rows).toMatchObject([
      {
        mark: '1.57m',
        points: 5,
        attempts: [{ tries: 'P' }, { mark: '1.57', tries: 'XO' }, { tries: 'XXX' }],
      },
    ]);
    expect(relay).toMatchObject({
      scoring: false,
      rows: [{ relay: { letter: 'B', runners: [{ last: 'Muñoz' }, { bib: '17' }] } }],
    });
  });

  it.each([
    ['copied from a web page', REPORT.replace(/ +/g, ' ')],
    [
      'as HTML',
      `<html><head><title>Event 9 x</title></head><body><pre>${REPORT.replaceAll('ñ', '&ntilde;')}</pre></body></html>`,
    ],
    [
      'as HTML from a word processor',
      `<html><body>${REPORT.split('\r\n')
        .map((line) => `<p><span\nlang=en>${line.replaceAll(' ', '&nbsp;')}</span></p>`)
        .join('\n')}`,
    ],
    [
      'over two pages',
      REPORT.replace(
        '  3 Lane',
        `Hy-Tek's Meet Manager  Page 2\r\n${REPORT.split('\r\n').slice(0, 7).join('\r\n').replace('Event', '....Event')}\r\n  3 Lane`,
      ),
    ],
  ])('read the same %s', async (_, text) => expect(await read(text)).toEqual(await read(REPORT)));

  it('score where the Points column is hidden but a team table is printed', async () => {
    const { events } = await read(REPORT.replace(/ Points|(?<= {2})[35] {3}(?=\r|12)(?<!Academy.*)/g, ''));
    expect(events.map(({ scoring }) => scoring)).toEqual([undefined, undefined, undefined]);
  });

  it("take divisions from the team tables' titles", async () => {
    const { events } = await read(
      REPORT.replace('Meter Dash', 'Meter Dash Junior Divis').replace('Women -', 'Women - Junior Division -'),
    );
    expect(events.map(({ division }) => division)).toEqual(['Junior Division', null, null]);
  });

  it('never add rows to the event above a title that cannot be read', async () => {
    const { events, problems } = await read(
      REPORT.replace('Event 3  Girls 4x100 Meter Relay', 'Mascot race').replace('51.20', '5.12'),
    );
    expect(events.map(({ rows }) => rows.length)).toEqual([5, 1]);
    expect(problems[1].message).toContain('no event title');
  });

  it('report a row that cannot be read, by its line in the file', () => {
    const { problems } = readTimingText(`<html>\n<pre>${REPORT.replace('12.61  -0.4  1   3   12.604', '')}`);
    expect(problems).toEqual([{ line: 11, message: 'The row has no mark that can be read' }]);
  });
});

it('prints official marks, rounded up in whole numbers', () => {
  expect(describeFile(readTimingText(LIF))).toMatchObject({
    events: [
      {
        wind: 1,
        rows: [{ markText: '16.01' }, { markText: '17.60' }, { place: null, markText: null, status: 'dq' }],
      },
    ],
  });
});

it.each([LIF, FIXTURES.LFF, FIXTURES.EVT, FIXTURES.PPL, FIXTURES.SCH])(
  'reads a Lynx file whose whole numbers a spreadsheet saved as 1.0',
  async (text) => {
    expect(await read(text.replace(/(?<=^|,)\d+(?=,|\r)/gm, '$&.0'))).toEqual(await read(text));
  },
);

it("keeps no birth date, address or phone number from Hy-Tek's entries", async () => {
  const file = await read(ENTRIES);
  expect(file.events.map(({ name }) => name)).toEqual(['110m Hurdles', '4x400m Relay']);
  expect(file.roster).toMatchObject([{ last: 'Muñoz', bib: '405' }]);
  expect(JSON.stringify(file)).not.toMatch(/20(09|10)|Elm|555/);
});

it('reads headings in any case, and event titles between the rows', async () => {
  expect(await read(CSV.replace(/^.*/, (headings) => headings.toUpperCase()))).toEqual(await read(CSV));
  const { events } = await read(
    'Girls 100m\nName,School,Time\nAda Moss,Alder,12.41\nBoys 200m\nBo Reed,Birch,23.10',
  );
  expect(events.map(({ name, rows }) => [name, rows.length])).toEqual([
    ['Girls 100m', 1],
    ['Boys 200m', 1],
  ]);
});

it('reports a damaged first line of a schedule, and a row of dashes among entries', () => {
  expect(readTimingText(',1,1\n1,1,2\n2,1,1').problems).toMatchObject([{ line: 1 }]);
  expect(readTimingText('Event,Name,Bib\n,,-\n100m,Ada Moss,7').problems).toMatchObject([{ line: 2 }]);
});

it('refuses a time that a spreadsheet turned into hours', async () => {
  const { problems } = await read('Event,Name,Time\nGirls 5K,Ada Moss,19:39:00');
  expect(problems).toEqual([{ message: expect.stringContaining('reads as hours') }]);
});

it.each([
  ['', 'empty'],
  ['%PDF-1.4', 'PDF'],
  ['PK\x03\x04', 'workbook'],
  ['\x7fELF\x02\x01\x01\0\0\0', 'not a text file'],
  ['Dear coaches,\nthe bus leaves at 9.', 'not a timing file'],
  ['H;Alder Invitational;05/12/2040;05/12/2040;MM;05/12/2040;', 'semicolon results'],
  ['\n'.repeat(400_001).concat('x'), '400,000 lines'],
])('refuses a file of the wrong kind, naming the cause (%#)', (content, cause) =>
  expect(read(content)).rejects.toThrow(cause),
);

it.each(Object.entries(FIXTURES))(
  '%s, damaged at random, is read or refused and never crashes',
  (_, text) => {
    const isHandled = (content: string) => {
      try {
        return JSON.stringify(describeFile(readTimingText(content))).length > 0;
      } catch (error) {
        if (error instanceof FileRefused) return true;
        throw error;
      }
    };
    fc.assert(fc.property(damaged(text), isHandled), { seed: 9, numRuns: 300 });
  },
);
