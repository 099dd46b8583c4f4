/** What the tooltip shows, and a screen reader announces, for one data point. */
export type ChartReading = { title: string; valueText: string };

export type ChartBar = ChartReading & {
  /** null is missing data, unless `isFuture` is set. */
  value: number | null;
  axisLabel: string;
  /** `value` covers only a part of the bar's interval. */
  isPartial?: boolean;
  isFuture?: boolean;
};

/** A null `value` is missing data. */
export type ChartPoint = ChartReading & { value: number | null; axisLabel: string | null };

export type PlotState = { selectedIndex: number | null; width: number; height: number };
