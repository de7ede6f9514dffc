import type { Column } from '../../ports/records/sheet';
import type { ConditionFilter, Filter, View } from '../../ports/records/view';
import { onlyValue } from '../sheets/filters/editFilters';
import { logRoles } from './logRoles';

export function condition(
  { index: column }: Column,
  test: ConditionFilter['test'],
  ...operands: string[]
): Filter {
  return { kind: 'condition', column, test, operands, negated: false };
}

/** `statusClass(status, 5)` keeps 500 to 599. */
export function statusClass(status: Column, hundreds: number): Filter {
  return condition(status, 'between', `${hundreds}00`, `${hundreds}99`);
}

export function oneOf({ index: column }: Column, values: string[]): Filter {
  return { kind: 'values', column, mode: 'only', values };
}

/** Every row with a value, by time, since it may run through several files. */
export function followView(
  columns: Column[],
  column: number,
  value: string,
): View {
  return {
    ...buildTimelineView(columns),
    filters: onlyValue([], column, value),
  };
}

/** The rows of every file, merged by time. */
export function buildTimelineView(columns: Column[]): View {
  const { time } = logRoles(columns);

  return {
    filters: [],
    sort: time ? [{ column: time.index, descending: false }] : [],
  };
}
