import { Canvas, Circle, Group, RoundedRect } from '@shopify/react-native-skia';

import { useThemeColor } from '@/components/ui';
import { WEEK_DAYS } from '@/lib/time-window';

import { getScaleMaximum, getShareOpacity, type HeatmapCell } from '../heatmap-cells';

const COLUMN_COUNT = 24;
const CELL_GAP = 2;
const CELL_RADIUS = 3;
const MISSING_DOT_RADIUS = 1.25;

type HeatmapCanvasProps = {
  cells: HeatmapCell[];
  selectedCell: HeatmapCell | undefined;
  width: number;
  height: number;
};

/** Draws a filled cell for each measured hour, and a dot for each hour without data. */
export function HeatmapCanvas({ cells, selectedCell, width, height }: HeatmapCanvasProps) {
  const emptyColor = useThemeColor('fill');
  const occupiedColor = useThemeColor('chart-green');
  const missingColor = useThemeColor('fill-strong');
  const selectionColor = useThemeColor('foreground');
  const scaleMaximum = getScaleMaximum(cells);
  const columnWidth = width / COLUMN_COUNT;
  const rowHeight = height / WEEK_DAYS.length;

  function getShape({ weekday, hour }: HeatmapCell) {
    return {
      x: hour * columnWidth + CELL_GAP / 2,
      y: WEEK_DAYS.indexOf(weekday) * rowHeight + CELL_GAP / 2,
      width: columnWidth - CELL_GAP,
      height: rowHeight - CELL_GAP,
      r: CELL_RADIUS,
    };
  }

  function renderCell(cell: HeatmapCell, index: number) {
    const shape = getShape(cell);
    if (cell.share === null) {
      const center = { x: shape.x + shape.width / 2, y: shape.y + shape.height / 2 };
      return <Circle key={index} c={center} r={MISSING_DOT_RADIUS} color={missingColor} />;
    }
    return (
      <Group key={index}>
        <RoundedRect {...shape} color={emptyColor} />
        <RoundedRect
          {...shape}
          color={occupiedColor}
          opacity={getShareOpacity(cell.share, scaleMaximum)}
        />
      </Group>
    );
  }

  return (
    <Canvas pointerEvents="none" style={{ width, height }}>
      {cells.map(renderCell)}
      {selectedCell && (
        <RoundedRect
          {...getShape(selectedCell)}
          color={selectionColor}
          style="stroke"
          strokeWidth={CELL_GAP}
        />
      )}
    </Canvas>
  );
}
