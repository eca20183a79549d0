import { t } from 'i18next';
import { attemptsText } from './attempts';
import { readSeries } from './detailFields';

function read(name, text, row = {}) {
  const desk = { sheet: { event: { name, kind: 'field', gender: 'women' } }, unit: 'metres' };
  const fields = readSeries(desk, text, { markText: '', ...row }, t);
  return typeof fields === 'string' ? fields : { ...fields, attempts: attemptsText(fields.attempts) };
}

test.each([
  ['Long Jump', '512 x 5.30 (+2.4) -', '5.12 FOUL 5.30(+2.4) PASS', '5.30', 2.4],
  ['Long Jump', '5,12, F; 5,05,', '5.12 FOUL 5.05', '5.12', undefined],
  ['Shot Put', 'X X', 'FOUL FOUL', 'FOUL', undefined],
  ['High Jump', '150 - 1.55 xo 1.60 xxx', '1.50 P 1.55 XO 1.60 XXX', '1.55', undefined],
  ['High Jump', '1.50 XXX', '1.50 XXX', 'NH', undefined],
])('in the %s, "%s" reads as %s, and reads back the same', (name, text, attempts, markText, wind) => {
  expect(read(name, text)).toEqual({ attempts, markText, wind });
  expect(read(name, attempts)).toEqual({ attempts, markText, wind });
});

test.each([
  ['Long Jump', '5.12 61.2', /not a possible mark/],
  ['Long Jump', '5.12 DNS', /“DNS” is not a distance/],
  ['Long Jump', '5.12(calm)', /wind/],
  ['Long Jump', 'X '.repeat(41), /at most 40/],
  ['High Jump', '1.50 O 1.55', /1.55 needs its tries/],
])('in the %s, "%s" is refused', (name, text, why) => expect(read(name, text)).toMatch(why));

test('a DQ stands, and so does the mark when the attempts are cleared', () => {
  expect(read('Long Jump', '5.12', { markText: 'DQ' })).toEqual({ attempts: '5.12' });
  expect(read('Long Jump', '', { markText: '5.12' })).toEqual({ attempts: '' });
});

test('a wind reading stays only with the jump that it was for', () => {
  const row = { markText: '5.12', wind: 1.1 };
  expect([read('Long Jump', '5.12 5.00', row).wind, read('Long Jump', '5.12 5.20', row).wind]).toEqual([
    1.1,
    undefined,
  ]);
});
