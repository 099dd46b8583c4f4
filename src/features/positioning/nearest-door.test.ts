import { findNearestDoor } from '@/features/positioning/nearest-door';
import { buildDoor } from '@dev/fake-api';

const METERS_PER_DEGREE = 111_195;
const buildCoordinates = (northMeters) => ({ lat: northMeters / METERS_PER_DEGREE, lng: 0 });
const buildPosition = (northMeters, accuracyMeters) => ({
  status: 'located',
  accuracyMeters,
  ...buildCoordinates(northMeters),
});
const doors = [
  buildDoor({ id: 'unpositioned', lat: null, lng: null }),
  buildDoor({ id: 'south', ...buildCoordinates(0) }),
  buildDoor({ id: 'north', ...buildCoordinates(30) }),
];

it.each([
  [6, 5, 'south'],
  [28, 5, 'north'],
  [6, 10, undefined],
  [15, 1, undefined],
  [0, null, undefined],
  [-44, 5, 'south'],
  [-46, 5, undefined],
])('at %d m north with an accuracy of %s m finds %s', (northMeters, accuracy, expectedId) => {
  expect(findNearestDoor(doors, buildPosition(northMeters, accuracy))?.doorId).toBe(expectedId);
});

it('finds no door when none has a position', () => {
  expect(findNearestDoor([doors[0]], buildPosition(0, 1))).toBeNull();
});

it('measures across the antimeridian at a high latitude', () => {
  const door = buildDoor({ lat: 60, lng: 179.9999 });
  const position = { status: 'located', lat: 60, lng: -179.9999, accuracyMeters: 3 };

  expect(findNearestDoor([door], position).distanceMeters).toBeCloseTo(11.1, 1);
});
