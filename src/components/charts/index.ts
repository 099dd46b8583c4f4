export { AxisLabel } from './axis-label';
export { BarChart } from './bar-chart';
export { ChartReadout } from './chart-readout';
export { LegendItem } from './legend-item';
export { LineChart } from './line-chart';
export type { ChartBar, ChartReading } from './types';
export { useChartSelection } from './use-chart-selection';
