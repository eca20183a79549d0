// Small invented files, one of each format.
import fc from 'fast-check';

const lines = (...texts: string[]) => `${texts.join('\r\n')}\r\n`;

export const LIF = lines(
  '4,1,2,Girls 100 Meter Hurdles,+1.0,m/s,,,,100,10:28:03.1767',
  '1,405,5,Muñoz,Zoé,Alder High,16.002,,16.002,,,10:28:03.177,F',
  '2,424,4,Reed,Bea,Birchwood,17.600,,1.598,,,10:28:03.177,F',
  'DQ,381,7,Lane,Cleo,Birchwood,,,,,,10:28:03.177,F',
);

export const LFF = lines(
  '25,1,1,Women Long Jump,metric,',
  '1,22,4,1,Muñoz,Zoé,Alder High,5.45,-0.0,5.65,+2.4,F,-0.0',
  ',8,2,,Reed,Bea,Birchwood,F,-0.0,F,-0.0,P,-0.0',
);

export const EVT = lines(
  '19,1,1,Men 3000 Meter Run,,,,,,3000',
  ',0,1,Muñoz,André,Alder High',
  ',7,2,Reed,Bo,Birchwood',
  '20,1,1,Women 1 Mile Run,,,,,,1',
);
export const PPL = lines('1,Muñoz,Zoé,Alder High,,F', '2,Reed,Bo,Birchwood,,M');
export const SCH = lines('1,1,1', '1,1,2', '18B,1,1');

export const ENTRIES = lines(
  'I;Muñoz;Zoé;;F;04/05/2010;ALD;Alder High;16;11;12 Elm St;;Alder;CO;80000;;555-0100;;;;;;405',
  'D;Reed;Bo;;M;01/02/2009;BIR;Birchwood;17;12;110H;15.20;M;1;7;;;',
  'Q;BIR;Birchwood;B;M;;1600;;M;1;;;;;;Reed;Bo;;M;01/02/2009;17;12;7;Lane;Cy;;M;;;9;',
);

export const CSV = lines(
  'Event,Gender,Place,First name,Last name,School,Mark',
  '100m,F,1,Zoé,Muñoz,Alder High,12.41',
  'Long Jump,M,1,Bo,Reed,Birchwood,6.10',
);

export const REPORT = lines(
  '                     Alder Invitational - 5/12/2040',
  '',
  'Event 1  Girls 100 Meter Dash',
  '==========================================================================================',
  '2031 Champion: M 12.22  4/24/2031   Olive Lark, Cedar',
  '    Name                    Year School                  Seed     Finals  Wind H# Points',
  '==========================================================================================',
  'Finals',
  '  1 Muñoz, Zoé                11 Alder Creek            12.50      12.10M  1.1  2   5   ',
  '  2 Reed, Bea                  9 Tigers                            12.61  -0.4  1   3   12.604',
  '  3 Lane, Cleo                10 Alder Creek            12.70    xJ12.61   NWI  1       12.609',
  ' -- Fox, Dina                 12 Unattached                       X12.90   1.1  2 ',
  ' -- Gray, Eve                 12 Tigers                 12.00         DQ   1.1  2 lane',
  '',
  'Event 2  Girls High Jump',
  '=================================================================================',
  '    Name                    Year School                  Finals            Points',
  '=================================================================================',
  '  1 Reed, Bea                  9 Tigers                   1.57m    5-01.75   5   ',
  '     1.52 1.57 1.62 ',
  '      PPP   XO  XXX ',
  '',
  'Event 3  Girls 4x100 Meter Relay',
  '=======================================================================',
  '    School                                               Finals ',
  '=======================================================================',
  "  1 Alder Creek Academy  'B'                              51.20  ",
  '     1) Muñoz, Zoé 11                   2) #17 Lane, Cleo 10              ',
  '',
  '                    Women - Team Rankings - 2 Events Scored',
  '===============================================================================',
  '    1) Birchwood High School        8        2) Alder Creek Academy         5   ',
);

export const FIXTURES = { LIF, LFF, EVT, PPL, SCH, ENTRIES, CSV, REPORT };

const scraps = fc.constantFrom(
  ...',;"\t\n ()-.:#<>=\0',
  '0',
  '1',
  '99999',
  'DQ',
  '1) ',
  '__proto__',
  '9'.repeat(3_000),
  'x'.repeat(100),
);

/** The text with a few stretches cut out or replaced. */
export const damaged = (text: string) =>
  fc
    .array(fc.tuple(fc.nat(text.length), fc.nat(12), fc.oneof(scraps, fc.string())), { maxLength: 8 })
    .map((cuts) =>
      cuts.reduce(
        (whole, [at, length, scrap]) => whole.slice(0, at) + scrap + whole.slice(at + length),
        text,
      ),
    );
