import type { DateFormat } from '../../../ports/records/edit';
import type { Calculation } from '../Calculation';
import { CannotFill } from '../faults';
import { columnsOf, isSingle, type Operand } from '../Operand';
import { scanCells } from '../ranges/scanCells';
import { NUMBER, type Coerced } from '../sql/coercions';
import { POSITION, type Scope } from '../sql/Scope';
import { slotOf, type Value } from '../sql/Value';
import { checked, type Outcome } from './define';

/**
 * The number that a value adds to an aggregate, or NULL to be passed over.
 * Excel coerces a value given directly, but not the cells of a reference.
 */
export type Take = (value: Value, direct: boolean, scope: Scope) => Coerced;

/** An aggregate's meaning. `measure` applies one of the engine's own. */
export type Reducer = (
  measure: (name: string) => string,
  format: DateFormat | undefined,
) => Outcome;

/** A query of `item`, `problem` and `place`, one row for each value of the arguments. */
interface Items {
  sql: string;
  /** Whether `item` is a whole number or decimal, which add up without rounding. */
  isExact: boolean;
  format: DateFormat | undefined;
}

/** Orders the values of one argument before those of the next. */
const PLACES_PER_ARGUMENT = 2 ** 44;

export const FIRST_PROBLEM = 'arg_min(problem, place)';

export const UNBOUND = { bind: (sql: string) => sql };

export const takeNumbers: Take = (value, direct, scope) =>
  direct
    ? NUMBER(value, scope)
    : { sql: slotOf(value, 'number'), error: value.error };

/** Reduces ranges in one scan, or the values of each row being filled. */
export async function reduce(
  calculation: Calculation,
  args: Operand[],
  take: Take,
  reducer: Reducer,
): Promise<Operand> {
  if (args.some(arg => arg.perRow)) {
    return reduceEachRow(calculation, args, take, (list, format) =>
      reducer(name => `list_aggregate(${list}, '${name}')`, format),
    );
  }

  return totalOf(calculation, itemsOf(args, take), reducer);
}

/** Numbering the rows doubles the work, so it waits until there is an error to place. */
export async function totalOf(
  calculation: Calculation,
  items: Items,
  reducer: Reducer,
): Promise<Operand> {
  const total = (problem: string) =>
    calculation.total(reduced(items, reducer, problem), items.sql);

  const quick = await total('min(problem)');
  return quick.known?.kind === 'error' ? total(FIRST_PROBLEM) : quick;
}

/** The reducer's result as aggregates over a query of items. */
export function reduced(
  items: Items,
  reducer: Reducer,
  problem = FIRST_PROBLEM,
): Value {
  const measure = (name: string) =>
    `${name === 'sum' && !items.isExact ? 'kahan_sum' : name}(item)`;

  return checked(reducer(measure, items.format), [problem], UNBOUND);
}

export function itemsOf(args: Operand[], take: Take): Items {
  const parts = args.map((arg, index) => {
    const {
      scope,
      cells: [cell],
    } = scanCells([arg]);
    const taken = take(cell, isDirect(arg), scope);
    const exact = args.length === 1 && taken.sql === cell.number && cell.exact;

    return {
      sql: scope.select(itemColumns(exact || taken.sql, taken.error, index)),
      isExact: !!exact,
      format: cell.format,
    };
  });

  return { ...parts[0], sql: parts.map(part => part.sql).join(' UNION ALL ') };
}

export function itemColumns(
  item: string,
  error?: string,
  argument = 0,
): string {
  return `${item} AS item, ${error ?? 'NULL::VARCHAR'} AS problem,
    ${POSITION} + ${argument * PLACES_PER_ARGUMENT} AS place`;
}

/** Hands `finish` the list of each row's numbers. */
export async function reduceEachRow(
  calculation: Calculation,
  args: Operand[],
  take: Take,
  finish: (
    list: string,
    format: DateFormat | undefined,
    scope: Scope,
  ) => Outcome,
): Promise<Operand> {
  if (args.some(arg => arg.height !== 1)) {
    throw new CannotFill();
  }

  const direct = args.flatMap(arg => columnsOf(arg).map(() => isDirect(arg)));

  return calculation.map(args.flatMap(columnsOf), (values, scope) => {
    const taken = values.map((value, at) => take(value, direct[at], scope));
    const list = scope.bind(`[${taken.map(each => each.sql).join(', ')}]`);

    return checked(
      finish(list, values[0].format, scope),
      taken.map(each => each.error),
      scope,
    );
  });
}

function isDirect(arg: Operand): boolean {
  return isSingle(arg) && !arg.reference;
}
