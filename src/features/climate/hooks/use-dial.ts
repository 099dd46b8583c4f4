import { useMemo } from 'react';
import {
  Gesture,
  type GestureStateManager,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue } from 'react-native-reanimated';

import {
  type AdjustableOptions,
  type AdjustableRange,
  getValueAtFraction,
  useAdjustable,
} from '@/components/ui';
import { SETPOINT_RANGE } from '@/features/climate/aircon-settings';
import {
  type DialGeometry,
  getDragFraction,
  getFractionAtPoint,
  isPointOnRing,
  type Point,
} from '@/features/climate/dial-geometry';

/** Travel in points that starts a drag. It is less than the scroll view's, so the ring wins. */
const DRAG_THRESHOLD = 4;

/** The ring always spans `SETPOINT_RANGE`, so a narrower `range` does not change its scale. */
function getSetpointAtFraction(fraction: number, range: AdjustableRange): number {
  'worklet';
  return clamp(getValueAtFraction(fraction, SETPOINT_RANGE), range.min, range.max);
}

/** Returns the gesture of a ring dial. A touch that starts off the ring is left to the scroll view. */
export function useDial(geometry: DialGeometry, options: AdjustableOptions) {
  const { range, isDisabled } = options;
  const dragFraction = useSharedValue(0);
  const { displayedValue, accessibilityProps, updateDrag, endDrag, selectValue } =
    useAdjustable(options);

  const gesture = useMemo(() => {
    const filterTouch = ({ allTouches }: GestureTouchEvent, manager: GestureStateManager) => {
      'worklet';
      const touch = allTouches[0];
      if (touch && !isPointOnRing(touch, geometry)) {
        manager.fail();
      }
    };

    const trackPoint = (point: Point) => {
      'worklet';
      dragFraction.set(getDragFraction(point, dragFraction.get(), geometry));
      return getSetpointAtFraction(dragFraction.get(), range);
    };

    const pan = Gesture.Pan()
      .withTestId('dial-pan')
      .enabled(!isDisabled)
      .minDistance(DRAG_THRESHOLD)
      .onTouchesDown(filterTouch)
      .onStart((point) => dragFraction.set(getFractionAtPoint(point, geometry)))
      .onUpdate((point) => updateDrag(trackPoint(point)))
      .onEnd((point, isReleased) => endDrag(trackPoint(point), isReleased));

    const tap = Gesture.Tap()
      .withTestId('dial-tap')
      .enabled(!isDisabled)
      .onTouchesDown(filterTouch)
      .onStart((point) =>
        selectValue(getSetpointAtFraction(getFractionAtPoint(point, geometry), range)),
      );

    return Gesture.Race(pan, tap);
  }, [dragFraction, endDrag, geometry, isDisabled, range, selectValue, updateDrag]);

  return { gesture, displayedValue, accessibilityProps };
}
