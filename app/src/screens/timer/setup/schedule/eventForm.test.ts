import { guessFromName } from './eventForm';

it.each([
  ['Men 1600m', { gender: 'men', kind: 'track', relay: false, round: 'final' }],
  ["Women's 4x400 Relay Prelims", { gender: 'women', kind: 'track', relay: true, round: 'prelim' }],
  ['Girls Long Jump', { gender: 'women', kind: 'field' }],
  ['Boys Varsity 5K', { gender: 'men', kind: 'xc', distanceMiles: 3.107 }],
  ['3 Mile Cross Country', { gender: undefined, kind: 'xc', distanceMiles: 3 }],
  ['5000m', { kind: 'track' }],
  ['Heptathlon', { kind: 'multi' }],
])('reads the fields of %s from its name', (name, fields) => {
  expect(guessFromName(name)).toMatchObject(fields);
});
