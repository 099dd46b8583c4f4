import { Circle, Line as SkiaLine, Rect } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { Area, CartesianChart, Line } from 'victory-native';

import { useThemeColor } from '@/components/ui';

import { PLOT_PADDING } from './axes';
import type { ChartPoint, PlotState } from './types';

const GRID_FRACTIONS = [0, 0.5, 1];

type LinePlotProps = PlotState & {
  points: readonly ChartPoint[];
  minimum: number;
  maximum: number;
  color: string;
};

export function LinePlot(props: LinePlotProps) {
  const { points, minimum, maximum, color, selectedIndex, width, height } = props;
  const gridColor = useThemeColor('divider');
  const gapColor = useThemeColor('fill');
  const cursorColor = useThemeColor('foreground');
  // victory-native rounds its y domain, so values are plotted as fractions of the axis.
  const data = useMemo(
    () =>
      points.map(({ value }, index) => ({
        index,
        fraction: value === null ? null : (value - minimum) / (maximum - minimum),
      })),
    [points, minimum, maximum],
  );
  const columnWidth = width / points.length;
  const hasValue = (index: number) => typeof points[index]?.value === 'number';
  const gaps = data.filter(({ fraction }) => fraction === null);
  // A point between two gaps has no line segment, so it needs a marker.
  const markers = data.filter(
    ({ index }) => index === selectedIndex || !(hasValue(index - 1) || hasValue(index + 1)),
  );

  return (
    <CartesianChart
      data={data}
      xKey="index"
      yKeys={['fraction']}
      explicitSize={{ width, height }}
      padding={PLOT_PADDING}
      domain={{ x: [-0.5, points.length - 0.5], y: [0, 1] }}
      yAxis={[{ tickValues: GRID_FRACTIONS, labelOffset: 0, lineColor: gridColor, lineWidth: 1 }]}
      renderOutside={({ points: { fraction: linePoints }, xScale, yScale }) => (
        <>
          <Line points={linePoints} color={color} strokeWidth={2} strokeJoin="round" />
          {selectedIndex !== null && (
            <SkiaLine
              p1={{ x: xScale(selectedIndex), y: 0 }}
              p2={{ x: xScale(selectedIndex), y: yScale(0) }}
              color={cursorColor}
              strokeWidth={1.5}
            />
          )}
          {markers.map(
            ({ index, fraction }) =>
              fraction !== null && (
                <Circle
                  key={index}
                  cx={xScale(index)}
                  cy={yScale(fraction)}
                  r={3.5}
                  color={color}
                />
              ),
          )}
        </>
      )}
    >
      {({ points: { fraction: linePoints }, yScale }) => (
        <>
          {gaps.map(({ index }) => (
            <Rect
              key={index}
              x={index * columnWidth}
              y={0}
              width={columnWidth}
              height={height}
              color={gapColor}
              antiAlias={false}
            />
          ))}
          <Area points={linePoints} y0={yScale(0)} color={color} opacity={0.18} />
        </>
      )}
    </CartesianChart>
  );
}
