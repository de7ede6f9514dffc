import type { Aggregation, PivotLayout } from '../../ports/records/pivot';
import type { Column, ColumnType } from '../../ports/records/sheet';

export const ZONES = ['rows', 'cols', 'values'] as const;

export type Zone = (typeof ZONES)[number];

export interface Place {
  zone: Zone;
  index: number;
}

export const EMPTY_LAYOUT: PivotLayout = {
  rows: [],
  cols: [],
  values: [],
  dateBucket: 'day',
};

const AGGREGATIONS: Record<ColumnType, Aggregation[]> = {
  number: ['sum', 'avg', 'count', 'min', 'max', 'median', 'p95', 'distinct'],
  date: ['count', 'min', 'max', 'distinct'],
  text: ['count', 'distinct'],
  bool: ['count', 'distinct'],
};

/** What can be worked out from a column, the likeliest first. */
export function aggregationsFor(column: Column): Aggregation[] {
  return AGGREGATIONS[column.type];
}

export function fieldsIn(layout: PivotLayout, zone: Zone): string[] {
  return zone === 'values'
    ? layout.values.map(({ field }) => field)
    : layout[zone];
}

export function isEmptyLayout(layout: PivotLayout): boolean {
  return ZONES.every(zone => layout[zone].length === 0);
}

export function isSameLayout(a: PivotLayout, b: PivotLayout): boolean {
  const spelled = (layout: PivotLayout) =>
    JSON.stringify([
      layout.rows,
      layout.cols,
      layout.values.map(({ field, agg }) => [field, agg]),
      layout.dateBucket,
      layout.largestFirst ?? false,
    ]);

  return spelled(a) === spelled(b);
}

/** Puts a field before the one now at `to`. With `from`, this is a move. */
export function placeField(
  layout: PivotLayout,
  column: Column,
  to: Place,
  from?: Place,
): PivotLayout {
  if (from?.zone === 'values' && to.zone === 'values') {
    const moved = layout.values[from.index];
    return { ...layout, values: placed(layout.values, moved, to.index) };
  }

  const rest =
    from && from.zone !== to.zone ? removeField(layout, from) : layout;

  if (to.zone === 'values') {
    const value = { field: column.name, agg: nextAggregation(rest, column) };
    return { ...rest, values: placed(rest.values, value, to.index) };
  }

  // A field groups either the rows or the columns, never both.
  const other = to.zone === 'rows' ? 'cols' : 'rows';
  return {
    ...rest,
    [other]: rest[other].filter(name => name !== column.name),
    [to.zone]: placed(rest[to.zone], column.name, to.index),
  };
}

export function removeField(
  layout: PivotLayout,
  { zone, index }: Place,
): PivotLayout {
  return { ...layout, [zone]: layout[zone].filter((_, at) => at !== index) };
}

export function setAggregation(
  layout: PivotLayout,
  index: number,
  agg: Aggregation,
): PivotLayout {
  const values = layout.values.map((value, at) =>
    at === index ? { ...value, agg } : value,
  );
  return { ...layout, values };
}

/** Fits a remembered layout to columns that may have gone or changed type. */
export function usableLayout(
  { rows, cols, values, dateBucket, largestFirst }: PivotLayout,
  columns: Column[],
): PivotLayout {
  const byName = new Map(columns.map(column => [column.name, column]));

  return {
    rows: rows.filter(name => byName.has(name)),
    cols: cols.filter(name => byName.has(name)),
    values: values.filter(({ field, agg }) => {
      const column = byName.get(field);
      return column && aggregationsFor(column).includes(agg);
    }),
    dateBucket,
    largestFirst,
  };
}

/** A field added again brings a figure that is not there yet. */
function nextAggregation({ values }: PivotLayout, column: Column) {
  const choices = aggregationsFor(column);
  const isUnused = (choice: Aggregation) =>
    !values.some(({ field, agg }) => field === column.name && agg === choice);

  return choices.find(isUnused) ?? choices[0];
}

function placed<T>(items: T[], item: T, index: number): T[] {
  const others = (part: T[]) => part.filter(other => other !== item);
  return [
    ...others(items.slice(0, index)),
    item,
    ...others(items.slice(index)),
  ];
}
