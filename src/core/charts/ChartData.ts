/** Everything that a chart draws. */
export interface ChartData {
  xName: string;
  /** One for each point. */
  labels: string[];
  /** On a time axis, each point's UTC time in milliseconds, rising. */
  times: number[] | null;
  series: Series[];
  /** Whether the series are parts of a whole, which bars and areas pile up. */
  stacked: boolean;
}

export interface Series {
  name: string;
  /** One for each point. Null where there is none. */
  values: (number | null)[];
  /** For counts and sums, no rows means zero. Other figures leave a gap. */
  additive: boolean;
  isPercent?: boolean;
}
