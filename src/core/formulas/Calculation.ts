import type { EngineValue } from '../../ports/Engine';
import type { Lane } from '../engine/Database';
import { writeGroups, type Grouping } from '../sheets/grouped';
import type { Workspace } from '../sheets/Workspace';
import { CannotFill, fail, Failure } from './faults';
import {
  columnsOf,
  constant,
  constants,
  isSingle,
  requireFixed,
  type Operand,
} from './Operand';
import type { Coercion } from './sql/coercions';
import { POSITION, Scope } from './sql/Scope';
import {
  cellColumns,
  cellFrom,
  finite,
  slotOf,
  SLOTS,
  type Value,
} from './sql/Value';

/** Runs the queries of one formula. */
export class Calculation {
  constructor(
    private readonly work: Workspace,
    /** Where the formula stands. A formula column has no one row. */
    readonly home: { row: number | null; col: number },
  ) {}

  rows<Row extends EngineValue[]>(sql: string, lane?: Lane): Promise<Row[]> {
    return this.work.rows<Row>(sql, { lane });
  }

  /** Runs a query once, for many chunks to join. Gives the table's SQL. */
  async table(sql: string): Promise<string> {
    return (await this.work.write(sql)).sql;
  }

  /** Like `table`, for a GROUP BY whose groups may not fit in memory. */
  async writeGroups(grouping: Grouping): Promise<string> {
    return (await writeGroups(this.work, grouping)).sql;
  }

  /**
   * Applies a function of single values: at once to constants, and cell by
   * cell, inside whichever query reads the result, to anything else.
   */
  async map(
    operands: Operand[],
    apply: (values: Value[], scope: Scope) => Value,
  ): Promise<Operand> {
    const inputs = await Promise.all(operands.map(each => this.settle(each)));
    const height = commonSize(inputs.map(input => input.height));
    const perRow = inputs.some(input => input.perRow);

    if (perRow && height !== 1) {
      throw new CannotFill();
    }

    return this.settle({
      height,
      width: commonSize(inputs.map(input => input.width)),
      perRow,
      read: remembered((scope, column) =>
        apply(
          inputs.map(input => input.read(scope, input.width > 1 ? column : 0)),
          scope,
        ),
      ),
    });
  }

  /** Works out an operand of one fixed row, so that it can stand beside any other. */
  async settle(operand: Operand): Promise<Operand> {
    const isPending = !operand.known && !operand.perRow && operand.height === 1;
    return isPending ? this.readRow(operand, 0) : operand;
  }

  /** One row of a fixed operand. */
  row(operand: Operand, index: number): Promise<Operand> {
    return operand.reference?.row(index) ?? this.readRow(operand, index);
  }

  /** The value of an argument that shapes a query, and so may not vary. */
  async option<T extends EngineValue>(
    operand: Operand | undefined,
    coercion: Coercion,
    fallback: T,
  ): Promise<T> {
    if (!operand) {
      return fallback;
    }

    requireFixed(operand);
    if (!isSingle(operand)) {
      fail('manyValues');
    }

    const given =
      operand.known && 'value' in operand.known ? operand.known.value : null;
    const isFraction = typeof given === 'number' && !Number.isInteger(given);
    if (typeof given === typeof fallback && !isFraction) {
      return given as T;
    }

    const scope = Scope.ofHeight(1);
    const { sql, error } = coercion(operand.read(scope, 0), scope);
    const [[value, problem]] = await this.rows<[T, string | null]>(
      scope.select(`${sql}, ${error ?? 'NULL::VARCHAR'}`),
      'page',
    );

    const refusal = cellFrom([null, null, null, problem]);
    if (refusal.kind === 'error') {
      throw new Failure(refusal);
    }
    return value;
  }

  /** Works out a value made of aggregates over some rows. */
  async total(value: Value, rowsSql: string) {
    const list = SLOTS.map(slot => `${slotOf(value, slot)} AS total_${slot}`);
    const scope = new Scope(`SELECT ${list.join(', ')} FROM (${rowsSql})`);
    const totals = Object.fromEntries(
      SLOTS.map(slot => [slot, `total_${slot}`]),
    );

    const columns = cellColumns(finite(totals, scope));
    const [row] = await this.rows(scope.select(columns.join(', ')));
    return constant(cellFrom(row, value.format));
  }

  private async readRow(operand: Operand, index: number): Promise<Operand> {
    const scope = Scope.ofHeight(operand.height);
    const values = columnsOf(operand).map(column => column.read(scope, 0));
    const lists = values.map(value => cellColumns(finite(value, scope)));

    const [row] = await this.rows(
      `${scope.select(lists.flat().join(', '))} WHERE ${POSITION} = ${index}`,
      operand.height === 1 ? 'page' : 'query',
    );
    const cells = values.map((value, column) =>
      cellFrom(row.splice(0, lists[column].length), value.format),
    );

    return cells.length === 1 ? constant(cells[0]) : constants([cells]);
  }
}

/** A size of one stretches to fit the others. */
function commonSize(sizes: number[]): number {
  const others = new Set(sizes.filter(size => size !== 1));
  return others.size > 1 ? fail('sizesDiffer') : ([...others][0] ?? 1);
}

/** A function may read an argument twice, which nesting would double each time. */
function remembered(read: Operand['read']): Operand['read'] {
  const byScope = new WeakMap<Scope, Value[]>();

  return (scope, column) => {
    const values = byScope.get(scope) ?? [];

    byScope.set(scope, values);
    return (values[column] ??= read(scope, column));
  };
}
