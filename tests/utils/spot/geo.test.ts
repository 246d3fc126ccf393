import { formatDistance, measureDistance, parseCoordinates } from '@/utils/spot/geo';

it('measures 504 km from Berlin to Munich', () => {
  const meters = measureDistance({ lat: 52.52, lon: 13.405 }, { lat: 48.137, lon: 11.575 });

  expect(Math.round(meters / 1000)).toBe(504);
});

it.each([
  [347, '350 m'],
  [998, '1 km'],
  [1240, '1.2 km'],
  [480_400, '480 km'],
])('formats %d m as %s', (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

it.each(['52.5, 13.4', '52.5,13.4', ' 52.5  13.4 ', '52,5; 13,4', '52,5, 13,4'])(
  'reads the coordinates "%s"',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 52.5, lon: 13.4 });
  },
);

it.each(['', 'Berlin', '52,13', '91, 13', '52, 181'])('refuses the coordinates "%s"', (text) => {
  expect(parseCoordinates(text)).toBeUndefined();
});
