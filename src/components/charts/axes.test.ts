import { getAxisMaximum, getLabelInterval } from './axes';

test.each([
  [[128, 180], 200],
  [[200], 200],
  [[141], 160],
  [[0.11], 0.12],
  [[8100], 10_000],
  [[0, 0], 1],
  [[], 1],
])('the axis for %j ends at %d', (values, expected) => {
  expect(getAxisMaximum(values)).toBe(expected);
});

test.each([
  [7, 1],
  [23, 6],
  [25, 6],
  [31, 7],
  [96, 20],
])('%d bars have a label interval of %d', (barCount, expected) => {
  expect(getLabelInterval(barCount)).toBe(expected);
});
