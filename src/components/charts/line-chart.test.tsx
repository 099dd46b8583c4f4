/** @jest-environment ./dev/jest/skia-environment.js */
import { Circle, Rect } from '@shopify/react-native-skia';
import { renderAsync, screen } from '@testing-library/react-native';

import { fireLayout, fireTap } from '@/components/ui/gesture-test-utils';
import '@/lib/i18n';

import { LineChart } from './line-chart';

jest.useFakeTimers();

const HIDDEN = { includeHiddenElements: true };

async function renderChart(values, isZeroBased = false) {
  const points = values.map((value) => ({
    value,
    axisLabel: null,
    title: 'Noon',
    valueText: `${value} °C`,
  }));
  await renderAsync(
    <LineChart
      label="Freezer"
      seriesName="Temperature"
      points={points}
      color="chart-blue"
      isZeroBased={isZeroBased}
      formatTick={String}
    />,
  );
  await fireLayout(screen.getByLabelText('Freezer'), 300);
}

test.each([
  [[-18.5, -15.2], false, ['-19', '-17', '-15']],
  [[21, 21], false, ['21', '21.5', '22']],
  [[310, 480], true, ['0', '250', '500']],
])('the axis of %j with isZeroBased %p has the ticks %j', async (values, isZeroBased, expected) => {
  await renderChart(values, isZeroBased);

  expect(screen.getAllByText(/\d$/, HIDDEN).map(({ props }) => props.children)).toEqual(expected);
});

test('missing data is shaded and named in the legend', async () => {
  await renderChart([20, 21, null]);

  expect(screen.UNSAFE_getByType(Rect).props).toMatchObject({ x: 200, width: 100 });
  expect(screen.getByText('No data', HIDDEN)).toBeOnTheScreen();
});

test('a point between two gaps has a marker', async () => {
  await renderChart([null, 20.5, null]);

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ cx: 150, cy: 74 });
});

test('a tap shows the value of the point', async () => {
  await renderChart([20, 21, 22]);

  await fireTap('line-chart-tap', { x: 150, y: 10 });

  expect(screen.getByText('21 °C')).toBeOnTheScreen();
});
