import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent, ViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import { DIRECTION_THRESHOLD } from '@/components/ui';
import { playSelectionHaptic } from '@/lib/haptics';

import type { ChartReading } from './types';

type ChartSelectionOptions = {
  label: string;
  /** One for each cell of an evenly divided plot, in row-major order. */
  readings: readonly ChartReading[];
  rowCount?: number;
  height: number;
  /** The gestures' test IDs are `<testID>-pan` and `<testID>-tap`. */
  testID: string;
};

/**
 * Selects a reading by a tap, a horizontal drag or a screen reader's adjustment. A second tap
 * clears the selection, and a vertical drag is left to the scroll view.
 */
export function useChartSelection(options: ChartSelectionOptions) {
  const { label, readings, rowCount = 1, height, testID } = options;
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [storedIndex, setStoredIndex] = useState<number | null>(null);
  const reading = storedIndex === null ? undefined : readings[storedIndex];
  const selectedIndex = reading ? storedIndex : null;
  const columnCount = readings.length / rowCount;

  function getIndexAtPoint({ x, y }: { x: number; y: number }): number {
    const column = clamp(Math.floor((x / width) * columnCount), 0, columnCount - 1);
    const row = clamp(Math.floor((y / height) * rowCount), 0, rowCount - 1);
    return row * columnCount + column;
  }

  function selectIndex(index: number | null) {
    if (index !== selectedIndex) {
      playSelectionHaptic();
      setStoredIndex(index);
    }
  }

  function stepSelection({ nativeEvent }: AccessibilityActionEvent) {
    const delta = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectIndex(clamp((selectedIndex ?? -1) + delta, 0, readings.length - 1));
  }

  const pan = Gesture.Pan()
    .withTestId(`${testID}-pan`)
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onUpdate((point) => selectIndex(getIndexAtPoint(point)));

  const tap = Gesture.Tap()
    .withTestId(`${testID}-tap`)
    .runOnJS(true)
    .maxDistance(DIRECTION_THRESHOLD)
    .onStart((point) => {
      const index = getIndexAtPoint(point);
      selectIndex(index === selectedIndex ? null : index);
    });

  const plotProps: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: stepSelection,
    'aria-label': label,
    'aria-valuetext':
      reading && t('common.chart.reading', { title: reading.title, valueText: reading.valueText }),
    onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width),
    style: { height },
  };

  return {
    gesture: Gesture.Race(pan, tap),
    plotProps,
    width,
    selectedIndex,
    readoutProps: {
      reading,
      xFraction: (((selectedIndex ?? 0) % columnCount) + 0.5) / columnCount,
    },
  };
}
