export const CHART_TYPES = ['bar', 'line', 'area'] as const;

export type ChartType = (typeof CHART_TYPES)[number];

export interface Size {
  width: number;
  height: number;
}

export interface Tick {
  /** Along its axis, in points. */
  at: number;
  label: string;
}

export const AXIS_FONT_SIZE = 11;

/** Axes are set in the monospaced face, so labels are measured by counting. */
export function labelWidth(label: string, fontSize: number): number {
  const wide = label.match(/[\u2e80-\uffff]/g)?.length ?? 0;
  return (label.length * 0.6 + wide * 0.4) * fontSize;
}
