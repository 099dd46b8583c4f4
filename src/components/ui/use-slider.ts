import { useMemo, useState } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { type AdjustableOptions, type AdjustableRange, useAdjustable } from './use-adjustable';
import { getValueAtFraction } from './value-range';

/** Travel in points that decides between a horizontal drag and a vertical scroll. */
export const DIRECTION_THRESHOLD = 10;

export type SliderRange = AdjustableRange & {
  /** A tap selects the nearest multiple of this. */
  tapStep: number;
};

export type SliderOptions = AdjustableOptions & {
  range: SliderRange;
  /** The gestures' test IDs are `<testID>-pan` and `<testID>-tap`. */
  testID: string;
  /** The distance in points from each edge to the end of the range. */
  inset?: number;
};

/**
 * Returns the `gesture` and the `trackProps` of a horizontal slider, and the `displayedValue`
 * that follows a drag.
 */
export function useSlider({ testID, inset = 0, ...options }: SliderOptions) {
  const { range, isDisabled } = options;
  const [trackWidth, setTrackWidth] = useState(0);
  const { displayedValue, accessibilityProps, updateDrag, endDrag, selectValue } =
    useAdjustable(options);

  const gesture = useMemo(() => {
    const getValueAtPosition = (x: number, step: number) => {
      'worklet';
      return getValueAtFraction((x - inset) / (trackWidth - 2 * inset), { ...range, step });
    };

    const pan = Gesture.Pan()
      .withTestId(`${testID}-pan`)
      .enabled(!isDisabled)
      .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
      .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
      .onUpdate(({ x }) => updateDrag(getValueAtPosition(x, range.step)))
      .onEnd(({ x }, isReleased) => endDrag(getValueAtPosition(x, range.step), isReleased));

    const tap = Gesture.Tap()
      .withTestId(`${testID}-tap`)
      .enabled(!isDisabled)
      .maxDistance(DIRECTION_THRESHOLD)
      .onStart(({ x }) => selectValue(getValueAtPosition(x, range.tapStep)));

    return Gesture.Race(pan, tap);
  }, [endDrag, inset, isDisabled, range, selectValue, testID, trackWidth, updateDrag]);

  const trackProps: ViewProps = {
    ...accessibilityProps,
    onLayout: ({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width),
  };

  return { gesture, trackProps, trackWidth, displayedValue };
}
