import {
  getDialGeometry,
  getDragFraction,
  getFractionAtPoint,
  getPointAtFraction,
  isPointOnRing,
} from '@/features/climate/dial-geometry';

const geometry = getDialGeometry(200);

it.each([
  [{ x: 14, y: 100 }, 0.125],
  [{ x: 100, y: 14 }, 0.5],
  [{ x: 90, y: 186 }, 0],
  [{ x: 110, y: 186 }, 1],
])('maps %j to the fraction %d', (point, expected) => {
  expect(getFractionAtPoint(point, geometry)).toBeCloseTo(expected);
});

it.each([
  ['the ring', { x: 100, y: 14 }, true],
  ['the margin inside the ring', { x: 100, y: 35 }, true],
  ['the centre', { x: 100, y: 100 }, false],
  ['a corner', { x: 0, y: 0 }, false],
  ['the gap', { x: 100, y: 186 }, false],
])('hit-tests %s', (_, point, expected) => {
  expect(isPointOnRing(point, geometry)).toBe(expected);
});

it.each([0, 1])('stays at the end %d when a drag crosses the gap', (endFraction) => {
  const oppositeEnd = getPointAtFraction(1 - endFraction, geometry);

  expect(getDragFraction(oppositeEnd, endFraction, geometry)).toBe(endFraction);
});
