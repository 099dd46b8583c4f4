/** @jest-environment ./dev/jest/skia-environment.js */
import { Line, LinearGradient, RoundedRect } from '@shopify/react-native-skia';
import { renderAsync, screen } from '@testing-library/react-native';

import {
  fireAccessibilityAction,
  fireLayout,
  firePan,
  fireTap,
} from '@/components/ui/gesture-test-utils';
import '@/lib/i18n';

import { BarChart } from './bar-chart';

// victory-native sets state on its first animation frame, which real timers run outside `act`.
jest.useFakeTimers();

const HIDDEN = { includeHiddenElements: true };

function buildBars(values, overrides = {}) {
  return values.map((value, index) => ({
    value,
    axisLabel: `D${index + 1}`,
    title: `Day ${index + 1}`,
    valueText: `${value} kWh`,
    ...overrides,
  }));
}

function buildChart(bars, baseline?) {
  return <BarChart label="Energy" bars={bars} baseline={baseline} formatTick={String} />;
}

async function renderChart(bars, baseline?) {
  await renderAsync(buildChart(bars, baseline));
  await fireLayout(getChart(), 300);
}

const getChart = () => screen.getByRole('adjustable', { name: 'Energy' });
const getShapes = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);

describe('marks', () => {
  test('a bar of half the baseline fills half of its track', async () => {
    await renderChart(buildBars([90]), 180);

    const [track, bar] = getShapes(RoundedRect);
    expect(bar.height).toBeCloseTo(track.height / 2);
    expect(getShapes(Line).at(-1).p1.y).toBeCloseTo(track.y);
  });

  test.each([0.12, 0.6, 1.6, 24, 30, 500, 8000])(
    'a bar of the axis maximum %d spans the centres of the outer axis labels',
    async (value) => {
      await renderChart(buildBars([value]));

      expect(screen.getByText(String(value), HIDDEN)).toBeOnTheScreen();
      expect(getShapes(RoundedRect).at(-1)).toMatchObject({ y: 7, height: 134 });
    },
  );

  test('missing data is an outline, named in the legend', async () => {
    await renderChart(buildBars([null]), 180);

    expect(getShapes(RoundedRect).map(({ style }) => style)).toEqual(['stroke']);
    expect(screen.getByText('No data', HIDDEN)).toBeOnTheScreen();
  });

  test('a measured zero is a visible bar', async () => {
    await renderChart(buildBars([0]), 200);

    expect(getShapes(RoundedRect).map(({ height }) => height)).toEqual([134, 3]);
  });

  test('a future interval is an empty track, not missing data', async () => {
    await renderChart(buildBars([null], { isFuture: true }), 180);

    expect(getShapes(RoundedRect).map(({ style }) => style)).toEqual([undefined]);
    expect(screen.queryByText('No data', HIDDEN)).toBeNull();
  });

  test('only a partial bar is hatched', async () => {
    await renderChart([...buildBars([50]), ...buildBars([20], { isPartial: true })]);

    expect(getShapes(LinearGradient)).toHaveLength(1);
    expect(screen.getByText('Incomplete', HIDDEN)).toBeOnTheScreen();
  });

  test.each([
    [181, 180, ['Baseline', 'Over baseline']],
    [180, 180, ['Baseline']],
    [181, null, []],
  ])('a value of %d with baseline %p has the legend %j', async (value, baseline, expected) => {
    await renderChart(buildBars([value]), baseline);

    const labels = screen.queryAllByText(/baseline/i, HIDDEN).map(({ props }) => props.children);
    expect(labels).toEqual(expected);
  });

  test('31 bars have a label every seven days', async () => {
    await renderChart(buildBars(Array(31).fill(10)));

    const labels = screen.getAllByText(/^D\d/, HIDDEN).map(({ props }) => props.children);
    expect(labels).toEqual(['D1', 'D8', 'D15', 'D22', 'D29']);
  });
});

describe('selection', () => {
  beforeEach(() => renderChart(buildBars([10, 20, 30])));

  test('a tap shows the value of the bar', async () => {
    await fireTap('bar-chart-tap', { x: 150, y: 10 });

    expect(screen.getByText('Day 2')).toBeOnTheScreen();
    expect(screen.getByText('20 kWh')).toBeOnTheScreen();
  });

  test('a second tap clears the selection', async () => {
    await fireTap('bar-chart-tap', { x: 150, y: 10 });
    await fireTap('bar-chart-tap', { x: 160, y: 10 });

    expect(screen.queryByText('20 kWh')).toBeNull();
  });

  test('a drag past the edge selects the last bar', async () => {
    await firePan('bar-chart-pan', [
      { x: 10, y: 10 },
      { x: 900, y: 400 },
    ]);

    expect(screen.getByText('30 kWh')).toBeOnTheScreen();
  });

  test('a screen reader steps through the bars', async () => {
    for (const actionName of ['increment', 'increment', 'increment', 'increment', 'decrement']) {
      await fireAccessibilityAction(getChart(), actionName);
    }

    expect(getChart()).toHaveAccessibilityValue({ text: 'Day 2: 20 kWh' });
  });

  test('the selection ends when its bar is removed', async () => {
    await fireTap('bar-chart-tap', { x: 290, y: 10 });
    await screen.rerenderAsync(buildChart(buildBars([10])));

    expect(screen.queryByText(/kWh/)).toBeNull();
  });
});
