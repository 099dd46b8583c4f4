import { DashPathEffect, Group, LinearGradient, RoundedRect } from '@shopify/react-native-skia';

import { isMissing, isOverBaseline } from './bar-states';
import type { ChartBar } from './types';

const MAX_CORNER_RADIUS = 8;
/** Keeps a measured zero visible. */
const MIN_BAR_HEIGHT = 3;
/** Separates the part of a bar above the baseline from the part below it. */
const BASELINE_GAP = 2;
const HATCH_PERIOD = 5;
const HATCH_POSITIONS = [0, 0.1, 0.4, 0.5];

export type BarColors = Record<'bar' | 'excess' | 'track' | 'outline' | 'hatch', string>;

type BarMarkProps = {
  bar: ChartBar;
  baseline: number | null;
  axisMaximum: number;
  centerX: number;
  width: number;
  yScale: (value: number) => number;
  colors: BarColors;
};

/** Draws a track up to `baseline` with the bar on it, or a dotted outline for missing data. */
export function BarMark(props: BarMarkProps) {
  const { bar, baseline, axisMaximum, centerX, width, yScale, colors } = props;
  const x = centerX - width / 2;
  const bottom = yScale(0);

  function getShape(value: number) {
    const height = Math.max(bottom - yScale(value), MIN_BAR_HEIGHT);
    return { x, y: bottom - height, width, height, r: Math.min(width / 2.5, MAX_CORNER_RADIUS) };
  }

  function renderSegment(value: number, color: string, clipTop: number, clipBottom: number) {
    return (
      <Group clip={{ x, y: clipTop, width, height: Math.max(clipBottom - clipTop, 0) }}>
        <RoundedRect {...getShape(value)} color={color}>
          {bar.isPartial && (
            <LinearGradient
              mode="repeat"
              start={{ x: 0, y: 0 }}
              end={{ x: HATCH_PERIOD, y: HATCH_PERIOD }}
              colors={[color, colors.hatch, colors.hatch, color]}
              positions={HATCH_POSITIONS}
            />
          )}
        </RoundedRect>
      </Group>
    );
  }

  if (isMissing(bar)) {
    return (
      <RoundedRect
        {...getShape(baseline ?? axisMaximum)}
        color={colors.outline}
        style="stroke"
        strokeWidth={1}
      >
        <DashPathEffect intervals={[1.5, 3]} />
      </RoundedRect>
    );
  }
  if (bar.value !== null && baseline !== null && isOverBaseline(bar, baseline)) {
    return (
      <>
        {renderSegment(bar.value, colors.excess, 0, yScale(baseline))}
        {renderSegment(bar.value, colors.bar, yScale(baseline) + BASELINE_GAP, bottom)}
      </>
    );
  }
  return (
    <>
      <RoundedRect
        {...getShape(baseline ?? 0)}
        color={colors.track}
        opacity={bar.isFuture ? 0.5 : 1}
      />
      {bar.value !== null && renderSegment(bar.value, colors.bar, 0, bottom)}
    </>
  );
}
