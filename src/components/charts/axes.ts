/** victory-native rounds its y domain with d3's `nice`, which leaves these mantissas unchanged. */
const AXIS_MANTISSAS = [1, 1.2, 1.6, 2, 2.4, 3, 4, 5, 6, 8];
const LABEL_INTERVALS = [1, 2, 3, 6, 7];
const MAX_UNTHINNED_LABEL_COUNT = 7;
const MAX_THINNED_LABEL_COUNT = 5;

/** Half the line height of an axis label, which centres the outer labels on their grid lines. */
export const PLOT_PADDING = { top: 7, bottom: 7 };

/** Returns the smallest round number that is at least every one of `values`, or 1 if all are 0. */
export function getAxisMaximum(values: number[]): number {
  const largestValue = Math.max(0, ...values) || 1;
  const exponent = Math.floor(Math.log10(largestValue));
  const candidates = AXIS_MANTISSAS.map((mantissa) => Number(`${mantissa}e${exponent}`));
  return candidates.find((candidate) => candidate >= largestValue) ?? 10 ** (exponent + 1);
}

/** Returns the number of bars from one axis label to the next. */
export function getLabelInterval(barCount: number): number {
  if (barCount <= MAX_UNTHINNED_LABEL_COUNT) {
    return 1;
  }
  const minInterval = Math.ceil(barCount / MAX_THINNED_LABEL_COUNT);
  return LABEL_INTERVALS.find((interval) => interval >= minInterval) ?? minInterval;
}

/** Returns three evenly spaced round ticks that enclose the non-empty `values`. */
export function getEnclosingTicks(values: number[]): [number, number, number] {
  const minimum = Math.floor(Math.min(...values));
  const span = getAxisMaximum(values.map((value) => value - minimum));
  return [minimum, minimum + span / 2, minimum + span];
}
