import { describe, expect, it } from 'vitest';
import { readEntries, readResults, readRoster, readSchools } from '../src/table';

const ADA = { first: 'Ada', last: 'Moss', school: 'Alder High', gender: 'women', grade: '11', bib: '107' };

describe('a roster', () => {
  it.each([
    ['headings', 'First,Last,School,Gender,Grade,Bib\nAda,Moss,Alder High,F,11,107'],
    [
      'a title and empty rows',
      'Spring roster\r\n\r\nBIB #;LAST NAME;first_name;Team;Sex;Yr\r\n;;\r\n0107;Moss;Ada;Alder High;W;11',
    ],
    ['one name column', 'Athlete\tTeam\tGender\tGrade\tBib\rMoss, Ada\t Alder  High\tGirls\t11\t107'],
    ['whole numbers with a point', 'First,Last,School,Gender,Grade,Bib\nAda,Moss,Alder High,F,11.0,107.0'],
    ['no headings', 'Ada\tMoss\tAlder High\tF\t11\t107'],
    ['no headings, in another order', '107\tAda Moss\t11\tF\tAlder High'],
  ])('reads with %s', (_, text) => {
    expect(readRoster(text)).toMatchObject({ rows: [ADA], problems: [] });
  });

  it('gives the number and cause of each line that it cannot read', () => {
    const { rows, problems } = readRoster(
      'First,Last,Gender,Note\nAda,Moss,F,"two\nlines"\n\nBo,,M\nCy,Reed,7\n"Di,Lane\nEd,Fox',
    );
    expect(rows).toHaveLength(1);
    expect(problems).toEqual([
      { line: 5, message: "The athlete's last name is missing" },
      { line: 6, message: '"7" is not a gender; use M or F' },
      { line: 7, message: 'A quotation mark is not closed, so nothing up to line 8 could be read' },
    ]);
  });

  it.each(['Name,DOB,Year,Phone,Address\n', ''])('keeps no birth date, phone or address', (headings) => {
    const { rows } = readRoster(`${headings}Ada Moss,4/5/2010,2010-04-05,555-0100,12 Elm St`);
    expect(rows).toEqual([{ line: headings ? 2 : 1, first: 'Ada', last: 'Moss', school: '' }]);
  });

  it('keeps a surname of several words together', () => {
    expect(readRoster('Ada van der Berg\nBo Reed Jr.').rows.map(({ last }) => last)).toEqual([
      'van der Berg',
      'Reed Jr.',
    ]);
  });
});

it('reads schools with or without headings', () => {
  const alder = { name: 'Alder High', abbrev: 'ALD', colour: '#1d4ed8' };
  expect(readSchools('Name,Abbr,Color\nAlder High,ALD,1D4ED8').rows).toMatchObject([alder]);
  expect(readSchools('ALD\tAlder High\t#1d4ed8').rows).toMatchObject([alder]);
  expect(readSchools('Alder High\nBirch').rows.map(({ name }) => name)).toEqual(['Alder High', 'Birch']);
});

it('reads entries', () => {
  expect(readEntries('Ada Moss\tAlder High\t100m Hurdles\t2\t5').rows).toMatchObject([
    { last: 'Moss', school: 'Alder High', event: '100m Hurdles', heat: 2, lane: 5 },
  ]);
});

it('reads results, with ties, statuses and decimal commas', () => {
  const { rows } = readResults('Place;Name;Time;Wind\nT1;Ada Moss;12,41;-0,4\nDQ;Bo Reed;12,10;NWI');
  expect(rows).toMatchObject([
    { place: 1, tied: true, markText: '12,41', wind: -0.4 },
    { place: undefined, markText: 'DQ', wind: undefined },
  ]);
});
