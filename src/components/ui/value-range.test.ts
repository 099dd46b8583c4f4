import { getValueAtFraction, offsetValue } from './value-range';

it.each([
  [-0.2, 100],
  [0.449, 500],
  [1.2, 1000],
])('maps the fraction %d to %d', (fraction, expected) => {
  expect(getValueAtFraction(fraction, { min: 100, max: 1000, step: 10 })).toBe(expected);
});

it.each([
  [24, 1, 25],
  [22.5, 1, 23],
  [22.5, -1, 22],
  [30, 1, 30],
  [16, -1, 16],
])('offsets %d by %d to %d', (value, delta, expected) => {
  expect(offsetValue(value, delta, { min: 16, max: 30, step: 1 })).toBe(expected);
});
