import { clamp } from 'react-native-reanimated';

export const THUMB_RADIUS = 14;
/** The ring's angle in radians. Its gap is centred at the bottom. */
const SWEEP_ANGLE = (4 * Math.PI) / 3;
/** The ring takes touches up to this many points from its centre line. */
const HIT_DISTANCE = 22;

export type Point = { x: number; y: number };

/** `center` is both coordinates of the ring's centre. */
export type DialGeometry = { center: number; radius: number; height: number; arcLength: number };

export function getDialGeometry(width: number): DialGeometry {
  const center = width / 2;
  const radius = center - THUMB_RADIUS;
  const height = center - radius * Math.cos(SWEEP_ANGLE / 2) + THUMB_RADIUS;
  return { center, radius, height, arcLength: radius * SWEEP_ANGLE };
}

export function getPointAtFraction(fraction: number, { center, radius }: DialGeometry): Point {
  'worklet';
  const angle = (fraction - 0.5) * SWEEP_ANGLE;
  return { x: center + radius * Math.sin(angle), y: center - radius * Math.cos(angle) };
}

/** Returns the position along the ring from 0 to 1. A point in the gap gives the nearer end. */
export function getFractionAtPoint({ x, y }: Point, { center }: DialGeometry): number {
  'worklet';
  return clamp(Math.atan2(x - center, center - y) / SWEEP_ANGLE + 0.5, 0, 1);
}

/** Like `getFractionAtPoint`, but a drag across the gap stays at the end that it reached. */
export function getDragFraction(
  point: Point,
  previousFraction: number,
  geometry: DialGeometry,
): number {
  'worklet';
  const fraction = getFractionAtPoint(point, geometry);
  const hasCrossedGap = Math.abs(fraction - previousFraction) * SWEEP_ANGLE > Math.PI;
  return hasCrossedGap ? Math.round(previousFraction) : fraction;
}

export function isPointOnRing(point: Point, geometry: DialGeometry): boolean {
  'worklet';
  const nearestPoint = getPointAtFraction(getFractionAtPoint(point, geometry), geometry);
  return Math.hypot(point.x - nearestPoint.x, point.y - nearestPoint.y) <= HIT_DISTANCE;
}

export function buildRingPath(geometry: DialGeometry): string {
  const start = getPointAtFraction(0, geometry);
  const end = getPointAtFraction(1, geometry);
  return `M ${start.x} ${start.y} A ${geometry.radius} ${geometry.radius} 0 1 1 ${end.x} ${end.y}`;
}
