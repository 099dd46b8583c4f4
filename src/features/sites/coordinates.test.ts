import { formatCoordinate, parseCoordinate, splitCoordinatePair } from './coordinates';

test.each([
  ['1.2839', 1.2839],
  [' 1,2839 ', 1.2839],
  ['\u221233.86°', -33.86],
  ['+7', 7],
  ['1e2', NaN],
  ['1.2.3', NaN],
  ['north', NaN],
  ['', NaN],
])('parseCoordinate(%j) is %d', (text, expectedDegrees) => {
  expect(parseCoordinate(text)).toBe(expectedDegrees);
});

test.each([
  ['1.2839, 103.8515', { lat: '1.2839', lng: '103.8515' }],
  ['(-33.86,151.2)', { lat: '-33.86', lng: '151.2' }],
  ['52,52; 13,405', { lat: '52,52', lng: '13,405' }],
  ['52,52, 13,405', { lat: '52,52', lng: '13,405' }],
  ['1,2839', null],
])('splitCoordinatePair(%j) is %j', (text, expectedPair) => {
  expect(splitCoordinatePair(text)).toEqual(expectedPair);
});

test('formatCoordinate rounds to five places and drops trailing zeros', () => {
  expect(formatCoordinate(1.283900412)).toBe('1.2839');
});
