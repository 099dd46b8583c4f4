import { clamp } from 'react-native-reanimated';

/** The multiples of `step` from `min` to `max`, inclusive. */
export type ValueRange = { min: number; max: number; step: number };

/** Returns 0 for `min` and 1 for `max`. */
export function getRangeFraction(value: number, { min, max }: ValueRange): number {
  'worklet';
  return (value - min) / (max - min);
}

/** Returns the value of the range that is nearest to `fraction` of its span. */
export function getValueAtFraction(fraction: number, { min, max, step }: ValueRange): number {
  'worklet';
  return clamp(Math.round((min + fraction * (max - min)) / step) * step, min, max);
}

/** Adds `delta` to `value`. A sum between two steps is rounded towards `value`. */
export function offsetValue(value: number, delta: number, { min, max, step }: ValueRange): number {
  const roundStepCount = delta > 0 ? Math.floor : Math.ceil;
  return clamp(roundStepCount((value + delta) / step) * step, min, max);
}
