import type { Door } from '@/api/generated';
import type { PositionResult } from '@/platform';

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_DISTANCE_METERS = 50;

type Coordinates = { lat: number; lng: number };

export type NearestDoor = { doorId: string; distanceMeters: number };

/** Returns the great-circle distance in metres, by the haversine formula. */
function calculateDistance(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/**
 * Returns the door that is the nearest, and within `MAX_DISTANCE_METERS`, from every point inside
 * the accuracy radius of `position`. Returns null if there is no such door.
 */
export function findNearestDoor(
  doors: Door[],
  position: PositionResult | null,
): NearestDoor | null {
  if (position?.status !== 'located' || position.accuracyMeters === null) {
    return null;
  }
  const [nearest, secondNearest] = doors
    .flatMap(({ id, lat, lng }) =>
      lat === null || lng === null
        ? []
        : { doorId: id, distanceMeters: calculateDistance(position, { lat, lng }) },
    )
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  if (!nearest) {
    return null;
  }
  const upperBound = nearest.distanceMeters + position.accuracyMeters;
  const secondLowerBound = (secondNearest?.distanceMeters ?? Infinity) - position.accuracyMeters;
  return upperBound <= MAX_DISTANCE_METERS && upperBound < secondLowerBound ? nearest : null;
}
