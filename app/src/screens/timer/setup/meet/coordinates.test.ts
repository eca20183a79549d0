import { formatCoordinates, readCoordinates } from './coordinates';

it.each([
  '44.0423, -123.0708',
  '44.0423,-123.0708',
  ' (44.0423, −123.0708) ',
  '44.0423\t-123.0708',
  '44,0423; -123,0708',
  '44,0423, -123,0708',
  '44.0423° N, 123.0708° W',
  '44.0423n 123.0708w',
  'N 44.0423 W 123.0708',
  `44°02'32.3"N 123°04'14.9"W`,
  '44° 2′ 32.3″ N, 123° 4′ 14.9″ W',
  "N44°02.538' W123°04.248'",
  'Latitude: 44.0423, Longitude: -123.0708',
  'geo:44.0423,-123.0708',
  'https://maps.example/place/Field/@44.1,-123.2,17z/data=!3d44.0423!4d-123.0708',
  'https://maps.example/@44.0423,-123.0708,17z',
  'https://maps.example/?q=Field&ll=44.0423%2C-123.0708',
  'https://maps.example/#map=17/44.0423/-123.0708',
])('reads %s', (pasted) => {
  const position = readCoordinates(pasted);
  expect(position?.lat).toBeCloseTo(44.0423, 4);
  expect(position?.lng).toBeCloseTo(-123.0708, 4);
});

it('keeps the sign of an angle under one degree', () => {
  expect(readCoordinates(`0°30'S 0°6'W`)).toEqual({ lat: -0.5, lng: -0.1 });
});

it.each(['', 'Hayward Field', '44.0423', '-123.0708, 44.0423', '44, 190', '1580 E 15th Ave', '1, 2, 3'])(
  'refuses "%s"',
  (pasted) => expect(readCoordinates(pasted)).toBeUndefined(),
);

it('shows a position to about a metre', () => {
  expect(formatCoordinates({ lat: 44.042312345, lng: -123 })).toBe('44.04231, -123');
});
