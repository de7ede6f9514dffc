import { t } from '../../i18n';
import { valueOf } from '../storage/rowColumns';
import type { ChartTable } from './chartTables';

export const MAX_POINTS = 2000;

/** A point's label, its time if it has one, and its value in each series. */
export type Point = [string | null, number | null, ...(number | null)[]];

export interface Points {
  points: Point[];
  /** What the user should know about how they were made. */
  notes: string[];
}

export function valuesSql({ series }: ChartTable): string {
  return series
    .map(({ column }) => `${valueOf(column.index)}::DOUBLE`)
    .map(value => `if(isfinite(${value}), ${value}, NULL)`)
    .join(', ');
}

export function averagedNotes({ averaged }: ChartTable): string[] {
  return averaged.length > 0
    ? [t('chart.notes.averaged', { series: averaged.join(', ') })]
    : [];
}
