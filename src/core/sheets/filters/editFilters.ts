import type { Filter, ValueFilter } from '../../../ports/records/view';

type Value = string | null;

/** "Only this" on a cell. */
export function onlyValue(
  filters: Filter[],
  column: number,
  value: Value,
): Filter[] {
  return setTicked(setAllTicked(filters, column, false), column, [value], true);
}

/** "Hide this" on a cell. */
export function hideValue(
  filters: Filter[],
  column: number,
  value: Value,
): Filter[] {
  return setTicked(filters, column, [value], false);
}

export function isTicked(
  filters: Filter[],
  column: number,
  value: Value,
): boolean {
  const { mode, values } = ticksOf(filters, column);
  return values.includes(value) === (mode === 'only');
}

/** Changes just these values, so the ones that are not listed stay as they were. */
export function setTicked(
  filters: Filter[],
  column: number,
  values: readonly Value[],
  ticked: boolean,
): Filter[] {
  const ticks = ticksOf(filters, column);
  const changed = new Set(values);

  const others = ticks.values.filter(value => !changed.has(value));
  const areListed = ticked === (ticks.mode === 'only');

  return withTicks(filters, {
    ...ticks,
    values: areListed ? [...others, ...changed] : others,
  });
}

export function setAllTicked(
  filters: Filter[],
  column: number,
  ticked: boolean,
): Filter[] {
  const mode = ticked ? 'except' : 'only';
  return withTicks(filters, { kind: 'values', column, mode, values: [] });
}

function findTicks(filters: Filter[], column: number) {
  return filters.find(
    (filter): filter is ValueFilter =>
      filter.kind === 'values' && filter.column === column,
  );
}

function ticksOf(filters: Filter[], column: number): ValueFilter {
  const found = findTicks(filters, column);
  return found ?? { kind: 'values', column, mode: 'except', values: [] };
}

function withTicks(filters: Filter[], ticks: ValueFilter): Filter[] {
  const old = findTicks(filters, ticks.column);

  if (ticks.mode === 'except' && ticks.values.length === 0) {
    return filters.filter(filter => filter !== old);
  }

  return old
    ? filters.map(filter => (filter === old ? ticks : filter))
    : [...filters, ticks];
}
