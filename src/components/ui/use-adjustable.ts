import { useCallback, useEffect, useState } from 'react';
import type { AccessibilityActionEvent, ViewProps } from 'react-native';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playSelectionHaptic } from '@/lib/haptics';

import { TRANSITION_DURATION_MS } from './layout';
import { offsetValue, type ValueRange } from './value-range';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export type AdjustableRange = ValueRange & {
  /** A drag plays a haptic each time it crosses a multiple of this. */
  hapticStep: number;
  accessibilityStep: number;
};

export type AdjustableOptions = {
  label: string;
  /** The value outside a drag. */
  value: number;
  /** `value` with its unit, for screen readers. */
  valueText?: string;
  range: AdjustableRange;
  /** Receives the value of every frame on the UI thread. */
  animatedValue: SharedValue<number>;
  /** Called on release and on a tap. */
  onChange: (value: number) => void;
  /** Called on a screen reader's adjustment. Defaults to `onChange`. */
  onStep?: (value: number) => void;
  isLoading: boolean;
  isDisabled: boolean;
};

/**
 * Holds the drag state, haptics and accessibility of a slider or a dial. The control's gesture
 * calls the worklets `updateDrag`, `endDrag` and `selectValue`.
 */
export function useAdjustable({
  label,
  value,
  valueText,
  range,
  animatedValue,
  onChange,
  onStep = onChange,
  isLoading,
  isDisabled,
}: AdjustableOptions) {
  const [dragValue, setDragValue] = useState<number | null>(null);
  const isDragging = dragValue !== null;
  const { hapticStep, accessibilityStep } = range;

  useEffect(() => {
    if (!isDragging) {
      animatedValue.set(withTiming(value, { duration: TRANSITION_DURATION_MS }));
    }
  }, [animatedValue, isDragging, value]);

  const updateDrag = useCallback(
    (nextValue: number) => {
      'worklet';
      const previousValue = animatedValue.get();
      if (nextValue === previousValue) {
        return;
      }
      animatedValue.set(nextValue);
      scheduleOnRN(setDragValue, nextValue);
      if (Math.floor(nextValue / hapticStep) !== Math.floor(previousValue / hapticStep)) {
        scheduleOnRN(playSelectionHaptic);
      }
    },
    [animatedValue, hapticStep],
  );

  const commitDrag = useCallback(
    (finalValue: number, isReleased: boolean) => {
      if (isReleased) {
        onChange(finalValue);
      }
      setDragValue(null);
    },
    [onChange],
  );

  const endDrag = useCallback(
    (finalValue: number, isReleased: boolean) => {
      'worklet';
      scheduleOnRN(commitDrag, finalValue, isReleased);
    },
    [commitDrag],
  );

  const selectValue = useCallback(
    (nextValue: number) => {
      'worklet';
      scheduleOnRN(playSelectionHaptic);
      scheduleOnRN(onChange, nextValue);
    },
    [onChange],
  );

  function adjustValue({ nativeEvent }: AccessibilityActionEvent) {
    const delta = nativeEvent.actionName === 'increment' ? accessibilityStep : -accessibilityStep;
    const nextValue = offsetValue(value, delta, range);
    if (!isDisabled && nextValue !== value) {
      onStep(nextValue);
    }
  }

  const accessibilityProps: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: adjustValue,
    'aria-label': label,
    'aria-valuemin': range.min,
    'aria-valuemax': range.max,
    // The native accessibility value is an integer.
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    'aria-busy': isLoading,
    'aria-disabled': isDisabled,
  };

  return {
    displayedValue: dragValue ?? value,
    accessibilityProps,
    updateDrag,
    endDrag,
    selectValue,
  };
}
