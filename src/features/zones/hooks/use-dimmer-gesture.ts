import { useCallback, useMemo, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { clamp, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '@/lib/haptics';

export const MAX_LEVEL = 100;
const TAP_STEP = 5;
const HAPTIC_STEP = 10;
/** Travel in points that decides between a horizontal drag and a vertical scroll. */
const DIRECTION_THRESHOLD = 10;

type DimmerGestureOptions = {
  displayedLevel: SharedValue<number>;
  trackWidth: number;
  isEnabled: boolean;
  onRelease: (level: number) => void;
};

function getLevelAtPosition(x: number, trackWidth: number, step: number): number {
  'worklet';
  return clamp(Math.round(((x / trackWidth) * MAX_LEVEL) / step) * step, 0, MAX_LEVEL);
}

/** Writes a drag to `displayedLevel` on the UI thread. `dragLevel` is null outside a drag. */
export function useDimmerGesture({
  displayedLevel,
  trackWidth,
  isEnabled,
  onRelease,
}: DimmerGestureOptions): { gesture: ComposedGesture; dragLevel: number | null } {
  const [dragLevel, setDragLevel] = useState<number | null>(null);

  const endDrag = useCallback(
    (level: number, isReleased: boolean) => {
      if (isReleased) {
        onRelease(level);
      }
      setDragLevel(null);
    },
    [onRelease],
  );

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .withTestId('dimmer-pan')
      .enabled(isEnabled)
      .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
      .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
      .onUpdate(({ x }) => {
        const previousLevel = displayedLevel.get();
        const level = getLevelAtPosition(x, trackWidth, 1);
        if (level === previousLevel) {
          return;
        }
        displayedLevel.set(level);
        scheduleOnRN(setDragLevel, level);
        if (Math.floor(level / HAPTIC_STEP) !== Math.floor(previousLevel / HAPTIC_STEP)) {
          scheduleOnRN(playSelectionHaptic);
        }
      })
      .onEnd(({ x }, isReleased) => {
        scheduleOnRN(endDrag, getLevelAtPosition(x, trackWidth, 1), isReleased);
      });

    const tap = Gesture.Tap()
      .withTestId('dimmer-tap')
      .enabled(isEnabled)
      .maxDistance(DIRECTION_THRESHOLD)
      .onStart(({ x }) => {
        scheduleOnRN(playSelectionHaptic);
        scheduleOnRN(onRelease, getLevelAtPosition(x, trackWidth, TAP_STEP));
      });

    return Gesture.Race(pan, tap);
  }, [displayedLevel, endDrag, isEnabled, onRelease, trackWidth]);

  return { gesture, dragLevel };
}
